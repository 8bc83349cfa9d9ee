import {eq} from 'drizzle-orm';
import {users} from '../../database/schema';
import {notFound} from '../../errors/refusal';
import {inTransaction, type Services} from '../../ports/services';
import type {Account} from '../auth/accounts';

/** A transaction in which nothing else changes this holder's documents or verification, on any server process. */
export const withHolder = <S extends Pick<Services, 'db'>, T>(
  services: S,
  userId: string,
  work: (tx: S, holder: Account) => Promise<T>,
): Promise<T> =>
  inTransaction(services, async tx => {
    const [holder] = await tx.db.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!holder) throw notFound('account');
    return work(tx, holder);
  });
