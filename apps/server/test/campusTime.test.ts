import {expect, test} from 'vitest';
import {campusDate, defaultYearEnd, fromCampusTime, toCampusTime} from '../src/time/campus';

test.each([
  ['2026-09-01T09:00:00.000Z', '2026-09-01T10:00'],
  ['2027-01-06T09:00:00.000Z', '2027-01-06T09:00'],
  ['2027-07-06T23:30:00.000Z', '2027-07-06T23:30'],
])('%s is %s on campus', (instant, wallClock) => {
  expect(toCampusTime(new Date(instant))).toBe(wallClock);
  expect(fromCampusTime(wallClock).toISOString()).toBe(instant);
  expect(campusDate(new Date(instant))).toBe(wallClock.slice(0, 10));
});

test('the default year end is the next 31 August', () => {
  expect(['2027-08-31T20:00Z', '2027-09-01T00:00Z'].map(now => defaultYearEnd(new Date(now)))).toEqual(['2027-08-31', '2028-08-31']);
});
