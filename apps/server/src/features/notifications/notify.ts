import {notifications, outbox} from '../../database/schema';
import type {MessageKey, MessageValues} from '../../localization/messages';
import type {Writer} from '../../ports/services';

export interface Notice {
  key: MessageKey;
  values?: MessageValues;
  targetRef?: string;
}

export const queueMail = async ({db, clock}: Writer, userId: string, {key, values = {}}: Notice): Promise<void> =>
  void (await db.insert(outbox).values({userId, key, values, queuedAt: clock.now(), sendAfter: clock.now()}));

export const addNotification = async ({db, clock}: Writer, userId: string, {key, values = {}, targetRef}: Notice): Promise<void> =>
  void (await db.insert(notifications).values({userId, key, values, targetRef, createdAt: clock.now()}));

/** Tells a holder in the app and by e-mail. Call it within the transaction that makes the news true. */
export const notifyHolder = async (services: Writer, userId: string, notice: Notice): Promise<void> => {
  await addNotification(services, userId, notice);
  await queueMail(services, userId, notice);
};
