import {CommandError} from '../errors/commandError';
import {faultCode, isOutage} from '../errors/faults';

const rootOf = (error: Error): Error => (error.cause instanceof Error ? rootOf(error.cause) : error);

/** A failure that an administrator can cause and mend, in words. Anything else is a bug, and keeps its stack. */
export const explainFailure = (error: unknown): string | undefined => {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof CommandError) return error.message;
  const root = rootOf(error);
  if ('path' in root && 'syscall' in root) return root.message;
  if ('severity' in root) return `The database refused: ${root.message}`;
  if (isOutage(root)) return `The connection to the database was lost: ${root.message || faultCode(root)}`;
  return 'syscall' in root ? root.message : undefined;
};
