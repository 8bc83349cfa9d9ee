import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback, useEffect} from 'react';
import {AppState, Platform} from 'react-native';
import {Fill} from '../components/containers/Layout';
import {lock} from '../store/sessionActions';

const DEFAULT_MINUTES = 5;
const CHECK_EVERY_MS = 5000;

let lastUsedAt = 0;
const declaredLimits = new Set<{minutes: number}>();

const noteUse = (): boolean => {
  lastUsedAt = Date.now();
  return false;
};

const lockIfIdle = (): void => {
  const minutes = Math.max(DEFAULT_MINUTES, ...[...declaredLimits].map(limit => limit.minutes));
  // Either way, so that setting the clock back is no way round the lock.
  if (Math.abs(Date.now() - lastUsedAt) >= minutes * 60_000) lock();
};

/** Gives the screen a longer idle limit while it is in front. `Infinity` never locks. */
export const useIdleLimit = (minutes: number): void =>
  useFocusEffect(
    useCallback(() => {
      const limit = {minutes};
      declaredLimits.add(limit);
      return () => {
        declaredLimits.delete(limit);
        noteUse();
      };
    }, [minutes]),
  );

/** In a browser, typing, the wheel and a click in a sheet do not pass through the responder. */
const watchBrowserInput = (signal: AbortSignal): void => {
  for (const type of ['keydown', 'wheel', 'pointerdown'])
    document.addEventListener(type, () => void noteUse(), {capture: true, passive: true, signal});
};

/** Locks the app when nothing inside has been touched for a while. Time in the background counts. */
export function IdleLock({children}: {children: ReactNode}): ReactElement {
  useEffect(() => {
    noteUse();
    const timer = setInterval(lockIfIdle, CHECK_EVERY_MS);
    const appState = AppState.addEventListener('change', lockIfIdle);
    const listening = new AbortController();
    if (Platform.OS === 'web') watchBrowserInput(listening.signal);
    return () => {
      clearInterval(timer);
      appState.remove();
      listening.abort();
    };
  }, []);
  return <Fill onStartShouldSetResponderCapture={noteUse}>{children}</Fill>;
}
