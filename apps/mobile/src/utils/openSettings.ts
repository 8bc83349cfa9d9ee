import {Linking} from 'react-native';

/** Opens this app's page in the phone's settings. Null where there is none to open. */
export const openSettings: (() => Promise<void>) | null = () => Linking.openSettings();
