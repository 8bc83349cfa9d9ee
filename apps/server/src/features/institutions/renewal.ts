import {sql, type SQL} from 'drizzle-orm';
import type {MessageKey} from '../../localization/messages';
import type {Writer} from '../../ports/services';

const RENEWED: MessageKey = 'badge_renewed';

/**
 * Gives a new last day to the badges of the `users` that `whose` picks, and returns how many changed.
 * Holders whose working badge now lasts longer are told in the app. No mail goes out: a whole campus at once would swamp the relay.
 */
export const renewBadges = async ({db, clock}: Writer, whose: SQL, lastDay: string): Promise<number> => {
  const due = sql`badges.user_id = users.id and ${whose} and badges.status <> 'revoked' and badges.valid_until <> ${lastDay}`;
  await db.execute(sql`
    insert into notifications (user_id, key, "values", created_at)
    select users.id, ${RENEWED}, '{}', ${clock.now().toISOString()} from users, badges
    where ${due} and badges.status = 'active' and badges.valid_until < ${lastDay}`);
  const renewed = await db.$count(sql`users, badges`, due);
  await db.execute(sql`update badges set valid_until = ${lastDay} from users where ${due}`);
  return renewed;
};

export const isOnRoster = sql`exists (select from roster_entries r where r.institution_id = users.institution_id and r.email = users.email)`;
