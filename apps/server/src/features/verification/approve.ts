import type {CardFields} from '@badge/contract';
import {eq} from 'drizzle-orm';
import {identities, users} from '../../database/schema';
import type {Services} from '../../ports/services';
import type {Account} from '../auth/accounts';
import {updateBadge} from '../badges/lifecycle';
import {tryModel} from '../documents/askModel';
import {withHolder} from '../documents/holder';
import {findNewPortrait, placePortrait} from '../documents/portrait';
import {pictureOf} from '../documents/queries';
import {sweepFiles, type StoredDocument} from '../documents/storage';
import {indexHolder} from '../holders/searchIndex';
import {hashIdNumber} from './idNumbers';
import {membershipOf} from './membership';
import {fullName} from './names';

export interface Approval {
  fields: CardFields;
  ocrConfidence: number | null;
  livenessScore: number | null;
  reviewerId: string | null;
}

/** Records the identity and issues the badge. A suspension or a revocation stays as it is. */
type Grant = (approval: Approval) => Promise<void>;

interface Likeness {
  selfieId?: string;
  portrait?: StoredDocument;
  matches: boolean;
}

const matchesSelfie = async (services: Services, portraitId?: string, selfieId?: string): Promise<boolean> => {
  const picture = await pictureOf(services, portraitId);
  const reference = picture && (await pictureOf(services, selfieId));
  const check = reference && (await services.faces.checkPortrait({picture, reference}));
  return check !== undefined && !check.problem && check.match === 'match';
};

const comparePortrait = async (services: Services, userId: string, selfieId?: string): Promise<Likeness> => {
  const portrait = await findNewPortrait(services, userId);
  return {selfieId, portrait, matches: (await tryModel(services, matchesSelfie(services, portrait?.id, selfieId))) ?? false};
};

const grant = async (tx: Services, holder: Account, {fields, ...decided}: Approval, {selfieId, portrait, matches}: Likeness): Promise<void> => {
  const {db, clock} = tx;
  const userId = holder.id;
  const decidedBy = decided.reviewerId ? ('reviewer' as const) : ('auto' as const);
  const identity = {...fields, ...decided, userId, idHash: hashIdNumber(tx, fields.idNumber), selfieId, decidedBy, decidedAt: clock.now()};
  await db.insert(identities).values(identity).onConflictDoUpdate({target: identities.userId, set: identity});
  await db
    .update(users)
    .set({name: fullName(fields)})
    .where(eq(users.id, userId));
  await indexHolder(tx, userId);
  await updateBadge(tx, userId, {verified: true, validUntil: (await membershipOf(tx, holder)).validUntil});
  if (portrait) await placePortrait(tx, portrait, matches ? 'accepted' : 'waiting');
};

/**
 * Runs `settle` under the holder's lock, with the means to approve. A portrait that waits is compared with the selfie beforehand,
 * since no model runs inside a transaction: the badge is then ready at the moment of approval.
 */
export const withApproval = async (
  services: Services,
  {userId, selfieId}: {userId: string; selfieId?: string},
  settle: (tx: Services, holder: Account, approve: Grant) => Promise<void>,
): Promise<void> => {
  const likeness = await comparePortrait(services, userId, selfieId);
  const portraitChanged = await withHolder(services, userId, async (tx, holder) => {
    if ((await findNewPortrait(tx, userId))?.id !== likeness.portrait?.id) return true;
    await settle(tx, holder, approval => grant(tx, holder, approval, likeness));
    return false;
  });
  return portraitChanged ? withApproval(services, {userId, selfieId}, settle) : sweepFiles(services);
};
