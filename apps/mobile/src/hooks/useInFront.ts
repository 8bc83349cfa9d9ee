import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** Whether the user can see this screen: it is on top, and the app is not in the background. */
export const useInFront = (): boolean => {
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && appInFront;
};
