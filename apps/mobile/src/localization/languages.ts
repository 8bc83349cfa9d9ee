import type {Language} from '@badge/contract';

export const FALLBACK_LANGUAGE: Language = 'fr';

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {ar: 'العربية', fr: 'Français', en: 'English', zgh: 'ⵜⴰⵎⴰⵣⵉⵖⵜ'};

const SPOKEN_AS: Record<string, Language> = {ar: 'ar', ary: 'ar', fr: 'fr', en: 'en', zgh: 'zgh', tzm: 'zgh', shi: 'zgh', rif: 'zgh', ber: 'zgh'};

export const languageForDevice = (languageTag: string): Language => SPOKEN_AS[languageTag.toLowerCase().replace(/[-_].*/, '')] ?? FALLBACK_LANGUAGE;

export type WritingDirection = 'ltr' | 'rtl';

export const directionOf = (language: Language): WritingDirection => (language === 'ar' ? 'rtl' : 'ltr');
