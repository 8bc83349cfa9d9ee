import type {HolderNotification, Language, NotificationType} from '@badge/contract';
import type {notifications} from '../../database/schema';
import {renderMessage} from '../../localization/messages';
import {toCampusTime} from '../../time/campus';

export const describeNotification = (
  language: Language,
  {id, key, values, targetRef, read, createdAt}: typeof notifications.$inferSelect,
): HolderNotification => ({
  id,
  // The key of each message that is shown in the app starts with its type.
  type: key.split('_')[0] as NotificationType,
  key,
  ...renderMessage(language, key, values),
  targetRef,
  read,
  createdAt: createdAt.toISOString(),
  localCreatedAt: toCampusTime(createdAt),
});
