import {discardLeftovers} from '../services/files';
import {watchNetwork} from '../services/network';
import {prepareStorage} from '../services/storage';
import {restorePreferences} from './preferenceActions';
import {restoreSession} from './sessionActions';

export const startUp = async (): Promise<void> => {
  watchNetwork();
  // A file that will not go must not keep the badge shut.
  discardLeftovers().catch(() => undefined);
  await prepareStorage();
  await Promise.all([restorePreferences(), restoreSession()]);
};
