/** Both of these remove the files before they return. Should the process die first, the purge job does. */
import {eq, like} from 'drizzle-orm';
import {onlyRow} from '../../database/database';
import {admissions, appointments, badges, documents, rateCounters, scanEvents, users} from '../../database/schema';
import {inTransaction, type Services} from '../../ports/services';
import {describeUser} from '../auth/accounts';
import {resetSignIn} from '../auth/lock';
import {discardDocuments, sweepFiles} from '../documents/storage';
import {eraseVerification} from '../verification/erase';

export const withdrawConsent = async (services: Services, userId: string): Promise<void> => {
  await eraseVerification(services, userId);
  await sweepFiles(services);
};

/** Rows with an `ownerId` go with the user; here are the others. Scan events and audit entries stay, linked to nobody. */
export const deleteAccount = async (services: Services, userId: string): Promise<void> => {
  const {email} = await describeUser(services, userId);
  await inTransaction(services, async tx => {
    const {db} = tx;
    // Locks are taken in the order of a sign-in (address, then user) and of a reminder (appointment, then user's key).
    await resetSignIn(tx, email);
    await eraseVerification(tx, userId);
    await db.delete(appointments).where(eq(appointments.userId, userId));
    await discardDocuments(tx, eq(documents.userId, userId));

    const badge = onlyRow(await db.delete(badges).where(eq(badges.userId, userId)).returning({id: badges.id}));
    await db.update(scanEvents).set({badgeId: null}).where(eq(scanEvents.badgeId, badge.id));
    await db.delete(admissions).where(eq(admissions.badgeId, badge.id));
    await db.delete(rateCounters).where(like(rateCounters.name, `%${userId}%`));
    await db.delete(users).where(eq(users.id, userId));
  });
  await sweepFiles(services);
};
