import {Platform} from 'react-native';

export const BROWSER_TEXT_SIZE = 16;

/** A length that follows the reader's text size, up to `most` times. Phones scale text themselves; a browser scales only `rem`. */
export const textLength = (length: number, most?: number | null): number => {
  if (Platform.OS !== 'web') return length;
  const scaled = `${length / BROWSER_TEXT_SIZE}rem`;
  // React Native's types know no CSS lengths.
  return (most ? `min(${scaled}, ${length * most}px)` : scaled) as unknown as number;
};

export const hasArabic = (text: string): boolean => /[\u0600-\u06ff]/.test(text);
const hasTifinagh = (text: string): boolean => /[\u2d30-\u2d7f]/.test(text);

/** A browser picks a face for each letter. A phone takes one face, so it gets the text's script and fills any gap from the system's fonts. */
export const fontFamilyFor = (text: string, bold = false): string => {
  const weight = bold ? 'Bold' : '';
  if (Platform.OS === 'web') return `Latin${weight}, Arabic${weight}, Tifinagh, sans-serif`;
  if (hasArabic(text)) return `Arabic${weight}`;
  return hasTifinagh(text) ? 'Tifinagh' : `Latin${weight}`;
};
