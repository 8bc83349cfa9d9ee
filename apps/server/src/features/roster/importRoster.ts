import {eq, sql} from 'drizzle-orm';
import {institutions, rosterEntries} from '../../database/schema';
import {inTransaction, type Writer} from '../../ports/services';
import {findInstitution} from '../institutions/institutions';
import {isOnRoster, renewBadges} from '../institutions/renewal';
import type {Roster} from './readRoster';

export interface RosterImport {
  code: string;
  roster: Roster;
  validUntil: string;
  dryRun?: boolean;
}

export interface RosterChanges {
  added: number;
  dropped: number;
  renewed: number;
  rolesCorrected: number;
}

const replaceRoster = async (services: Writer, {code, roster, validUntil}: RosterImport): Promise<RosterChanges> => {
  const {db} = services;
  const {id, usesRoster} = await findInstitution(services, code);
  const ours = eq(rosterEntries.institutionId, id);
  const earlier = await db.delete(rosterEntries).where(ours).returning({email: rosterEntries.email, validUntil: rosterEntries.validUntil});
  const dropped = earlier.filter(({email}) => !roster.has(email));

  await db.execute(sql`
    insert into roster_entries (institution_id, email, role, valid_until)
    select ${id}, *, ${validUntil} from unnest(${sql.param([...roster.keys()])}::text[], ${sql.param([...roster.values()])}::text[])`);
  // Planned for the table as it was, perhaps empty, the joins below could take quadratic time.
  await db.execute(sql`analyze roster_entries`);

  // The registrar's word on a role outranks what the holder picked at registration.
  const wrongRole = sql`${ours} and users.institution_id = ${id} and users.email = roster_entries.email
    and users.role in ('student', 'staff') and users.role <> roster_entries.role`;
  const rolesCorrected = await db.$count(sql`users, roster_entries`, wrongRole);
  await db.execute(sql`update users set role = roster_entries.role from roster_entries where ${wrongRole}`);

  if (usesRoster) {
    await db.update(institutions).set({yearEnd: validUntil}).where(eq(institutions.id, id));
    // Those who left keep the date of the last roster that listed them, even if a new year end was set before this roster came.
    await db.execute(sql`
      update badges set valid_until = gone."validUntil"
      from json_to_recordset(${JSON.stringify(dropped)}::text::json) as gone (email text, "validUntil" date) join users using (email)
      where users.institution_id = ${id} and badges.user_id = users.id and badges.valid_until > gone."validUntil"`);
  }

  const renewed = await renewBadges(services, sql`users.institution_id = ${id} and ${isOnRoster}`, validUntil);
  return {added: roster.size - (earlier.length - dropped.length), dropped: dropped.length, renewed, rolesCorrected};
};

class Rehearsed extends Error {
  constructor(readonly changes: RosterChanges) {
    super();
  }
}

/** Replaces the institution's roster, in one transaction. A dry run does the same work, then rolls it back. */
export const importRoster = (services: Writer, request: RosterImport): Promise<RosterChanges> =>
  inTransaction(services, async tx => {
    const changes = await replaceRoster(tx, request);
    if (request.dryRun) throw new Rehearsed(changes);
    return changes;
  }).catch((error: unknown) => {
    if (error instanceof Rehearsed) return error.changes;
    throw error;
  });
