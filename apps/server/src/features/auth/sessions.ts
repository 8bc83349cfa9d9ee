import {isHolderRole} from '@badge/contract';
import {eq} from 'drizzle-orm';
import {hashToken, newToken} from '../../crypto/tokens';
import {sessions} from '../../database/schema';
import type {Caller} from '../../http/caller';
import type {Services} from '../../ports/services';
import {after, DAY} from '../../time/durations';
import {endIssuedCodes} from '../badges/lifecycle';
import {queueMail} from '../notifications/notify';
import type {Account} from './accounts';

const HOLDER_SESSION_MS = 400 * DAY;
const STAFF_SESSION_MS = 100 * DAY;

/** A holder has one phone: the earlier session ends, with the codes that it had fetched. */
const replacePhone = async (services: Services, userId: string): Promise<void> => {
  const ended = await services.db.delete(sessions).where(eq(sessions.userId, userId)).returning();
  await endIssuedCodes(services, userId);
  if (ended.length > 0) await queueMail(services, userId, {key: 'new_phone'});
};

/** Call it within a transaction. Returns the token, which is stored only as a hash. */
export const startSession = async (services: Services, {id, role}: Pick<Account, 'id' | 'role'>): Promise<string> => {
  if (isHolderRole(role)) await replacePhone(services, id);
  const token = newToken('session');
  const createdAt = services.clock.now();
  const expiresAt = after(createdAt, isHolderRole(role) ? HOLDER_SESSION_MS : STAFF_SESSION_MS);
  await services.db.insert(sessions).values({tokenHash: hashToken(token), userId: id, createdAt, expiresAt});
  return token;
};

export const endSession = async (services: Services, caller: Caller): Promise<void> => {
  const ended = await services.db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash)).returning();
  if (ended.length > 0) await endIssuedCodes(services, caller.id);
};
