import type {Job} from './schedule';

export const JOBS: Job[] = [];
