/** A reviewer's changes to a badge. Each runs within a transaction, and a repeat of one tells and records nothing more. */
import {eq} from 'drizzle-orm';
import {onlyRow} from '../../database/database';
import {badges} from '../../database/schema';
import {Refusal} from '../../errors/refusal';
import type {Caller} from '../../http/caller';
import type {Services} from '../../ports/services';
import {recordAudit} from '../audit/record';
import {revokeBadge} from '../badges/lifecycle';
import {notifyHolder} from '../notifications/notify';
import {holdHolder} from './queries';

const holdBadge = async (services: Services, reviewer: Caller, userId: string): Promise<typeof badges.$inferSelect> => {
  await holdHolder(services, reviewer.institutionId, userId);
  return onlyRow(await services.db.select().from(badges).where(eq(badges.userId, userId)).for('no key update'));
};

/** A reason suspends the badge, and null lifts its suspension. */
export const setSuspension = async (services: Services, reviewer: Caller, userId: string, suspendReason: string | null): Promise<void> => {
  const badge = await holdBadge(services, reviewer, userId);
  if (badge.revokedAt) throw new Refusal(409, 'badge_revoked', 'This badge is revoked for good.');
  const suspendedAt = suspendReason === null ? null : (badge.suspendedAt ?? services.clock.now());
  await services.db.update(badges).set({suspendedAt, suspendReason}).where(eq(badges.userId, userId));

  const key = suspendedAt ? 'badge_suspended' : 'badge_reinstated';
  if (suspendReason !== badge.suspendReason) await recordAudit(services, reviewer, key, userId);
  if (suspendedAt !== badge.suspendedAt) await notifyHolder(services, userId, {key});
};

export const suspendUnlessSanctioned = async (services: Services, reviewer: Caller, userId: string, reason: string): Promise<void> => {
  const {suspendedAt, revokedAt} = await holdBadge(services, reviewer, userId);
  if (!suspendedAt && !revokedAt) await setSuspension(services, reviewer, userId, reason);
};

export const revokeForGood = async (services: Services, reviewer: Caller, userId: string, reason: string): Promise<void> => {
  if ((await holdBadge(services, reviewer, userId)).revokedAt) return;
  await revokeBadge(services, userId, reason);
  await recordAudit(services, reviewer, 'badge_revoked', userId);
};
