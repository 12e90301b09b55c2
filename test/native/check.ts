import assert from 'node:assert/strict';
import { cp, mkdtempDisposable, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

// Generates the iOS and Android projects, which needs neither platform's tools, and checks that
// they hold the watch app, the entitlements and the permissions.

const root = fileURLToPath(new URL('../..', import.meta.url));

// A copy leaves a developer's own native projects alone. It lies here to find the same packages.
await using copy = await mkdtempDisposable(join(root, '.prebuild-'));
for (const name of ['app.config.ts', 'package.json', 'public', 'targets'])
  await cp(join(root, 'app', name), join(copy.path, name), { recursive: true });

await execa({
  cwd: copy.path,
  preferLocal: true,
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://coached.example',
    APPLE_TEAM_ID: 'A1B2C3D4E5',
  },
})`expo prebuild --no-install`;

const EXPECTED = {
  'ios/Coached.xcodeproj/project.pbxproj': [
    'SDKROOT = watchos',
    'Embed Watch Content',
    'app.coached.watch',
    'targets/watch/Info.plist',
    'WatchConnectivity.framework',
  ],
  'ios/.targets/CoachedWatch/generated.entitlements': ['com.apple.developer.healthkit'],
  'targets/watch/Info.plist': ['workout-processing', 'NSHealthShareUsageDescription'],
  'ios/Coached/Coached.entitlements': [
    '<key>com.apple.developer.healthkit</key>',
    'com.apple.developer.healthkit.background-delivery',
    'webcredentials:coached.example',
  ],
  'ios/Coached/Info.plist': [
    'Coached reads your workouts',
    'NSHealthUpdateUsageDescription',
    'BGTaskSchedulerPermittedIdentifiers',
  ],
  'android/gradle.properties': ['android.minSdkVersion=26'],
  'android/app/src/main/AndroidManifest.xml': [
    'android:supportsRtl="false"',
    'default_notification_icon',
    'ACTION_SHOW_PERMISSIONS_RATIONALE',
    'health.READ_STEPS',
    'health.READ_EXERCISE',
    'health.READ_SLEEP',
    'health.READ_WEIGHT',
    'health.READ_BODY_FAT',
    'health.READ_NUTRITION',
    'health.READ_HEALTH_DATA_IN_BACKGROUND',
  ],
};

for (const [file, parts] of Object.entries(EXPECTED)) {
  const content = await readFile(join(copy.path, file), 'utf8');
  assert.deepEqual(
    parts.filter((part) => !content.includes(part)),
    [],
    `${file} lacks something`,
  );
}
console.log('The native projects hold the watch app, the entitlements and the permissions');
