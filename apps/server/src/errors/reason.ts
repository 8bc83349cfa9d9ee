import {faultCode} from './faults';

/** The innermost cause of an error, for an administrator's terminal. Never for a log: it can quote personal data. */
export const reasonOf = (error: Error): string => (error.cause instanceof Error ? reasonOf(error.cause) : error.message || faultCode(error));
