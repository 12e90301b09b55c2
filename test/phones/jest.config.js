const ALREADY_COMMONJS =
  '/node_modules/(@babel|@jest|@sinclair|@testing-library|jest-(?!expo)|convert-source-map|es-toolkit|lodash|.*/cjs/)';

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
    transformIgnorePatterns: [ALREADY_COMMONJS],
    setupFiles: ['react-native-gesture-handler/jestSetup', './hermes.ts'],
    setupFilesAfterEnv: ['./setup.ts'],
  };
}

export default {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 240_000,
  maxWorkers: 2,
  // React Query's timers outlive the app by minutes.
  forceExit: true,
};
