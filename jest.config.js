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

/** The syntax of React Native's source. */
const FLOW_PARSER = {
  syntax: 'flow',
  all: true,
  components: true,
  enums: true,
  jsx: true,
  patternMatching: true,
};

/** SWC fills an empty cache in seconds, where Babel takes a minute for each platform. */
function createTransformer(platform, parser) {
  // Libraries rely on what babel-preset-expo does: it removes a field that has only a type,
  // inlines EXPO_OS, and turns `let` and `const` into `var`.
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${platform}'` } } },
  };
  const options = {
    env: { targets: { node: '20' }, include: ['transform-block-scoping'] },
    jsc: { parser, transform },
    // Each test file loads its modules anew, so lazy imports spare it those that it never calls.
    module: { lazy: { patterns: ['.'] } },
    inputSourceMap: false,
    // The default is inline maps, which a worker would keep in memory.
    sourceMaps: true,
    swcrc: false,
  };

  return ['@swc/jest', options];
}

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
    // The first pattern that matches applies. The last is the preset's own, and so replaces Babel.
    transform: {
      '\\.ts$': createTransformer(platform, { syntax: 'typescript' }),
      '\\.tsx$': createTransformer(platform, { syntax: 'typescript', tsx: true }),
      '\\.[jt]sx?$': createTransformer(platform, FLOW_PARSER),
    },
    clearMocks: true,
    // A global is slow to look up in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String', 'process'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      // The React Native build of axios needs XMLHttpRequest, which Node lacks.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    setupFiles: ['<rootDir>/dev/testing/jest/mockNativeModules.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/jest/reduceRenderCost.ts',
      '<rootDir>/dev/testing/jest/configureTests.ts',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/dev/testing/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/dev/testing/jest/globalTeardown.ts',
  // A worker idles while it waits for the server, so one extra keeps every core busy.
  maxWorkers: Math.min(availableParallelism() + 1, 6),
  testTimeout: 180_000,
};
