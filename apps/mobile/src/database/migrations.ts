/**
 * The schema of a user's database. Append only: `PRAGMA user_version` counts the applied entries.
 * A change to a stored document's shape needs an entry too, which rewrites it with `json_set`.
 */
export const USER_DATABASE_MIGRATIONS = [
  `
  CREATE TABLE accounts (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, document TEXT NOT NULL);
  CREATE TABLE members (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, document TEXT NOT NULL);
  CREATE TABLE moves (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, document TEXT NOT NULL);
  CREATE TABLE messages (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, document TEXT NOT NULL);
  CREATE TABLE outbox (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, document TEXT NOT NULL);
  CREATE TABLE uploads (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, document TEXT NOT NULL);
  `,
  `
  CREATE TABLE drafts (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, document TEXT NOT NULL);
  `,
  `
  CREATE TABLE notices (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, document TEXT NOT NULL);
  `,
  `
  CREATE TABLE pings (sequence INTEGER PRIMARY KEY, document TEXT NOT NULL);
  CREATE TABLE tracking_state (is_enabled INTEGER NOT NULL, latest_ping TEXT);
  INSERT INTO tracking_state (is_enabled) VALUES (1);
  `,
  `
  UPDATE moves SET document = json_insert(document, '$.move.reviewedRecordIds', json('[]'));
  `,
];
