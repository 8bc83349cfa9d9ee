import type {Verdict} from '@badge/contract';
import fc from 'fast-check';
import {createActor} from 'xstate';
import {scannerMachine} from '../src/machines/scanner';
import type {Outcome} from '../src/machines/scanner/outcome';
import {readingOf} from '../src/machines/scanner/sightings';
import {codeOf, validFor} from './support/badges';
import {fakeServer, refusal} from './support/fakeServer';

const [A, B] = [codeOf('A'), codeOf('B')];
const rotated = (letter: string, by = 1) => codeOf(letter, 60_000_000 + by);
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const after = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));
const ok = (data: Verdict) => ({status: 200, data});
const admitting = (code: string) => ok(code ? validFor(code.charAt(0)) : {result: 'unknown', admit: false});

function start(answer: (code: string) => ReturnType<Parameters<typeof fakeServer>[0]> = admitting) {
  const requests = fakeServer(({data}) => answer(JSON.parse(data).code));
  const scanner = createActor(scannerMachine).start();
  const outcomes: Outcome[] = [];
  scanner.on('outcome', ({outcome}) => outcomes.push(outcome));
  /** Keeps texts in view, which the camera reports in turn. */
  const film = async (ms: number, ...texts: string[]) => {
    for (let frame = 0; frame < ms / 100; frame++) {
      scanner.send({type: 'read', reading: readingOf(texts[frame % texts.length], Date.now())});
      await pass(100);
    }
  };
  return {
    scanner,
    film,
    state: () => scanner.getSnapshot().value,
    sent: () => requests.map(({data}) => JSON.parse(data) as {code: string; scanId: string}),
    /** Each verdict, as its holder's name or its kind. */
    shown: () => outcomes.map(outcome => ('verdict' in outcome && outcome.verdict.holder?.name) || outcome.kind),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('asks once for a badge that stays in view, through rotations, and takes its green away after 3 s', async () => {
  const {film, sent, shown, state} = start();
  await film(2900, A);
  expect(state()).toEqual({showing: 'timed'});
  await film(200, A);
  expect(state()).toBe('ready');
  for (const by of [1, 2, 3]) await film(30_000, rotated('A', by));
  expect([sent().length, shown()]).toEqual([1, ['A']]);
});

it('asks again for a badge that left the view, or shows an older code, but not for one that was blurred a moment', async () => {
  const {film, sent} = start();
  await film(500, A);
  await pass(2000);
  await film(500, A);
  expect(sent()).toHaveLength(1);
  await pass(3000);
  await film(500, A);
  await film(2000, rotated('A', -4), A);
  expect(sent().map(({code}) => code)).toEqual([A, A, rotated('A', -4)]);
  expect(new Set(sent().map(({scanId}) => scanId)).size).toBe(3);
});

it('gives a new verdict when an expired code refreshes', async () => {
  const {film, shown} = start(code => (code === A ? ok({result: 'expired_code', admit: false}) : admitting(code)));
  await film(8000, A);
  await film(1000, rotated('A', 25));
  expect(shown()).toEqual(['refused', 'A']);
});

it('drops a green as soon as the next badge is read, and hints at a slow network after 2 s', async () => {
  const {film, state} = start(async code => (await after(code === B ? 2500 : 0), admitting(code)));
  await film(200, A);
  await film(100, B);
  expect(state()).toEqual({checking: 'sent'});
  await film(2000, B);
  expect(state()).toEqual({checking: 'slow'});
});

it('never shows a late reply, and asks for it again under the same scanId', async () => {
  const {film, shown, sent} = start(async code => (await after(code === A ? 1500 : 10), admitting(code)));
  await film(200, A);
  await film(4000, B);
  expect(shown()).toEqual(['B']);
  await film(2000, A);
  expect(shown()).toEqual(['B', 'A']);
  expect(sent()[2]).toEqual(sent()[0]);
});

it('gives each of two badges in view one verdict', async () => {
  const {film, shown, sent} = start(async code => (await after(250), admitting(code)));
  await film(20_000, A, B);
  expect(shown()).toEqual(['B', 'A']);
  expect(new Set(sent().map(({scanId}) => scanId)).size).toBe(2);
});

it('keeps and sends nothing of other text, and ignores a poster behind a badge', async () => {
  const {film, shown, sent, scanner} = start();
  await film(2000, A, 'hello');
  expect(shown()).toEqual(['A']);
  await film(9000, 'hello');
  await film(500, 'another');
  expect(shown()).toEqual(['A', 'refused', 'refused']);
  expect(JSON.stringify([sent(), scanner.getSnapshot()])).not.toMatch(/hello|another/);
});

it('tries three times, says once that it cannot verify, and keeps the scanId for the next try', async () => {
  let down = true;
  const {film, shown, sent} = start(code => (down ? refusal(503, 'busy') : admitting(code)));
  await film(10_000, A);
  expect([sent().length, shown()]).toEqual([3, ['unverified']]);
  down = false;
  await pass(3000);
  await film(200, A);
  expect(shown()).toEqual(['unverified', 'A']);
  expect(new Set(sent().map(({scanId}) => scanId)).size).toBe(1);
});

it('keeps a verdict under the finger, and none across the background', async () => {
  const {film, state, scanner} = start();
  await film(100, A);
  scanner.send({type: 'hold'});
  await pass(20_000);
  expect(state()).toEqual({showing: 'held'});
  scanner.send({type: 'release'});
  expect(state()).toBe('ready');
  await film(100, B);
  scanner.send({type: 'left'});
  expect(state()).toBe('ready');
});

it('shows no verdict but that of the last badge presented, and records each person once, in any queue on any network', async () => {
  const person = fc.record({
    stayMs: fc.integer({min: 100, max: 4000}),
    gapMs: fc.integer({min: 0, max: 1500}),
    replyMs: fc.integer({min: 0, max: 2900}),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(person, {minLength: 2, maxLength: 6}), async queue => {
      const letters = 'ABCDEF';
      const {film, sent, scanner} = start(async code => (await after(queue[letters.indexOf(code.charAt(0))].replyMs), admitting(code)));
      let atGate = '';
      const wrong: Outcome[] = [];
      scanner.on('outcome', ({outcome}) => ('verdict' in outcome && outcome.verdict.holder?.name === atGate) || wrong.push(outcome));
      for (const [place, {stayMs, gapMs}] of queue.entries()) {
        atGate = letters[place];
        await film(stayMs, codeOf(atGate));
        await pass(gapMs);
      }
      await pass(10_000);
      expect([wrong, sent().length]).toEqual([[], queue.length]);
    }),
    {seed: 20270106, numRuns: 25},
  );
});
