import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {isOnline} from '../services/queries';

export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, isOnline);
