import type { ExpoConfig } from 'expo/config';

/** A phone build belongs to one server: it calls this address, and shares its domain's passkeys. */
const { hostname } = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000');
const appId = process.env.APP_ID ?? 'app.coached';

const microphonePermission = 'Coached records sound only with the videos that you take.';

const HEALTH_READS = [
  'STEPS',
  'EXERCISE',
  'SLEEP',
  'WEIGHT',
  'BODY_FAT',
  'NUTRITION',
  'HEALTH_DATA_IN_BACKGROUND',
];
// The development project reads this file too, so paths must hold from either folder.
const mark = '../app/assets/mark.png';
const backgroundColor = '#0B7A55';

const config: ExpoConfig = {
  name: 'Coached',
  slug: 'coached',
  scheme: 'coached',
  version: '0.1.0',
  icon: '../app/assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    associatedDomains: [`webcredentials:${hostname}`, `applinks:${hostname}`],
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: mark, backgroundColor },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    permissions: [
      // Without it, Android may show a reminder up to an hour late.
      'android.permission.SCHEDULE_EXACT_ALARM',
      ...HEALTH_READS.map((name) => `android.permission.health.READ_${name}`),
    ],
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
    '@bacons/apple-targets',
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Coached reads your workouts, steps, sleep, meals, weight and body fat, to show them to you and your coach.',
        NSHealthUpdateUsageDescription: 'Coached saves the workouts that you do on your watch.',
        background: true,
      },
    ],
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      { microphonePermission, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-background-task',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    // English would otherwise be mirrored on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Coached uses the camera for the photos and videos that you take.',
        photosPermission: 'Coached reads only the photos and videos that you choose.',
        microphonePermission,
      },
    ],
    // Android draws only an icon's outline, and the app's own would be a blank square.
    ['expo-notifications', { icon: mark, color: backgroundColor }],
    'expo-secure-store',
    ['expo-splash-screen', { image: mark, backgroundColor }],
    'expo-sqlite',
    'expo-video',
    'react-native-health-connect',
  ],
};

export default config;
