import {NotoSansArabic_400Regular} from '@expo-google-fonts/noto-sans-arabic/400Regular';
import {NotoSansArabic_600SemiBold} from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import {NotoSansTifinagh_400Regular} from '@expo-google-fonts/noto-sans-tifinagh/400Regular';
import {Poppins_400Regular} from '@expo-google-fonts/poppins/400Regular';
import {Poppins_600SemiBold} from '@expo-google-fonts/poppins/600SemiBold';

export const FONT_FILES = {
  Latin: Poppins_400Regular,
  LatinBold: Poppins_600SemiBold,
  Arabic: NotoSansArabic_400Regular,
  ArabicBold: NotoSansArabic_600SemiBold,
  Tifinagh: NotoSansTifinagh_400Regular,
};
