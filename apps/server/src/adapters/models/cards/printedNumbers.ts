import {asDigits} from './lookalikes';
import {type Sighting, sighting, type Transcript} from './textLine';

/** One or two letters and four to eight digits, perhaps stuck to what is left of the label "N°". */
const NUMBER = /(?<![\w/])(N[o0]?(?=[A-Z]))?([A-Z]|[A-Z]{2}|[A-MO-Z] [A-Z]) ?(\d(?: ?\d|[OIlSB](?=\d)){3,7})(?![\d/]|[.,]\d)/g;

/** An ID number has no check digit, so nothing tells a second letter O from a leading zero. */
export const numberSighting = (value: string, line: Transcript, start: number, end: number): Sighting =>
  /^.[O0]/.test(value) ? {value, isClear: false} : sighting(value, line, start, end);

/** Whatever on a line could be the ID number. */
export function findNumbers(line: Transcript): Sighting[] {
  return [...line.text.matchAll(NUMBER)].flatMap(({0: whole, 1: label = '', 2: letters = '', 3: digits = '', index}) => {
    const value = (letters + asDigits(digits)).replaceAll(' ', '');
    const end = index + whole.length;
    const followsLabel = /N\W+$/.test(line.text.slice(0, index));
    if (followsLabel && label.length + letters.length <= 2) return [numberSighting(label + value, line, index, end)];
    // "NA12345" is a number, or the label and "A12345". "N 22655949" is a number, or the label and a misread "ZZ".
    if (label === 'N' && letters.length === 1) return [`N${value}`, value].map(value => ({value, isClear: false}));
    if (letters === 'N') return [{value, isClear: false}];
    return [numberSighting(value, line, index + label.length, end)];
  });
}
