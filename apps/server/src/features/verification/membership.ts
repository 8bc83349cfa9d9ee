import {and, eq, gte} from 'drizzle-orm';
import {onlyRow} from '../../database/database';
import {institutions, rosterEntries} from '../../database/schema';
import {campusDate} from '../../time/campus';
import type {Account} from '../auth/accounts';
import type {Writer} from './cases';

export interface Membership {
  confirmed: boolean;
  /** The last day of this holder's badge. */
  validUntil: string;
}

/** Domains match exactly: students' addresses often lie in a subdomain of the staff's. */
export const membershipOf = async ({db, clock}: Writer, {email, role, institutionId}: Account): Promise<Membership> => {
  const onRoster = and(eq(rosterEntries.email, email), gte(rosterEntries.validUntil, campusDate(clock.now())));
  const {institution, entry} = onlyRow(
    await db
      .select({institution: institutions, entry: rosterEntries})
      .from(institutions)
      .leftJoin(rosterEntries, and(eq(rosterEntries.institutionId, institutions.id), onRoster))
      .where(eq(institutions.id, institutionId)),
  );
  if (entry?.role === role) return {confirmed: true, validUntil: entry.validUntil};
  const domains = role === 'staff' ? institution.staffDomains : institution.studentDomains;
  return {confirmed: institution.open || domains.some(domain => email.endsWith(`@${domain}`)), validUntil: institution.yearEnd};
};
