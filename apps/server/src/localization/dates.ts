import type {Language} from '@badge/contract';
import {toCampusTime} from '../time/campus';

/** Written out, so that they do not depend on the locale data that Node was built with. The Arabic ones are Morocco's. */
const MONTHS: Record<Language, string[]> = {
  ar: 'يناير فبراير مارس أبريل ماي يونيو يوليوز غشت شتنبر أكتوبر نونبر دجنبر'.split(' '),
  fr: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
  zgh: 'ⵉⵏⵏⴰⵢⵔ ⴱⵕⴰⵢⵕ ⵎⴰⵕⵚ ⵉⴱⵔⵉⵔ ⵎⴰⵢⵢⵓ ⵢⵓⵏⵢⵓ ⵢⵓⵍⵢⵓⵣ ⵖⵓⵛⵜ ⵛⵓⵜⴰⵏⴱⵉⵔ ⴽⵜⵓⴱⵔ ⵏⵓⵡⴰⵏⴱⵉⵔ ⴷⵓⵊⴰⵏⴱⵉⵔ'.split(' '),
};

const AT: Record<Language, string> = {ar: 'على الساعة', fr: 'à', en: 'at', zgh: 'ⴳ'};

/** Such as `6 janvier 2027 à 18:34`, in campus time and Latin digits. */
export const spellInstant = (language: Language, instant: Date): string => {
  const [year, month, day, time] = toCampusTime(instant).split(/[-T]/);
  return `${Number(day)} ${MONTHS[language][Number(month) - 1]} ${year} ${AT[language]} ${time}`;
};
