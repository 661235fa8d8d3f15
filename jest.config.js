import { availableParallelism } from 'node:os';

/** Published as untranspiled source or as ES modules only. Matched as name prefixes. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'expo',
  'p-limit',
  'react-native',
  'rn-swipe-button',
  'standard-navigation',
  'toastify-react-native',
  'uuid',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/dev/testing/app', '<rootDir>/e2e/acceptance'],
    // Vitest runs the other `.test.ts` files, which need no native module.
    testMatch: [
      '**/*.test.tsx',
      '**/src/{device,formatting,locales}/**/*.test.ts',
      '**/app.config.test.ts',
    ],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: './dev/testing/jest/babel.config.cjs',
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    },
    clearMocks: true,
    // A global is slow to look up in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      // The React Native build of axios needs XMLHttpRequest, which Node lacks.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    setupFiles: ['<rootDir>/dev/testing/jest/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/configureTests.ts'],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/dev/testing/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/dev/testing/jest/globalTeardown.ts',
  // A worker idles while it waits for the server, so one extra keeps every core busy.
  maxWorkers: Math.min(availableParallelism() + 1, 6),
  testTimeout: 180_000,
  // A worker retains part of each test file's sandbox. Past 1 GB it exits too slowly for Jest.
  workerIdleMemoryLimit: '400MB',
};
