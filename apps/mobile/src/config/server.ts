import Constants from 'expo-constants';
import {Platform} from 'react-native';

const DEMO_PORT = 8080;
const LOCAL_HOST = /^(localhost|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/** Tokens and ID pictures travel over HTTPS. Only a development build may use plain HTTP, and only to a nearby machine. */
export const isSafeServerUrl = (url: string, inDevelopment: boolean): boolean => {
  const [, scheme, host = ''] = /^(https?):\/\/([^/:@]+)(?::\d+)?(?:\/|$)/.exec(url) ?? [];
  return scheme === 'https' || (inDevelopment && LOCAL_HOST.test(host));
};

/** In development, the demo on the computer that serves the bundle. */
const demoUrl = (): string => `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? ''}:${DEMO_PORT}`;

/** Null when a phone build has no address that it may use. The web build calls the server that served it. */
export const serverUrl = (): string | null => {
  if (Platform.OS === 'web') return '';
  const url = process.env.EXPO_PUBLIC_API_URL ?? demoUrl();
  return isSafeServerUrl(url, __DEV__) ? url : null;
};
