import {watchNetwork} from '../services/network';
import {prepareStorage} from '../services/storage';
import {restorePreferences} from './preferenceActions';
import {restoreSession} from './sessionActions';

export const startUp = async (): Promise<void> => {
  watchNetwork();
  await prepareStorage();
  await Promise.all([restorePreferences(), restoreSession()]);
};
