import {isWindowAccepted, OFFLINE_MS, WINDOW_MS, windowAt, WINDOWS_PER_BATCH} from '@badge/contract';
import fc from 'fast-check';
import {type Anchor, reconcile, resume, serverTimeAt} from '../src/utils/clockRules';
import {codeAt} from '../src/utils/codeBatch';

fc.configureGlobal({seed: 20270106, numRuns: 400});

const DAY = 86_400_000;
const instant = fc.integer({min: Date.UTC(2027, 0), max: Date.UTC(2030, 0)});
const span = fc.integer({min: 0, max: 20 * 60_000});
const shift = fc.integer({min: -400 * DAY, max: 400 * DAY});

/** Each code is the number of its window. */
const batchSentAt = (sentAtMs: number) => ({sentAtMs, codes: Array.from({length: WINDOWS_PER_BATCH}, (_, ahead) => `${windowAt(sentAtMs) + ahead}`)});

describe('a batch', () => {
  it('shows a code that a scan accepts for a full 10 minutes, and none after', () => {
    const age = fc.oneof(span, fc.integer({min: OFFLINE_MS - WINDOW_MS, max: OFFLINE_MS + 1}));
    fc.assert(
      fc.property(instant, age, (sentAtMs, ageMs) => {
        const shown = codeAt(batchSentAt(sentAtMs), sentAtMs + ageMs);
        expect(shown !== null && isWindowAccepted(Number(shown.code), sentAtMs + ageMs)).toBe(ageMs < OFFLINE_MS);
        expect(shown === null).toBe(ageMs >= OFFLINE_MS);
      }),
    );
  });

  it('changes its code when the countdown ends, and no sooner', () => {
    fc.assert(
      fc.property(instant, fc.integer({min: 0, max: OFFLINE_MS - 1}), (sentAtMs, ageMs) => {
        const after = (seconds: number) => codeAt(batchSentAt(sentAtMs), sentAtMs + ageMs + seconds * 1000);
        const {code, secondsLeft, offlineSeconds} = after(0) as NonNullable<ReturnType<typeof after>>;
        expect(after(secondsLeft - 1)?.code).toBe(code);
        expect(after(secondsLeft)?.code).not.toBe(code);
        expect([after(offlineSeconds - 1), after(offlineSeconds)]).toEqual([expect.anything(), null]);
      }),
    );
  });
});

describe("the server's time", () => {
  const step = fc.oneof(
    fc.record({kind: fc.constant('use' as const), ms: span, changeMs: fc.oneof(fc.constant(0), shift)}),
    fc.record({kind: fc.constant('background' as const), ms: span, changeMs: fc.integer({min: -400 * DAY, max: 0})}),
    fc.record({kind: fc.constantFrom('sleep' as const, 'restart' as const), ms: span, changeMs: fc.constant(0)}),
  );

  it('survives a wrong clock, changes while open, a clock set back in the background, sleep and restarts', () => {
    fc.assert(
      fc.property(instant, shift, fc.array(step, {maxLength: 8}), (startMs, wrongByMs, steps) => {
        let trueMs = startMs;
        let now = {wallMs: startMs + wrongByMs, steadyMs: 0};
        let anchor: Anchor = {...now, serverMs: startMs, doubtful: false};
        for (const {kind, ms, changeMs} of steps) {
          trueMs += ms;
          now = {wallMs: now.wallMs + ms + changeMs, steadyMs: {sleep: now.steadyMs, restart: 0}[kind as string] ?? now.steadyMs + ms};
          anchor = kind === 'restart' ? resume(anchor, now) : reconcile(anchor, now, kind === 'use');
          // Each step may hide one difference that is too small to tell from jitter.
          expect(Math.abs(serverTimeAt(anchor, now) - trueMs)).toBeLessThanOrEqual(1500 * steps.length);
        }
      }),
    );
  });

  it('never runs backwards, and is in doubt after whatever cannot be told from sleep', () => {
    fc.assert(
      fc.property(instant, shift, span, (startMs, changeMs, ms) => {
        fc.pre(Math.abs(changeMs) > 1500);
        const anchor = {serverMs: startMs, wallMs: startMs, steadyMs: 0, doubtful: false};
        const now = {wallMs: startMs + ms + changeMs, steadyMs: ms};
        for (const next of [reconcile(anchor, now, false), resume(anchor, now)]) {
          expect(serverTimeAt(next, now)).toBeGreaterThanOrEqual(startMs);
          expect(next.doubtful).toBe(true);
        }
      }),
    );
  });
});
