// The configuration of `npm test`: the same tests as jest.config.js, most of them through appSuite.ts.
import config from './jest.config.js';

export default {
  ...config,
  projects: config.projects.map((project) => ({
    ...project,
    roots: [...project.roots, '<rootDir>/dev/testing/jest'],
    testMatch: [
      ...project.testMatch,
      '!**/*.test.tsx',
      '**/src/device/**/*.test.tsx',
      '**/jest/appSuite.ts',
    ],
  })),
};
