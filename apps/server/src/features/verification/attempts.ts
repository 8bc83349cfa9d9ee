import {ATTEMPTS_PER_DAY} from '@badge/contract';
import {and, desc, eq, gt, type SQL} from 'drizzle-orm';
import {attempts} from '../../database/schema';
import {Refusal} from '../../errors/refusal';
import type {Writer} from '../../ports/services';
import {after, before, DAY, secondsBetween} from '../../time/durations';

export interface Allowance {
  attemptsLeft: number;
  retryAt?: Date;
}

/** Over a rolling day, by account and by ID number: the stricter of the two holds. */
export const allowanceOf = async ({db, clock}: Writer, userId: string, idHash?: string | null): Promise<Allowance> => {
  const recent = (whose: SQL): Promise<{madeAt: Date}[]> =>
    db
      .select({madeAt: attempts.madeAt})
      .from(attempts)
      .where(and(whose, gt(attempts.madeAt, before(clock.now(), DAY))))
      .orderBy(desc(attempts.madeAt))
      .limit(ATTEMPTS_PER_DAY);
  const tallies = [await recent(eq(attempts.userId, userId)), idHash ? await recent(eq(attempts.idHash, idHash)) : []];

  const attemptsLeft = ATTEMPTS_PER_DAY - Math.max(...tallies.map(({length}) => length));
  if (attemptsLeft > 0) return {attemptsLeft};
  const blocking = Math.max(...tallies.map(tally => tally[ATTEMPTS_PER_DAY - 1]?.madeAt.getTime() ?? 0));
  return {attemptsLeft, retryAt: after(new Date(blocking), DAY)};
};

export const requireAttempt = async (services: Writer, userId: string, idHash?: string): Promise<void> => {
  const {retryAt} = await allowanceOf(services, userId, idHash);
  if (!retryAt) return;
  const message = `${ATTEMPTS_PER_DAY} attempts were made in 24 hours. Wait, or ask for a person.`;
  throw new Refusal(429, 'no_attempts_left', message, secondsBetween(services.clock.now(), retryAt));
};

export const refundAttempt = async ({db}: Writer, caseId: number): Promise<void> =>
  void (await db.delete(attempts).where(eq(attempts.caseId, caseId)));
