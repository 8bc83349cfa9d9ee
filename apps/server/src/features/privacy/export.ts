/** Columns are named one by one, so that no key, hash or storage name can slip into an export. */
import {Readable} from 'node:stream';
import type {User} from '@badge/contract';
import {and, eq, sql} from 'drizzle-orm';
import {onlyRow} from '../../database/database';
import * as tables from '../../database/schema';
import type {Services} from '../../ports/services';
import {describeUser} from '../auth/accounts';
import {readPicture, type StoredDocument} from '../documents/storage';
import {describeNotification} from '../notifications/describe';
import {exportVerification} from '../verification/export';

type Part = (services: Services, holder: User) => Promise<Record<string, unknown>>;

const account: Part = async ({db}, {id, email, role, language, name, kycStatus, reminderLeadMinutes, institution}) => {
  const {users, rosterEntries: roster, sessions, emailCodes, signInLocks: locks} = tables;
  const dates = onlyRow(await db.select({createdAt: users.createdAt}).from(users).where(eq(users.id, id)));
  return {
    account: {id, email, role, language, name, kycStatus, reminderLeadMinutes, institution: institution.name, ...dates},
    roster: await db
      .select({role: roster.role, validUntil: roster.validUntil})
      .from(roster)
      .where(and(eq(roster.institutionId, institution.id), eq(roster.email, email))),
    sessions: await db.select({createdAt: sessions.createdAt, expiresAt: sessions.expiresAt}).from(sessions).where(eq(sessions.userId, id)),
    signInCodesSent: await db.select({createdAt: emailCodes.createdAt}).from(emailCodes).where(eq(emailCodes.email, email)),
    signInLocks: await db.select({failures: locks.failures, lockedUntil: locks.lockedUntil}).from(locks).where(eq(locks.email, email)),
  };
};

const badgeAndScans: Part = async ({db}, holder) => {
  const {badges, scanEvents, gates} = tables;
  const {id, status, issuedAt, validUntil, suspendedAt, revokedAt, suspendReason} = badges;
  const {scannedAt, result, detail, admitted, gateId} = scanEvents;
  const badge = onlyRow(
    await db.select({id, status, issuedAt, validUntil, suspendedAt, revokedAt, suspendReason}).from(badges).where(eq(badges.userId, holder.id)),
  );
  const scannedBy = sql<string>`case when ${gateId} is null then 'operator' else 'gate' end`;
  const scans = await db
    .select({scannedAt, result, detail, admitted, scannedBy, gate: gates.name})
    .from(scanEvents)
    .leftJoin(gates, eq(gates.id, gateId))
    .where(eq(scanEvents.badgeId, badge.id))
    .orderBy(scannedAt, scanEvents.id);
  return {badge, scans};
};

const dealings: Part = async ({db}, {id, language}) => {
  const {appointments, notifications, outbox, auditLog} = tables;
  const {createdAt, startsAt, place, purpose, state, note} = appointments;
  const notices = await db.select().from(notifications).where(eq(notifications.userId, id)).orderBy(notifications.sequence);
  return {
    appointments: await db
      .select({id: appointments.id, createdAt, startsAt, place, purpose, state, note})
      .from(appointments)
      .where(eq(appointments.userId, id))
      .orderBy(startsAt),
    notifications: notices.map(notice => describeNotification(language, notice)),
    unsentMail: await db.select({key: outbox.key, queuedAt: outbox.queuedAt}).from(outbox).where(eq(outbox.userId, id)).orderBy(outbox.id),
    reviewerActions: await db.select({action: auditLog.action, at: auditLog.at}).from(auditLog).where(eq(auditLog.holderId, id)).orderBy(auditLog.id),
  };
};

const verification: Part = (services, {id}) => exportVerification(services, id);

interface Held {
  records: Record<string, unknown>;
  documents: StoredDocument[];
}

const gather = async (services: Services, userId: string): Promise<Held> => {
  const {documents} = tables;
  const holder = await describeUser(services, userId);
  const records = {exportedAt: services.clock.now()};
  for (const part of [account, verification, badgeAndScans, dealings]) Object.assign(records, await part(services, holder));
  return {records, documents: await services.db.select().from(documents).where(eq(documents.userId, userId)).orderBy(documents.position)};
};

/** The records, then `documents`. A holder can have 50 MB of pictures, so they are read one at a time. */
async function* asJson(services: Services, {records, documents}: Held): AsyncGenerator<string> {
  yield `${JSON.stringify(records).slice(0, -1)},"documents":[`;
  for (const [place, {id, kind, prompt, portraitState, uploadedAt, purgeAfter, storageKey}] of documents.entries()) {
    const jpeg = await readPicture(services, storageKey);
    const picture = jpeg ? `data:image/jpeg;base64,${jpeg.toString('base64')}` : null;
    if (place > 0) yield ',';
    yield JSON.stringify({id, kind, prompt, portraitState, uploadedAt, purgeAfter, picture});
  }
  yield ']}';
}

/** A stream of JSON, whose rows are all read as of one moment. */
export const exportHolder = async (services: Services, userId: string): Promise<Readable> => {
  const held = await services.db.transaction(db => gather({...services, db}, userId), {isolationLevel: 'repeatable read', accessMode: 'read only'});
  return Readable.from(asJson(services, held), {objectMode: false});
};
