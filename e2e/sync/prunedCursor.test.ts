import { buildCheckInItem, buildEditItem, buildExceptionItem } from '@tiedown/dev/builders';
import { startAssignedDriver } from '@tiedown/dev/testing/phone';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import {
  CURSOR_RETENTION_DAYS,
  deleteExpiredChangeTokens,
} from '@tiedown/server/src/sync/changeTokenRetention';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

const server = setUpServerWithoutJobs();

async function ageChangeTokens(dayCount) {
  await sql`UPDATE change_tokens SET created_at = created_at - ${dayCount} * interval '1 day'`.execute(
    server.database,
  );
}

test.each([
  [CURSOR_RETENTION_DAYS - 1, undefined],
  [CURSOR_RETENTION_DAYS + 1, 'unknown_cursor'],
])('a cursor that was replaced %i days ago gets the resetReason %s', async (dayCount, expected) => {
  const { dispatcher, move } = await startAssignedDriver(server);
  const { cursor } = await dispatcher.pullChanges();
  await ageChangeTokens(365);
  await dispatcher.applyItems([buildEditItem(move)]);
  await ageChangeTokens(dayCount);

  await deleteExpiredChangeTokens(server);

  expect((await dispatcher.pullChanges(cursor)).resetReason).toBe(expected);
});

test('a phone whose cursor was pruned loses and repeats nothing', async () => {
  const { phone, dispatcher, move, moveId, pullServerMove } = await startAssignedDriver(server);
  await phone.submitItems([buildCheckInItem({ moveId })]);
  await phone.setConnected(false);
  await phone.submitItems([buildExceptionItem({ moveId, ...(await phone.capturePhotos(1)) })]);
  await dispatcher.applyItems([buildEditItem(move, { notes: 'Use gate 2' })]);
  await ageChangeTokens(CURSOR_RETENTION_DAYS + 1);
  await deleteExpiredChangeTokens(server);
  expect(phone.listChanges('pending')).toHaveLength(1);

  await phone.setConnected(true);

  const expectedMove = { notes: 'Use gate 2', stopEvents: [{}], exceptions: [{}], photos: [{}] };
  expect(await pullServerMove()).toMatchObject(expectedMove);
  expect(phone.getMove(moveId)).toMatchObject(expectedMove);
  expect([...phone.listChanges('pending'), ...phone.listChanges('failed')]).toEqual([]);
});
