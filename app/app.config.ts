import type { ExpoConfig } from 'expo/config';

/** A phone build belongs to one server: it calls this address, and shares its domain's passkeys. */
const { hostname } = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000');
const appId = process.env.APP_ID ?? 'app.coached';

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
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    'expo-sqlite',
    'expo-video',
  ],
};

export default config;
