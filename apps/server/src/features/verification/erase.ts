import {EVIDENCE_KINDS} from '@badge/contract';
import {and, eq, inArray, isNull} from 'drizzle-orm';
import {badges, cases, challenges, consents, documents, erasedIdentities, identities, users} from '../../database/schema';
import type {Writer} from '../../ports/services';
import {isSanctioned, updateBadge} from '../badges/lifecycle';
import {withHolder} from '../documents/holder';
import {ownedBy} from '../documents/queries';
import {discardDocuments} from '../documents/storage';
import {indexHolder} from '../holders/searchIndex';

/** Once blocked, a hash stays so: erasing a second account with the same number clears nothing. */
const forgetIdentity = async ({db}: Writer, userId: string): Promise<void> => {
  const [identity] = await db.delete(identities).where(eq(identities.userId, userId)).returning({idHash: identities.idHash});
  if (identity) {
    await db
      .insert(erasedIdentities)
      .values({...identity, userId, standing: 'clear'})
      .onConflictDoUpdate({target: erasedIdentities.idHash, set: {userId}});
  }
  if (await db.$count(badges, and(eq(badges.userId, userId), isSanctioned))) {
    await db.update(erasedIdentities).set({standing: 'blocked'}).where(eq(erasedIdentities.userId, userId));
  }
};

/** One portrait stays, off the badge, to be compared with the face of the next verification. */
const uncheckPortrait = async (tx: Writer, userId: string): Promise<void> => {
  const portraits = ownedBy(userId, 'portrait');
  if ((await tx.db.$count(documents, portraits)) > 1) await discardDocuments(tx, and(portraits, eq(documents.portraitState, 'waiting')));
  await tx.db.update(documents).set({portraitState: 'unchecked'}).where(portraits);
};

/**
 * Ends the holder's consent, and erases the identity, the cases, the card photos and the frames. The badge stops.
 * The ID number's keyed hash stays, and so do the day's attempts. Call `sweepFiles` after the commit.
 */
export const eraseVerification = (services: Writer, userId: string): Promise<void> =>
  withHolder(services, userId, async tx => {
    const {db, clock} = tx;
    await updateBadge(tx, userId, {verified: false, portraitId: null});
    await forgetIdentity(tx, userId);
    await db.delete(cases).where(eq(cases.userId, userId));
    await db.delete(challenges).where(eq(challenges.userId, userId));
    await discardDocuments(tx, and(eq(documents.userId, userId), inArray(documents.kind, EVIDENCE_KINDS)));
    await uncheckPortrait(tx, userId);
    await db.update(users).set({kycStatus: 'none', name: null}).where(eq(users.id, userId));
    await indexHolder(tx, userId);
    await db
      .update(consents)
      .set({withdrawnAt: clock.now()})
      .where(and(eq(consents.userId, userId), isNull(consents.withdrawnAt)));
  });
