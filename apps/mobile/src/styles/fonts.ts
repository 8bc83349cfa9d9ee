import {NotoSansArabic_400Regular} from '@expo-google-fonts/noto-sans-arabic/400Regular';
import {NotoSansArabic_600SemiBold} from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import {NotoSansTifinagh_400Regular} from '@expo-google-fonts/noto-sans-tifinagh/400Regular';
import {Poppins_400Regular} from '@expo-google-fonts/poppins/400Regular';
import {Poppins_600SemiBold} from '@expo-google-fonts/poppins/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import {Platform} from 'react-native';

export const FONT_FILES = {
  Latin: Poppins_400Regular,
  LatinBold: Poppins_600SemiBold,
  Arabic: NotoSansArabic_400Regular,
  ArabicBold: NotoSansArabic_600SemiBold,
  Tifinagh: NotoSansTifinagh_400Regular,
  ...Feather.font,
};

const BROWSER_TEXT_SIZE = 16;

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
