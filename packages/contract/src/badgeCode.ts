/** The QR payload, `badgeId.window.signature`, and the arithmetic of its 30-second windows. */

export const WINDOW_MS = 30_000;
export const WINDOWS_PER_BATCH = 20;
/** A batch is shown for this long after its fetch. Its last code is then at most one window old, which a scan accepts. */
export const OFFLINE_MS = WINDOWS_PER_BATCH * WINDOW_MS;

export const windowAt = (epochMs: number): number => Math.floor(epochMs / WINDOW_MS);
export const isWindowAccepted = (window: number, nowMs: number): boolean => Math.abs(window - windowAt(nowMs)) <= 1;

export interface BadgeCode {
  badgeId: string;
  window: number;
  signature: string;
}

export const formatBadgeCode = ({badgeId, window, signature}: BadgeCode): string => `${badgeId}.${window}.${signature}`;

const PAYLOAD = /^([A-Z2-7]{16})\.([1-9]\d{0,9})\.([A-Z2-7]{26})$/;

/** Undoes a layout: `typed` is what arrives for each character of `meant`. */
const undo = (typed: string, meant: string): ((text: string) => string) => {
  const keys = new Map([...typed].map((key, index) => [key, meant.charAt(index)]));
  return text => [...text].map(key => keys.get(key) ?? key).join('');
};

/**
 * A reader in keyboard mode sends key positions, so a host with another layout garbles the code. The full stop shows which way:
 * it arrives as `<` from a French reader on a US host, and as `:` (or `/` under Caps Lock) from a US reader on a French host.
 */
const LAYOUT_REPAIRS: [mark: RegExp, repair: (text: string) => string][] = [
  [/</, undo('QAWZqawz:;<!@#$%^&*()', 'AQZWaqzwMM.1234567890')],
  [/[:/]/, undo('QAWZqawz?,:/&é"\'(-è_çàÉÈÇÀ§!', 'AQZWaqzwMM..1234567890279068')],
];

/** Control characters, spaces, and the symbology prefix (`]Q1`, whose bracket is `$` on a French host) that readers put around a code. */
const READER_FRAMING = /^[\s\p{Cc}]*(?:[\]$][QAqa].(?=.{16}[.:/<]))?|[\s\p{Cc}]+$/gu;
const LONGEST_FRAMED = 96;

const asSent = (text: string): string => {
  const bare = text.normalize('NFC').replace(READER_FRAMING, '');
  const repair = LAYOUT_REPAIRS.find(([mark]) => mark.test(bare))?.[1];
  return (repair?.(bare) ?? bare).toUpperCase();
};

/** Reads a badge code from a camera or a keyboard-mode reader. Any other text gives undefined. */
export const parseBadgeCode = (text: string): BadgeCode | undefined => {
  if (text.length > LONGEST_FRAMED) return undefined;
  const [, badgeId, window, signature] = PAYLOAD.exec(text) ?? PAYLOAD.exec(asSent(text)) ?? [];
  return badgeId && signature ? {badgeId, window: Number(window), signature} : undefined;
};
