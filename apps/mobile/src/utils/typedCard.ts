import {type CardFields, digitsOf} from '@badge/contract';

const DAY_FIRST = /^(\d{1,2}) (\d{1,2}) (\d{4})$/;
const DAY_FIRST_JOINED = /^(\d\d)(\d\d)(\d{4})$/;

/** `09.04.2003`, `9/4/2003`, `09042003` or `2003-04-09` as `2003-04-09`. A year alone stays, and anything else comes out empty. */
const readDate = (typed: string): string => {
  const numbers = (typed.match(/\p{Nd}+/gu) ?? []).map(digitsOf);
  const dayFirst = DAY_FIRST.exec(numbers.join(' ')) ?? DAY_FIRST_JOINED.exec(numbers.join(' '));
  const [year = '', ...rest] = dayFirst ? dayFirst.slice(1).reverse() : numbers;
  return /^(19|20)\d\d$/.test(year) ? [year, ...rest.map(part => part.padStart(2, '0'))].join('-') : '';
};

const asPrinted = (date = ''): string => date.split('-').reverse().join('.');

/** What a reviewer's form starts with: the dates as the card prints them. */
export const toTypedCard = (fields: CardFields | null): CardFields => ({
  surname: '',
  givenNames: '',
  idNumber: '',
  ...fields,
  birthDate: asPrinted(fields?.birthDate),
  idExpiry: asPrinted(fields?.idExpiry),
});

/** Tidies what a reviewer typed, for `cardFieldsSchema` to judge. */
export const fromTypedCard = (typed: CardFields): CardFields => ({
  ...typed,
  idNumber: typed.idNumber.replace(/[\s-]/g, '').replace(/\p{Nd}/gu, digitsOf),
  birthDate: readDate(typed.birthDate),
  idExpiry: readDate(typed.idExpiry),
});
