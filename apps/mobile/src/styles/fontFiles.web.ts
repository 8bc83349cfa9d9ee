import Arabic from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2';
import ArabicBold from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-600-normal.woff2';
import Tifinagh from '@fontsource/noto-sans-tifinagh/files/noto-sans-tifinagh-tifinagh-400-normal.woff2';
import Latin from '@fontsource/poppins/files/poppins-latin-400-normal.woff2';
import LatinBold from '@fontsource/poppins/files/poppins-latin-600-normal.woff2';

/** The first screen waits for these, so each is cut down to its one script. */
export const FONT_FILES = {Latin, LatinBold, Arabic, ArabicBold, Tifinagh};
