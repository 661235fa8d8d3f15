// A search reads one range of a sorted index of terms, so its time does not depend on how many
// moves there are or match. An identifier is stored reversed, which makes its suffix a prefix.
import type { Move } from '@tiedown/domain';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';

import { insertRows, matchAnyId } from '../database/batchQueries';
import type { Database } from '../database/database';
import { foldText } from '../foldText';
import type { Change } from '../sync/changeSet';

const MAX_TERM_LENGTH = 60;

/** Any other character, such as `%` or `_`, is part of its word. */
const WORD_SEPARATOR_PATTERN = /[\s.,/#()"-]+/;

function splitWords(text: string): string[] {
  return compact(foldText(text).replace(/['’]/g, '').split(WORD_SEPARATOR_PATTERN));
}

function joinWords(words: string[]): string {
  return Array.from(words.join('')).slice(0, MAX_TERM_LENGTH).join('');
}

/** Drops letter case, accents and separators, so that "td 1042" finds TD-1042. */
export function toTerm(text: string): string {
  return joinWords(splitWords(text));
}

export function reverseTerm(term: string): string {
  return Array.from(term).reverse().join('');
}

/** Returns a term from each word on, so that a search can start at any of them. */
function listWordTerms(text: string): string[] {
  const words = splitWords(text);

  return words.map((_, index) => joinWords(words.slice(index)));
}

function listTermRows({ id, orgId, createdAt, vehicles, ...move }: Move) {
  const stockNumbers = vehicles.map(({ stockNumber }) => stockNumber);
  const texts = compact([
    move.reference,
    move.externalReference,
    move.customerName,
    ...stockNumbers,
  ]);
  const identifierTerms = vehicles.map(({ identifier }) => reverseTerm(toTerm(identifier)));

  const toRows = (terms: string[], isIdentifier: boolean) =>
    uniq(terms).map((term) => ({ orgId, isIdentifier, term, createdAt, moveId: id }));

  return [...toRows(texts.flatMap(listWordTerms), false), ...toRows(identifierTerms, true)];
}

/** Indexes the created and edited moves. Only a dispatcher's edit changes a searchable field. */
export async function saveSearchTerms(database: Database, changes: Change<Move>[]): Promise<void> {
  const edits = changes.filter(({ previous, current }) => previous?.revision !== current.revision);
  const outdatedIds = edits.flatMap(({ previous }) => previous?.id ?? []);

  if (outdatedIds.length > 0) {
    await database.deleteFrom('searchTerms').where(matchAnyId('moveId', outdatedIds)).execute();
  }
  await insertRows(
    database,
    'searchTerms',
    edits.flatMap(({ current }) => listTermRows(current)),
  );
}
