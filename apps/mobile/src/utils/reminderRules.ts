import type {Reminder} from '../types/alerts';

/** iOS drops whatever is pending beyond this. */
export const MAX_REMINDERS = 64;

/** A reminder this close counts as due: replacing it could race with its ringing. */
const IMMINENT_MS = 5000;

/** When each reminder rang, or is set to. */
type Ledger = Record<string, number>;

export const isDue = (atMs: number, nowMs: number): boolean => atMs <= nowMs + IMMINENT_MS;

/** Parts the reminders that were given from those still owed. The ledger forgets every other. */
export const settle = (reminders: Reminder[], ledger: Ledger, nowMs: number): {given: Ledger; owed: Reminder[]} => {
  const given = Object.fromEntries(
    Object.entries(ledger).filter(([key, atMs]) => isDue(atMs, nowMs) && reminders.some(wanted => wanted.key === key)),
  );
  return {given, owed: reminders.filter(({key}) => !(key in given))};
};
