import { buildId, DISPATCHER } from '@tiedown/dev/builders';
import { expect, test, vi } from 'vitest';

import { encodeCursor } from './cursor';
import { sharePageRead } from './sharePageRead';

const OTHER_DISPATCHER = { ...DISPATCHER, id: buildId(14) };
const VERSION = { changeCounter: 1, changeToken: buildId(501) };
const NEXT_VERSION = { changeCounter: 2, changeToken: buildId(502) };
const QUERY = { since: 'cursor' };

function buildPage(user, version) {
  return { cursor: encodeCursor({ version, role: user.role }), users: [user] };
}

/** Starts a second dispatcher's pull while the first one's read is running. */
async function pullConcurrently({ firstPageVersion = VERSION, version = VERSION, query = QUERY }) {
  const readPage = vi.fn(async () => buildPage(OTHER_DISPATCHER, version));

  const [, page] = await Promise.all([
    sharePageRead({ user: DISPATCHER, version: VERSION }, QUERY, async () =>
      buildPage(DISPATCHER, firstPageVersion),
    ),
    sharePageRead({ user: OTHER_DISPATCHER, version }, query, readPage),
  ]);

  return { page, readPage };
}

test('reads once for two concurrent pulls of the same page', async () => {
  const { readPage } = await pullConcurrently({});

  expect(readPage).not.toHaveBeenCalled();
});

test('adds the requester to a shared page', async () => {
  const { page } = await pullConcurrently({});

  expect(page.users).toEqual([OTHER_DISPATCHER, DISPATCHER]);
});

test.each([
  ['has another cursor', { query: { since: 'other cursor' } }],
  ['started before a change', { version: NEXT_VERSION }],
  ['returns a version after that of the requester', { firstPageVersion: NEXT_VERSION }],
])('reads again if the running read %s', async (_description, options) => {
  const { readPage } = await pullConcurrently(options);

  expect(readPage).toHaveBeenCalledOnce();
});
