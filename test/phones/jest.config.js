/** How the names begin of the packages that are not published as CommonJS. */
const TO_COMPILE = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  '@react-navigation',
  '@tanstack',
  'd3-',
  'internmap',
  'is-network-error',
  'lucide',
  'nano',
  'ohash',
  'p-(limit|retry)',
  'sonner-native',
  'standard-navigation',
  'temporal-',
  'tinybase',
  'uqr',
  'uuid',
  'yocto-queue',
];

/** SWC takes a fraction of Babel's time over the few thousand files. */
function swc(os, parser) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${os}'` } } },
  };
  return ['@swc/jest', { jsc: { parser, transform, target: 'es2022' } }];
}

function projectFor(os) {
  return {
    preset: `jest-expo/${os}`,
    rootDir: import.meta.dirname,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '\\.tsx?$': swc(os),
      'node_modules/(react-native|@react-native[^/]*)/.+\\.js$': swc(os, {
        syntax: 'flow',
        jsx: true,
        components: true,
        enums: true,
        all: true,
      }),
      '\\.m?js$': swc(os, { syntax: 'ecmascript', jsx: true }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TO_COMPILE.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', './hermes.ts'],
    setupFilesAfterEnv: ['./setup.ts'],
  };
}

export default {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 240_000,
  maxWorkers: 2,
};
