import fc from 'fast-check';
import QRCode from 'qrcode';
import {expect, test} from 'vitest';
import {digitsOf, formatBadgeCode, parseBadgeCode} from '../src';

const SEEDED = {seed: 20270106, numRuns: 300};

const codes = fc.record({
  badgeId: fc.stringMatching(/^[A-Z2-7]{16}$/),
  window: fc.integer({min: 10_000_000, max: 99_999_999}),
  signature: fc.stringMatching(/^[A-Z2-7]{26}$/),
});

const retype = (sent: string, arrives: string) => (text: string) => [...text].map(key => arrives[sent.indexOf(key)] ?? key).join('');

const READERS = {
  'a clean reader': (text: string) => text,
  'a reader that adds Enter and spaces': (text: string) => ` ${text}\r\n`,
  'a reader that frames the code and names its symbology': (text: string) => `\x02]Q1${text}\t\x03`,
  'Caps Lock': (text: string) => text.toLowerCase(),
  'US keys on a French host': retype('AQZWM.1234567890', 'QAWZ?:&é"\'(-è_çà'),
  'the same, with the symbology prefix': (text: string) => `$A&${retype('AQZWM.1234567890', 'QAWZ?:&é"\'(-è_çà')(text)}`,
  'US keys on a French Mac': retype('AQZWM.1234567890', 'QAWZ?:&é"\'(§è!çà'),
  'US keys on French Windows with Caps Lock': (text: string) => retype('aqzwm.', 'qawz,/')(text.toLowerCase()),
  'French keys on a US host': retype('AQZWM.1234567890', 'QAWZ:<!@#$%^&*()'),
};

test.each(Object.entries(READERS))('a code survives %s', (_, garble) =>
  fc.assert(
    fc.property(codes, code => void expect(parseBadgeCode(garble(formatBadgeCode(code)))).toEqual(code)),
    SEEDED,
  ),
);

test('other text is no badge code', () =>
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.webUrl(), fc.json()), text => parseBadgeCode(text) === undefined),
    SEEDED,
  ));

test('a code fits QR version 3 at level M', () =>
  fc.assert(
    fc.property(codes, code => QRCode.create(formatBadgeCode(code), {errorCorrectionLevel: 'M'}).version === 3),
    {...SEEDED, numRuns: 50},
  ));

test.each(['٤٨٢٩١٣', '۴۸۲۹۱۳', '482 913', '\u200e482-913\n'])('%j reads as 482913', typed => expect(digitsOf(typed)).toBe('482913'));
