import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path';

import { createFakeTokenStore } from '@tiedown/dev/fakes/createFakeTokenStore';
import { createNodeConnection } from '@tiedown/dev/fakes/openNodeDatabase';
import Database from 'better-sqlite3';

import { createSqlDatabase } from '@/database/createSqlDatabase';
import type { DataServices } from '@/session/dataServices';

import type { KillSwitch } from './killSwitch';

type StorageServices = Pick<DataServices, 'openDatabase' | 'fileStore' | 'tokenStore'>;

/** What outlives a killed process: SQLite databases, files and the token, all held in memory. */
export function createStorage() {
  const drivers = new Map<string, Database.Database>();
  const files = new Map<string, Buffer>();
  const tokenStore = createFakeTokenStore();

  function connectToDatabase(fileName: string) {
    const driver = drivers.get(fileName) ?? new Database(':memory:');
    drivers.set(fileName, driver);

    // This is what SQLite's recovery does with the open transaction of a killed process.
    if (driver.inTransaction) driver.exec('ROLLBACK');

    return createNodeConnection(driver);
  }

  function createServices({ guardWrite }: KillSwitch): StorageServices {
    return {
      openDatabase: guardWrite((fileName) => {
        const connection = connectToDatabase(fileName);

        return createSqlDatabase({
          ...connection,
          runScript: guardWrite(connection.runScript),
          runStatement: guardWrite(connection.runStatement),
          close: () => Promise.resolve(),
        });
      }),

      fileStore: {
        // A simulated camera's URI is the image's content in base64.
        importFile: guardWrite((sourceUri, path) => {
          files.set(path, Buffer.from(sourceUri, 'base64'));
        }),
        deleteFile: guardWrite((path) => {
          files.delete(path);
        }),
        getUri: (path) => path,
        listFileNames(directory) {
          const paths = [...files.keys()].filter((path) => dirname(path) === directory);

          return Promise.resolve(paths.map((path) => basename(path)));
        },
      },

      tokenStore: {
        readToken: tokenStore.readToken,
        writeToken: guardWrite(tokenStore.writeToken),
        deleteToken: guardWrite(tokenStore.deleteToken),
      },
    };
  }

  return {
    createServices,
    readFile: (uri: string) => Promise.resolve(files.get(uri) ?? assert.fail(`${uri} is deleted`)),
    close: () => drivers.forEach((driver) => driver.close()),
  };
}
