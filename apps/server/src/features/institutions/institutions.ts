import {eq} from 'drizzle-orm';
import {institutions} from '../../database/schema';
import {CommandError} from '../../errors/commandError';
import type {Services} from '../../ports/services';

export type InstitutionRow = typeof institutions.$inferSelect;

export const findInstitution = async ({db}: Pick<Services, 'db'>, code: string): Promise<InstitutionRow> => {
  const [institution] = await db.select().from(institutions).where(eq(institutions.code, code));
  if (!institution) throw new CommandError(`There is no institution with the code ${code}. See \`institution list\`.`);
  return institution;
};
