import {isOnline, whenOnline} from './queries';

/** Waits out a lost connection, before the call or during it, and then sends it again. */
export const acrossOutages = async <Result>(send: () => Promise<Result>, signal: AbortSignal): Promise<Result> => {
  for (;;) {
    await whenOnline();
    try {
      return await send();
    } catch (error) {
      if (isOnline() || signal.aborted) throw error;
    }
  }
};
