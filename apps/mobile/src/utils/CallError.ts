/** A failed call. `code` is the server's, or one of `network`, `timeout`, `cancelled`, `bad_reply`, `upload_failed` and `no_server`. */
export class CallError extends Error {
  constructor(
    readonly code: string,
    readonly status?: number,
    /** Seconds to wait. */
    readonly retryAfter?: number,
  ) {
    super(code);
  }
}

export const errorCode = (error: unknown): string | undefined => (error instanceof CallError ? error.code : undefined);

/** Whether the same call may succeed if sent again. */
export const isTransient = (error: unknown): boolean =>
  error instanceof CallError && (['network', 'timeout', 'bad_reply'].includes(error.code) || (error.status ?? 0) >= 500);
