// Runs the app's test files in one sandbox. Jest otherwise loads and compiles the app for each file,
// which takes longer than the tests do.
import { describe, jest } from '@jest/globals';
import { globSync } from 'tinyglobby';

const testPaths = globSync('{apps,dev,e2e}/**/*.test.tsx', {
  // An adapter's test mocks its library, so it needs a sandbox of its own.
  ignore: ['**/node_modules/**', 'apps/mobile/src/device/**'],
});

describe.each(testPaths.sort())('%s', (testPath) => {
  jest.requireActual(`../../../${testPath}`);
});
