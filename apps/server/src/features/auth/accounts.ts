import {isHolderRole, type User} from '@badge/contract';
import {eq, getTableColumns} from 'drizzle-orm';
import {onlyRow} from '../../database/database';
import {institutions, users} from '../../database/schema';
import {notFound} from '../../errors/refusal';
import type {Services, Writer} from '../../ports/services';
import {createBadge} from '../badges/lifecycle';
import {indexHolder} from '../holders/searchIndex';

export type Account = typeof users.$inferSelect;

/** Call it within a transaction. A holder gets a badge at once, inactive until verified. */
export const createAccount = async (
  services: Writer,
  details: Pick<typeof users.$inferInsert, 'email' | 'institutionId' | 'role' | 'language'>,
): Promise<Account> => {
  const account = onlyRow(
    await services.db
      .insert(users)
      .values({...details, createdAt: services.clock.now()})
      .returning(),
  );
  if (isHolderRole(account.role)) {
    await createBadge(services, account.id, account.institutionId);
    await indexHolder(services, account.id);
  }
  return account;
};

export const describeUser = async ({db}: Services, userId: string): Promise<User> => {
  const [user] = await db
    .select({...getTableColumns(users), institution: institutions})
    .from(users)
    .innerJoin(institutions, eq(institutions.id, users.institutionId))
    .where(eq(users.id, userId));
  if (!user) throw notFound('account');
  return user;
};
