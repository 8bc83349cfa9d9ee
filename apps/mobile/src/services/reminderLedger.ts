import {z} from 'zod';
import {accountValue} from './storage';

/** Survives a restart, so that no reminder is given twice. */
export const storedLedger = accountValue('reminders', z.record(z.string(), z.number()));
