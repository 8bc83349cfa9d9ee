import * as z from 'zod';
import {endpoint} from './endpoint';
import {campusTime, idParams, instant, pageOf, pageQuery} from './fields';

export const NOTIFICATION_TYPES = ['badge', 'kyc', 'appointment'] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const notificationSchema = z.object({
  id: z.uuid(),
  type: z.enum(NOTIFICATION_TYPES),
  key: z.string().describe('What happened, such as `badge_suspended` or `appointment_reminder`.'),
  title: z.string(),
  body: z.string(),
  targetRef: z.string().nullable().describe("The appointment's id, or `documents` for news of a portrait."),
  read: z.boolean(),
  createdAt: instant,
  localCreatedAt: campusTime,
});
export type HolderNotification = z.infer<typeof notificationSchema>;

export const notificationApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: "Notifications, newest first, in the holder's current language",
    access: ['holder'],
    query: pageQuery,
    reply: pageOf(notificationSchema).extend({unread: z.number()}),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one as read',
    access: ['holder'],
    params: idParams,
    status: 204,
  }),
};
