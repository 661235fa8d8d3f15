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
    // Vitest runs the data layer's tests.
    testPathIgnorePatterns: [
      '/node_modules/',
      '/apps/mobile/src/(database|session|sync|tracking)/',
    ],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: './dev/testing/jest/babel.config.cjs',
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    clearMocks: true,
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
  testTimeout: 180_000,
};
