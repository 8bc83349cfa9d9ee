import {EVIDENCE_KINDS} from '@badge/contract';
import {and, eq, inArray, isNull, lte, sql} from 'drizzle-orm';
import {attempts, cardReadings, cases, challenges, documents} from '../../database/schema';
import {inTransaction, type Services, type Writer} from '../../ports/services';
import {before, DAY} from '../../time/durations';
import {withHolder} from '../documents/holder';
import {discardDocuments, sweepFiles} from '../documents/storage';
import {refundAttempt} from './attempts';
import {isOpen, KEEP_MS, moveCase, type Case} from './cases';

const PURGE_BATCH = 500;

/** Closes a case whose pictures are gone. That is no fault of the holder's, so it costs no attempt. */
export const askForRetake = (services: Writer, {id, userId}: Pick<Case, 'id' | 'userId'>): Promise<void> =>
  withHolder(services, userId, async tx => {
    if ((await tx.db.$count(cases, and(eq(cases.id, id), isOpen))) === 0) return;
    await moveCase(tx, id, {state: 'rejected', holderReason: 'retake_needed'});
    await refundAttempt(tx, id);
  });

/** For every open case that has lost a document. A request for a person stays open: it can be settled face to face. */
const askForRetakes = async (services: Writer): Promise<void> => {
  const {db} = services;
  const held = db.$count(documents, sql`${documents.id} = any(${cases.evidence})`);
  const bereft = await db
    .select({id: cases.id, userId: cases.userId})
    .from(cases)
    .where(and(isOpen, isNull(cases.requestCause), sql`${held} < cardinality(${cases.evidence})`));
  for (const found of bereft) await askForRetake(services, found);
};

/** For a restore, whose backup holds no card photos or frames. Call it within a transaction. */
export const dropAllEvidence = async (tx: Writer): Promise<void> => {
  await tx.db.delete(documents).where(inArray(documents.kind, EVIDENCE_KINDS));
  await tx.db.delete(challenges);
  await askForRetakes(tx);
};

/** Removes the card photos and frames whose time is up, with what was left of unfinished verifications. */
export const purgeEvidence = async (services: Services): Promise<void> => {
  const {db, clock} = services;
  const now = clock.now();
  const due = lte(documents.purgeAfter, now);
  // `due` is tested again on each row, since a submission may be claiming it at this moment.
  const batch = and(due, inArray(documents.id, db.select({id: documents.id}).from(documents).where(due).limit(PURGE_BATCH)));
  while ((await inTransaction(services, tx => discardDocuments(tx, batch))) > 0) await sweepFiles(services);

  await db.delete(cardReadings).where(lte(cardReadings.readAt, before(now, KEEP_MS.abandoned)));
  await db.delete(challenges).where(lte(challenges.expiresAt, before(now, KEEP_MS.abandoned)));
  await db.delete(attempts).where(lte(attempts.madeAt, before(now, DAY)));
  await askForRetakes(services);
};
