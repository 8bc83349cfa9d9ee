import {notificationApi} from '@badge/contract';
import {and, desc, eq, lt} from 'drizzle-orm';
import * as z from 'zod';
import {readCursor, toPage} from '../../database/paging';
import {notifications, users} from '../../database/schema';
import {notFound} from '../../errors/refusal';
import type {Routes} from '../../http/router';
import {describeNotification} from './describe';

export const notificationRoutes: Routes = (router, {db}) => {
  router.answer(notificationApi.list, async ({caller, query: {cursor, limit}}) => {
    const own = eq(notifications.userId, caller.id);
    const last = readCursor(z.int(), cursor);
    const rows = await db
      .select({notification: notifications, language: users.language})
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .where(and(own, last === undefined ? undefined : lt(notifications.sequence, last)))
      .orderBy(desc(notifications.sequence))
      .limit(limit + 1);
    const {items, next} = toPage(rows, limit, row => row.notification.sequence);
    return {
      items: items.map(({language, notification}) => describeNotification(language, notification)),
      next,
      unread: await db.$count(notifications, and(own, eq(notifications.read, false))),
    };
  });

  router.answer(notificationApi.markRead, async ({caller, params}) => {
    const marked = await db
      .update(notifications)
      .set({read: true})
      .where(and(eq(notifications.id, params.id), eq(notifications.userId, caller.id)))
      .returning({id: notifications.id});
    if (marked.length === 0) throw notFound('notification');
  });
};
