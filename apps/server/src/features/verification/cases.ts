import {and, desc, eq, inArray, isNull, ne} from 'drizzle-orm';
import {onlyRow} from '../../database/database';
import {cardReadings, cases, documents, users} from '../../database/schema';
import {Refusal} from '../../errors/refusal';
import type {MessageKey} from '../../localization/messages';
import type {Services, Writer} from '../../ports/services';
import {after, DAY} from '../../time/durations';
import type {Account} from '../auth/accounts';
import {findDocument} from '../documents/queries';
import {notifyHolder} from '../notifications/notify';

export type Case = typeof cases.$inferSelect;
export type CaseChange = Pick<Case, 'state'> & Partial<Pick<Case, 'livenessScore' | 'findings' | 'holderReason' | 'reviewerNote'>>;

/** How long card photos and frames are kept. */
export const KEEP_MS = {abandoned: DAY, undecided: 90 * DAY, decided: 30 * DAY};

const NEWS: Partial<Record<Case['state'], MessageKey>> = {manual_review: 'kyc_review', approved: 'kyc_approved', rejected: 'kyc_rejected'};

export const isOpen = isNull(cases.decidedAt);

export const lastCase = async ({db}: Pick<Services, 'db'>, userId: string): Promise<Case | undefined> =>
  (await db.select().from(cases).where(eq(cases.userId, userId)).orderBy(desc(cases.id)).limit(1))[0];

export const requireNoOpenCase = async ({db}: Pick<Services, 'db'>, userId: string): Promise<void> => {
  if (await db.$count(cases, and(eq(cases.userId, userId), isOpen))) throw new Refusal(409, 'case_open', 'A verification awaits its decision.');
};

/** The case's `look_straight` frame, while it is held. */
export const selfieIdOf = async (services: Pick<Services, 'db'>, {evidence}: Case): Promise<string | undefined> =>
  (await findDocument(services, inArray(documents.id, evidence), eq(documents.prompt, 'look_straight')))?.id;

/** Brings all that follows from a case's state in line with it. */
const follow = async (tx: Writer, {userId, state, evidence, decidedAt, holderReason}: Case): Promise<void> => {
  const {db, clock} = tx;
  const purgeAfter = after(clock.now(), decidedAt ? KEEP_MS.decided : KEEP_MS.undecided);
  await db.update(documents).set({purgeAfter}).where(inArray(documents.id, evidence));
  // An approved holder stays approved, whatever becomes of a later case.
  await db
    .update(users)
    .set({kycStatus: state})
    .where(and(eq(users.id, userId), ne(users.kycStatus, 'approved')));
  // After a failed selfie the card need not be photographed again.
  if (decidedAt && holderReason !== 'selfie_failed') await db.delete(cardReadings).where(eq(cardReadings.userId, userId));
  const key = holderReason === 'retake_needed' ? 'kyc_retake' : NEWS[state];
  if (key) await notifyHolder(tx, userId, {key});
};

/** Call it within `withHolder`. */
export const openCase = async (
  tx: Writer,
  {id: userId, institutionId}: Account,
  details: Omit<typeof cases.$inferInsert, 'userId' | 'institutionId' | 'submittedAt'>,
): Promise<Case> => {
  const opened = onlyRow(
    await tx.db
      .insert(cases)
      .values({...details, userId, institutionId, submittedAt: tx.clock.now()})
      .returning(),
  );
  await follow(tx, opened);
  return opened;
};

/** Call it within `withHolder`. */
export const moveCase = async (tx: Writer, id: number, change: CaseChange): Promise<void> => {
  const decidedAt = change.state === 'approved' || change.state === 'rejected' ? tx.clock.now() : null;
  const moved = await tx.db
    .update(cases)
    .set({holderReason: null, ...change, decidedAt})
    .where(eq(cases.id, id))
    .returning();
  await follow(tx, onlyRow(moved));
};
