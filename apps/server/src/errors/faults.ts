/** Drizzle wraps the driver's error in one whose message quotes the query's values. */
export const rootOf = (error: unknown): unknown => (error instanceof Error && error.cause ? rootOf(error.cause) : error);

/** The SQLSTATE or system code of an error, or an empty string. */
export const faultCode = (error: unknown): string => String((rootOf(error) as {code?: unknown} | undefined)?.code ?? '');

export const UNIQUE_VIOLATION = '23505';
export const DEADLOCK = '40P01';

/** Connection, resource and shutdown classes of SQLSTATE, and the system's own network errors. */
const OUTAGE_CODE = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
/** `pg` gives these no code. */
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|Query read timeout|not queryable/;

/** Whether the database is away, so that the same request may well succeed later. */
export const isOutage = (error: unknown): boolean => {
  const root = rootOf(error);
  return OUTAGE_CODE.test(faultCode(root)) || (root instanceof Error && OUTAGE_MESSAGE.test(root.message));
};

/** What a log may hold of an error: its kind and where it rose. Messages can quote personal data, so they are left out. */
export const describeFault = (error: unknown): {kind: string; code: string; at: string[]} => {
  const root = rootOf(error);
  const frames =
    (error instanceof Error && error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).match(/(?<=^ +at ).*/gm)) || [];
  return {kind: root instanceof Error ? root.constructor.name : typeof root, code: faultCode(root), at: frames};
};
