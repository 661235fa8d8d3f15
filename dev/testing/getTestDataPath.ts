import path from 'node:path';

/** Resolves the path of third-party data, which is not in the repository. */
export function getTestDataPath(relativePath: string): string {
  const { TEST_DATA_DIRECTORY } = process.env;
  if (!TEST_DATA_DIRECTORY) {
    throw new Error(`TEST_DATA_DIRECTORY must name a directory that contains ${relativePath}`);
  }

  return path.join(TEST_DATA_DIRECTORY, relativePath);
}
