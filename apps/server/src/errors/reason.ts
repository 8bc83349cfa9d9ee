import {faultCode, rootOf} from './faults';

/** The innermost cause of an error, for an administrator's terminal. Never for a log: it can quote personal data. */
export const reasonOf = (error: Error): string => (rootOf(error) as Error).message || faultCode(error);
