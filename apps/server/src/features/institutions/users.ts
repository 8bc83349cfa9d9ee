import {isHolderRole} from '@badge/contract';
import {eq} from 'drizzle-orm';
import {sessions, users} from '../../database/schema';
import {CommandError} from '../../errors/commandError';
import {inTransaction, type Writer} from '../../ports/services';
import {createAccount, type Account} from '../auth/accounts';
import {endIssuedCodes} from '../badges/lifecycle';

export const APPOINTED_ROLES = ['operator', 'reviewer'] as const;
export type AppointedRole = (typeof APPOINTED_ROLES)[number];

/** An address has one account, so a holder's is never turned into an operator's or a reviewer's. */
export const appointUser = (services: Writer, details: {email: string; institutionId: string; role: AppointedRole}): Promise<Account> =>
  inTransaction(services, async tx => {
    const [existing] = await tx.db.select().from(users).where(eq(users.email, details.email));
    if (!existing) return createAccount(tx, details);
    const advice = isHolderRole(existing.role) ? 'Use another address for this duty.' : 'See `user list`.';
    throw new CommandError(`${details.email} already has an account, as ${existing.role}. ${advice}`);
  });

/** Disabling also ends the sessions and the codes that a phone has fetched, so that enabling brings none of them back. */
export const setDisabled = (services: Writer, email: string, disabled: boolean): Promise<void> =>
  inTransaction(services, async tx => {
    const [user] = await tx.db
      .update(users)
      .set({disabledAt: disabled ? tx.clock.now() : null})
      .where(eq(users.email, email))
      .returning();
    if (!user) throw new CommandError(`There is no account for ${email}.`);
    if (!disabled) return;
    await tx.db.delete(sessions).where(eq(sessions.userId, user.id));
    await endIssuedCodes(tx, user.id);
  });
