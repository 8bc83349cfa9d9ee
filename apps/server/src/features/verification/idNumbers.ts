import type {Finding} from '@badge/contract';
import {and, eq, ne, sql} from 'drizzle-orm';
import {keyedHash} from '../../crypto/tokens';
import {erasedIdentities, identities} from '../../database/schema';
import {Refusal} from '../../errors/refusal';
import type {Services} from '../../ports/services';

export const hashIdNumber = ({keys}: Services, idNumber: string): string => keyedHash(keys.idNumbers, idNumber);

/** Until the transaction ends, nobody else submits or is approved with this number. Take it after the holder's lock. */
export const lockIdNumber = async ({db}: Services, idHash: string): Promise<void> =>
  void (await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${idHash}, 0))`));

/** A verified account stays the same person's. */
export const requireSameIdentity = async ({db}: Services, userId: string, idHash: string): Promise<void> => {
  if (await db.$count(identities, and(eq(identities.userId, userId), ne(identities.idHash, idHash)))) {
    throw new Refusal(409, 'other_identity', 'This account is verified with another ID number.');
  }
};

export const idNumberDoubts = async ({db}: Services, userId: string, idHash: string): Promise<Finding[]> => {
  // Read first: an identity that is being erased is then seen either here or below.
  const owners = await db.select({userId: identities.userId}).from(identities).where(eq(identities.idHash, idHash));
  if (owners.some(owner => owner.userId === userId)) return [];
  const blocked = await db.$count(erasedIdentities, and(eq(erasedIdentities.idHash, idHash), eq(erasedIdentities.standing, 'blocked')));
  return [...(owners.length > 0 ? (['duplicate_id'] as const) : []), ...(blocked ? (['blocked_id'] as const) : [])];
};
