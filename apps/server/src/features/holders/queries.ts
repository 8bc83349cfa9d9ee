import {HOLDER_ROLES, type Holder, type HolderRole} from '@badge/contract';
import {and, eq, inArray, type SQL} from 'drizzle-orm';
import {badges, identities, institutions, users} from '../../database/schema';
import {notFound} from '../../errors/refusal';
import type {Services} from '../../ports/services';
import {campusDate} from '../../time/campus';
import {standingOf} from '../badges/standing';

export const isHolderOf = (institutionId: string): SQL | undefined => and(eq(users.institutionId, institutionId), inArray(users.role, HOLDER_ROLES));

/** Those of `userIds` who are the institution's holders, in the same order. */
export const describeHolders = async ({db, clock}: Services, institutionId: string, userIds: string[]): Promise<Holder[]> => {
  const {status, validUntil, suspendReason, portraitId} = badges;
  const {id: userId, email, name, role, kycStatus} = users;
  const rows = await db
    .select({
      userId,
      email,
      name,
      role,
      kycStatus,
      status,
      validUntil,
      suspendReason,
      portraitId,
      idNumber: identities.idNumber,
      institutionActive: institutions.active,
      disabledAt: users.disabledAt,
    })
    .from(users)
    .innerJoin(badges, eq(badges.userId, userId))
    .innerJoin(institutions, eq(institutions.id, users.institutionId))
    .leftJoin(identities, eq(identities.userId, userId))
    .where(and(inArray(userId, userIds), eq(users.institutionId, institutionId)));
  const today = campusDate(clock.now());
  return rows
    .map((row): Holder => ({...row, role: row.role as HolderRole, status: row.disabledAt ? 'inactive' : standingOf(row, today)}))
    .sort((a, b) => userIds.indexOf(a.userId) - userIds.indexOf(b.userId));
};

/** Makes other changes to this holder, and the account's deletion, wait until the transaction ends. */
export const holdHolder = async ({db}: Services, institutionId: string, userId: string): Promise<typeof users.$inferSelect> => {
  const [holder] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isHolderOf(institutionId)))
    .for('no key update');
  if (!holder) throw notFound('holder');
  return holder;
};
