import type {ExpoConfig} from 'expo/config';

const NAVY = '#202537';
const BUNDLE_NAME = 'org.studentbadge.app';
const cameraPermission = 'The camera photographs your ID card and your face for verification, and scans badges.';
const faceIDPermission = 'Face ID unlocks your badge.';

const config: ExpoConfig = {
  name: 'Student Badge',
  slug: 'student-digital-badge',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: NAVY,
  icon: './src/assets/icon.png',
  locales: {ar: './locales/ar.json', fr: './locales/fr.json'},
  ios: {
    bundleIdentifier: BUNDLE_NAME,
    supportsTablet: true,
    infoPlist: {NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true}},
  },
  android: {
    package: BUNDLE_NAME,
    allowBackup: false,
    adaptiveIcon: {foregroundImage: './src/assets/mark.png', backgroundColor: NAVY},
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'WRITE_SETTINGS'].map(name => `android.permission.${name}`),
  },
  web: {favicon: './src/assets/icon.png', output: 'single', themeColor: NAVY},
  plugins: [
    // First, because the mods of earlier plugins run last.
    './plugins/withoutTelemetry',
    ['expo-audio', {microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false}],
    ['expo-camera', {cameraPermission, microphonePermission: false, recordAudioAndroid: false}],
    ['expo-image-picker', {cameraPermission, microphonePermission: false, photosPermission: 'Choose a portrait or a diploma page from your photos.'}],
    ['expo-local-authentication', {faceIDPermission}],
    // No `supportsRTL`: on iOS it would override the language chosen in the app at every start.
    'expo-localization',
    'expo-notifications',
    ['expo-secure-store', {faceIDPermission, configureAndroidBackup: false}],
    ['expo-splash-screen', {image: './src/assets/mark.png', imageWidth: 220, backgroundColor: NAVY}],
  ],
};

export default config;
