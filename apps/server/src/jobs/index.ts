import {outboxJob} from './outbox';
import {reminderJob} from './reminders';
import type {Job} from './schedule';

export const JOBS: Job[] = [reminderJob, outboxJob];
