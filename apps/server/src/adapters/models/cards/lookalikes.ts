/** Both conversions keep the length of the text, so that positions in it stay true. */
const swapping =
  (from: string, to: string) =>
  (text: string): string =>
    [...text].map(character => to[from.indexOf(character)] ?? character).join('');

export const asDigits = swapping('OoQDIilZzSsGB', '0000111225568');
export const asLetters = swapping('01l2568', 'OIIZSGB');

export const lettersOf = (name: string): string => name.normalize('NFD').replace(/[^A-Z]/g, '');
