import type {CallerKind} from '@badge/contract';
import {sql} from 'drizzle-orm';
import {pgView, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from './columns';

/** Whom each bearer token stands for: a user's session or a gate's key. */
export const callers = pgView('callers', {
  tokenHash: text('token_hash').notNull(),
  kind: text().$type<CallerKind>().notNull(),
  id: uuid().notNull(),
  institutionId: uuid('institution_id').notNull(),
  zone: text(),
  since: instant().notNull(),
  expires: instant().notNull(),
}).as(sql`
  select s.token_hash, case when u.role in ('student', 'staff') then 'holder' else u.role end as kind, u.id, u.institution_id,
    null as zone, s.created_at as since, s.expires_at as expires
  from sessions s join users u on u.id = s.user_id where u.disabled_at is null
  union all
  select key_hash, 'gate', id, institution_id, zone, created_at, 'infinity' from gates where revoked_at is null`);
