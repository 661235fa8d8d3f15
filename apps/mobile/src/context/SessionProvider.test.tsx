import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { buildId, buildMovePlan, DISPATCHER, MOVE_ID } from '@tiedown/dev/builders';
import { createNodeDataServices } from '@tiedown/dev/fakes/createNodeDataServices';
import { setAppState } from '@tiedown/dev/testing/app/appState';
import { dropRequest } from '@tiedown/dev/testing/phone/interceptors';
import { z } from 'zod';

import { useDraft } from '@/hooks/useDraft';
import { useImageSource } from '@/hooks/useImageSource';
import { useMove } from '@/hooks/useMove';
import { createSession } from '@/session/createSession';

import { SessionProvider } from './SessionProvider';

const API_URL = 'https://api.example.com';
const httpAdapter = jest.fn(dropRequest);

let directory;
let session;
let runtime;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'tiedown-phone-'));
  session = createSession({
    ...createNodeDataServices({ apiUrl: API_URL, directory }),
    httpAdapter,
  });
  await session.signIn({ token: 'token', user: DISPATCHER });
  runtime = await session.restore();
  await runtime.sync.waitUntilIdle();
});

afterEach(async () => {
  await act(session.close);
  rmSync(directory, { recursive: true });
});

function renderDataHook(useHook) {
  return renderHook(useHook, {
    wrapper: ({ children }) => <SessionProvider session={session}>{children}</SessionProvider>,
  });
}

test('syncs on foregrounding, even after requests have failed', async () => {
  setAppState('background');
  renderDataHook(() => null);
  httpAdapter.mockClear();

  setAppState('active');
  await runtime.sync.waitUntilIdle();

  expect(httpAdapter.mock.calls).toMatchObject([[{ url: '/sync/pull' }]]);
});

test('forgets cached responses on sign-out', async () => {
  const { result } = renderDataHook(() => useQueryClient());
  result.current.setQueryData(['invitations'], ['private']);

  await act(session.signOut);

  expect(result.current.getQueryData(['invitations'])).toBeUndefined();
});

test('does not re-render useMove when another move changes', async () => {
  await runtime.outbox.submit('move', 'create', buildMovePlan());
  const useShownMove = jest.fn(useMove);
  renderDataHook(() => useShownMove(MOVE_ID));

  await act(() => runtime.outbox.submit('move', 'create', buildMovePlan({ id: buildId(101) })));

  expect(useShownMove).toHaveBeenCalledTimes(1);
});

test('gives a reopened form its draft', async () => {
  const schema = z.object({ notes: z.string() });
  const form = renderDataHook(() => useDraft('report', schema));
  await form.result.current.saveDraft({ notes: 'Dent on hood' });
  form.unmount();

  const { result } = renderDataHook(() => useDraft('report', schema));

  expect(result.current.draft).toEqual({ notes: 'Dent on hood' });
});

test('shows the local copy of a captured image', async () => {
  const fileId = await runtime.images.importImage('data:image/jpeg;base64,AAAA');

  const { result } = renderDataHook(() => useImageSource(fileId, 'thumbnail'));

  expect(result.current).toEqual({ uri: expect.stringMatching(/^file:/) });
});

test('loads any other image from the server with the token', () => {
  const { result } = renderDataHook(() => useImageSource(buildId(7), 'thumbnail'));

  expect(result.current).toEqual({
    uri: `${API_URL}/files/${buildId(7)}?size=thumbnail`,
    headers: { Authorization: 'Bearer token' },
  });
});
