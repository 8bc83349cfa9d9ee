import {useSyncExternalStore} from 'react';
import {BROWSER_TEXT_SIZE} from './fonts';
import {sizes} from './theme';

// In a media query, an em is the text size that the reader chose.
const narrow = matchMedia(`(max-width: ${sizes.narrowScreen / BROWSER_TEXT_SIZE}em)`);

const subscribe = (notify: () => void): (() => void) => {
  narrow.addEventListener('change', notify);
  return () => narrow.removeEventListener('change', notify);
};

export const useLargeText = (): boolean => useSyncExternalStore(subscribe, () => narrow.matches);
