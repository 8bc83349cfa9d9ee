import {type Language, LANGUAGES} from '@badge/contract';
import {errorText} from '../src/localization/errorText';
import {formatCountdown, formatDate, formatDateTime, formatWait} from '../src/localization/format';
import {i18n} from '../src/localization/i18n';
import {languageForDevice} from '../src/localization/languages';
import {resources} from '../src/localization/resources';
import {CallError} from '../src/utils/CallError';

const PLURAL = /_(zero|one|two|few|many|other)$/;
// Tamazight has no plural rules, so its strings are count-neutral.
const FORMS = {en: ['_one', '_other'], fr: ['_one', '_other'], ar: ['_zero', '_one', '_two', '_few', '_many', '_other'], zgh: ['']};

const stringsOf = (language: Language): Record<string, string> => resources[language].translation;
const english = stringsOf('en');
// `cause_other` is no plural: one has both of English's forms.
const stemOf = (key: string) => {
  const stem = key.replace(PLURAL, '');
  return FORMS.en.every(form => stem + form in english) ? stem : key;
};
const placeholdersIn = (text: string) => [...new Set(text.match(/{{\w+}}/g))].sort();

describe.each(LANGUAGES)('%s', language => {
  const strings = stringsOf(language);

  it('has every key, in every plural form, and no other', () => {
    const wanted = Object.keys(english).flatMap(key => (stemOf(key) === key ? [key] : FORMS[language].map(form => stemOf(key) + form)));
    expect(Object.keys(strings).sort()).toEqual([...new Set(wanted)].sort());
  });

  it('has the placeholders of the English, and no empty string', () => {
    const faulty = Object.entries(strings).filter(([key, text]) => {
      // A plural form may spell its number out.
      const needed = (names: string[]) => names.filter(name => name !== '{{count}}' || stemOf(key) === key).join();
      return !text.trim() || needed(placeholdersIn(text)) !== needed(placeholdersIn(english[key] ?? english[`${stemOf(key)}_other`] ?? ''));
    });
    expect(faulty).toEqual([]);
  });
});

it.each([
  ['ar-MA', 'ar'],
  ['ary', 'ar'],
  ['en_GB', 'en'],
  ['tzm-Latn-MA', 'zgh'],
  ['shi', 'zgh'],
  ['rif', 'zgh'],
  ['ber', 'zgh'],
  ['de-DE', 'fr'],
  ['arn', 'fr'],
])('a device in %s gets %s', (tag, language) => expect(languageForDevice(tag)).toBe(language));

it('words campus times as they are, with Moroccan months and Latin digits', async () => {
  await i18n.changeLanguage('ar');
  expect(formatDate('2027-08-06')).toBe('6 غشت 2027');
  expect(formatWait(120)).toBe('دقيقتين');
  await i18n.changeLanguage('zgh');
  expect(formatDate('2027-12-31T23:59')).toBe('31 ⴷⵓⵊⴰⵏⴱⵉⵔ 2027');
  expect(formatWait(61)).toBe('2 ⵏ ⵜⵓⵙⴷⵉⴷⵜ');
  await i18n.changeLanguage('en');
  expect(formatDateTime('2027-01-06T18:34')).toBe('6 January 2027 at 18:34');
  expect(formatDate('1961')).toBe('1961');
  expect(formatCountdown(845)).toBe('14:05');
});

it('turns any failure into a sentence', async () => {
  await i18n.changeLanguage('en');
  expect(errorText(new CallError('too_many_requests', 429, 7200))).toBe('Too many requests. Try again in 2 hours.');
  expect(errorText(new CallError('internal', 500))).toBe(english.error_server);
  expect(errorText(new CallError('never_heard_of', 409))).toBe(english.error_unexpected);
  expect(errorText(new TypeError('x is undefined'))).toBe(english.error_unexpected);
});
