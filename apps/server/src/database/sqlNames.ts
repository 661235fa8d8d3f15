import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';
import pg from 'pg';

export const toSqlName = memoize((name: string) => snakeCase(name));

/** Returns the SQL identifier of a name in code, such as `moveId` or `geoStaging.houses`. */
export const quoteName = memoize((name: string) =>
  name.split('.').map(toSqlName).map(pg.escapeIdentifier).join('.'),
);

export function buildSelectList(table: string, fields: readonly string[]): string {
  return fields.map((field) => quoteName(`${table}.${field}`)).join(', ');
}
