import type {CardReading} from '../../../ports/cardReader';
import {settleDate} from './settleDate';
import {settleNames} from './settleNames';
import {settleNumber} from './settleNumber';
import type {Side} from './side';

const isFront = (readings: Side[]): boolean => readings.some(({birthDate, names}) => birthDate ?? names);

/** Settles the five fields from every reading of two photos, which may come in either order. */
export function reconcile(first: Side[], second: Side[], thisYear: number): CardReading | undefined {
  // Two fronts would confirm each other's number.
  if (isFront(first) === isFront(second)) return undefined;
  const [fronts, backs] = isFront(first) ? [first, second] : [second, first];
  if (!backs.some(({numbers, zone}) => numbers.length > 0 || zone)) return undefined;

  const number = settleNumber(fronts, backs);
  const names = settleNames(fronts, backs);
  const birth = settleDate('birthDate', fronts, backs, thisYear);
  const expiry = settleDate('idExpiry', fronts, backs, thisYear);
  if (!number || !names || !birth || !expiry) return undefined;

  const spellings = (part: keyof typeof names.value): string[] => [...new Set([names.value, ...names.readings].map(reading => reading[part]))];
  return {
    fields: {idNumber: number.value, ...names.value, birthDate: birth.value, idExpiry: expiry.value},
    confidence: Math.min(number.trust, names.trust, birth.trust, expiry.trust),
    nameReadings: {surnames: spellings('surname'), givenNames: spellings('givenNames')},
  };
}
