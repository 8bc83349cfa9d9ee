import {parseBadgeCode} from '@badge/contract';

/** A reader that sends no Enter or Tab is done after this silence. Bluetooth can stall for a few hundred milliseconds. */
export const SILENCE_MS = 500;
/** Less than this is a stray key. */
const SHORTEST = 4;

export interface Burst {
  /** All that has arrived, in each way that it can be read. */
  update(...versions: string[]): void;
  end(): void;
  cancel(): void;
}

/** Finds where each code ends in what a keyboard-mode reader types. `onEnd` gets the text, or null when there was too little. */
export const watchBurst = (onEnd: (text: string | null) => void): Burst => {
  let text = '';
  let silence: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(silence);
  const end = (): void => {
    cancel();
    const typed = text;
    text = '';
    onEnd(typed.length >= SHORTEST ? typed : null);
  };
  const update = (...versions: string[]): void => {
    cancel();
    const code = versions.find(parseBadgeCode);
    text = code ?? versions[0] ?? '';
    // A signature has a fixed length, so a badge code is known at its last character.
    if (code) end();
    else silence = setTimeout(end, SILENCE_MS);
  };
  return {update, end, cancel};
};
