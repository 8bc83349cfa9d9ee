import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {noteLink} from './link';

/** Tells React Query when the phone is connected, and when the app is in front. */
export const watchNetwork = (): void => {
  // Left alone, netinfo checks reachability by calling Google.
  NetInfo.configure({reachabilityShouldRun: () => false});
  onlineManager.setEventListener(() => NetInfo.addEventListener(({isConnected}) => noteLink(isConnected !== false)));
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
    return () => subscription.remove();
  });
};
