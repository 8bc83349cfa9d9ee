import type {InventedPerson} from './invention';

/** ICAO's code for specimens: the state of Utopia. */
const STATE = 'UTO';
const WIDTH = 30;

const fill = (text: string, width: number): string =>
  text
    .normalize('NFD')
    .replace(/[\p{M}']/gu, '')
    .replace(/[ -]/g, '<')
    .padEnd(width, '<')
    .slice(0, width);

const checkDigit = (text: string): number =>
  [...text].reduce((sum, character, index) => sum + (parseInt(character, 36) || 0) * Number('731'[index % 3]), 0) % 10;

const checked = (text: string): string => text + checkDigit(text);
const checkedDate = (date: string): string => checked(fill(date.replaceAll('-', '').slice(2), 6));

/** The three lines of a TD1 machine-readable zone (ICAO 9303, part 5). */
export function machineLines({serial, idNumber, birthDate, idExpiry, sex, surname, givenNames}: InventedPerson): string[] {
  const numbers = checked(serial) + fill(idNumber, 15);
  const [birth, expiry] = [checkedDate(birthDate), checkedDate(idExpiry)];
  return [
    `ID${STATE}${numbers}`,
    fill(birth + sex + expiry + STATE, WIDTH - 1) + checkDigit(numbers + birth + expiry),
    fill(`${surname}<<${givenNames}`, WIDTH),
  ];
}
