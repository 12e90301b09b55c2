import type { ExpoConfig } from 'expo/config';

/** A phone build belongs to one server: it calls this address, and shares its domain's passkeys. */
const { hostname } = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000');
const appId = process.env.APP_ID ?? 'app.coached';

const microphonePermission = 'Coached records sound only with the videos that you take.';

const config: ExpoConfig = {
  name: 'Coached',
  slug: 'coached',
  scheme: 'coached',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: [`webcredentials:${hostname}`, `applinks:${hostname}`],
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Without it, Android may show a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: hostname, pathPrefix: '/join/' }],
      },
    ],
  },
  web: { output: 'single' },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      { microphonePermission, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-localization',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Coached uses the camera for the photos and videos that you take.',
        photosPermission: 'Coached reads only the photos and videos that you choose.',
        microphonePermission,
      },
    ],
    'expo-notifications',
    'expo-secure-store',
    'expo-sqlite',
    'expo-video',
  ],
};

export default config;
