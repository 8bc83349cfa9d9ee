import {eq, inArray, sql} from 'drizzle-orm';
import {badges, institutions} from '../../database/schema';
import type {Writer} from '../../ports/services';
import {notifyHolder} from '../notifications/notify';
import {newBadgeId} from './signing';

export const isSanctioned = inArray(badges.status, ['suspended', 'revoked']);

export const createBadge = async ({db}: Writer, userId: string, institutionId: string): Promise<void> => {
  const yearEnd = db.select({yearEnd: institutions.yearEnd}).from(institutions).where(eq(institutions.id, institutionId));
  await db.insert(badges).values({id: newBadgeId(), userId, validUntil: sql`${yearEnd}`});
};

/** Changes what a badge rests on, and dates its issue the first time that it has both a verification and a portrait. */
export const updateBadge = async (
  {db, clock}: Writer,
  userId: string,
  facts: Partial<Pick<typeof badges.$inferSelect, 'verified' | 'portraitId' | 'validUntil'>>,
): Promise<void> => {
  const [badge] = await db.update(badges).set(facts).where(eq(badges.userId, userId)).returning();
  if (badge?.verified && badge.portraitId && !badge.issuedAt) await db.update(badges).set({issuedAt: clock.now()}).where(eq(badges.userId, userId));
};

export const endIssuedCodes = async ({db}: Writer, userId: string): Promise<void> =>
  void (await db
    .update(badges)
    .set({keyVersion: sql`${badges.keyVersion} + 1`})
    .where(eq(badges.userId, userId)));

export const revokeBadge = async (services: Writer, userId: string, reason: string): Promise<void> => {
  await services.db.update(badges).set({revokedAt: services.clock.now(), suspendReason: reason}).where(eq(badges.userId, userId));
  await notifyHolder(services, userId, {key: 'badge_revoked'});
};
