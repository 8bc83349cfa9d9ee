import {onlineManager} from '@tanstack/react-query';

/** React Query follows a browser's events by itself, but assumes that it starts online. */
export const watchNetwork = (): void => onlineManager.setOnline(navigator.onLine);
