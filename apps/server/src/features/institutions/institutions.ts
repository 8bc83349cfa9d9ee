import {eq, sql} from 'drizzle-orm';
import {onlyRow} from '../../database/database';
import {institutions, users} from '../../database/schema';
import {CommandError} from '../../errors/commandError';
import {inTransaction, type Services, type Writer} from '../../ports/services';
import {defaultYearEnd} from '../../time/campus';
import {isOnRoster, renewBadges} from './renewal';

export type InstitutionRow = typeof institutions.$inferSelect;
export type InstitutionChanges = Partial<Omit<InstitutionRow, 'id' | 'code'>>;

/** Within a transaction it also locks the row, so that changes to one institution take turns. */
export const findInstitution = async ({db}: Pick<Services, 'db'>, code: string): Promise<InstitutionRow> => {
  const [institution] = await db.select().from(institutions).where(eq(institutions.code, code)).for('no key update');
  if (!institution) throw new CommandError(`There is no institution with the code ${code}. See \`institution list\`.`);
  return institution;
};

export const addInstitution = async ({db, clock}: Writer, details: InstitutionChanges & {code: string; name: string}): Promise<InstitutionRow> => {
  const [added] = await db
    .insert(institutions)
    .values({...details, yearEnd: details.yearEnd ?? defaultYearEnd(clock.now())})
    .onConflictDoNothing()
    .returning();
  if (!added) throw new CommandError(`There is already an institution with the code ${details.code}. Change it with \`institution set\`.`);
  return added;
};

/** A new year end renews the badges. Where a roster decides who is a member, it renews only those who are on it. */
export const changeInstitution = (
  services: Writer,
  code: string,
  changes: InstitutionChanges,
): Promise<{institution: InstitutionRow; renewed: number}> =>
  inTransaction(services, async tx => {
    const {id} = await findInstitution(tx, code);
    const institution = onlyRow(await tx.db.update(institutions).set(changes).where(eq(institutions.id, id)).returning());
    const holders = eq(users.institutionId, id);
    const members = institution.usesRoster ? sql`${holders} and ${isOnRoster}` : holders;
    return {institution, renewed: changes.yearEnd ? await renewBadges(tx, members, changes.yearEnd) : 0};
  });
