import {eq} from 'drizzle-orm';
import {attempts, cardReadings, cases, consents, identities} from '../../database/schema';
import type {Services} from '../../ports/services';

/** The verification part of a holder's export. Scores and findings are left out: they would teach an impostor what was noticed. */
export const exportVerification = async ({db}: Pick<Services, 'db'>, userId: string): Promise<Record<string, unknown>> => {
  const {noticeVersion, language, givenAt, withdrawnAt} = consents;
  const {idNumber, surname, givenNames, birthDate, idExpiry, decidedBy} = identities;
  const {state, submittedAt, fields, requestCause, requestNote, holderReason: reason, reviewerNote, decidedAt} = cases;
  const [identity] = await db
    .select({idNumber, surname, givenNames, birthDate, idExpiry, decidedBy, decidedAt: identities.decidedAt})
    .from(identities)
    .where(eq(identities.userId, userId));
  const [reading] = await db.select().from(cardReadings).where(eq(cardReadings.userId, userId));
  return {
    consents: await db.select({noticeVersion, language, givenAt, withdrawnAt}).from(consents).where(eq(consents.userId, userId)).orderBy(givenAt),
    identity: identity ?? null,
    cardReading: reading ? {...reading.card.fields, readAt: reading.readAt} : null,
    verifications: await db
      .select({state, submittedAt, fields, requestCause, requestNote, reason, reviewerNote, decidedAt})
      .from(cases)
      .where(eq(cases.userId, userId))
      .orderBy(cases.id),
    attempts: await db.select({madeAt: attempts.madeAt}).from(attempts).where(eq(attempts.userId, userId)).orderBy(attempts.madeAt),
  };
};
