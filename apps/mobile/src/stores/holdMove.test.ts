import { buildExpenseItem, buildItem } from '@tiedown/dev/builders';
import { startAssignedDriver, startTestPhone } from '@tiedown/dev/testing/phone';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { describe, expect, test } from 'vitest';

import { holdMove } from './holdMove';

const server = setUpServerWithoutJobs();

describe('a move fetched by search', () => {
  async function holdExpiredMove() {
    const { dispatcher, driver, moveId, pullServerMove } = await startAssignedDriver(server);
    await driver.applyItems([buildExpenseItem({ moveId })]);
    await dispatcher.applyItems([buildItem('move', 'delete', { id: moveId })]);
    const move = await pullServerMove();
    const closedAt = '2020-01-01T00:00:00.000Z';
    await server.database.updateTable('moves').set({ closedAt }).where('id', '=', moveId).execute();

    const phone = await startTestPhone(server, dispatcher);
    await holdMove(phone.getRuntime().store, { ...move, closedAt });

    return { phone, move };
  }

  async function approveExpense() {
    const { phone, move } = await holdExpiredMove();
    const review = { id: move.expenses[0].id, moveId: move.id, status: 'approved' };
    await phone.submitItems([buildItem('expense', 'update', review)]);

    return { phone, move };
  }

  test('keeps a decision made on it', async () => {
    const { phone, move } = await approveExpense();

    expect(phone.getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
    expect(phone.getMove(move.id).expenses).toMatchObject([{ status: 'approved' }]);
  });

  test('is not listed after a decision made on it', async () => {
    const { phone } = await approveExpense();

    expect(phone.getState().moves).toEqual([]);
  });

  test('is gone after a restart', async () => {
    const { phone, move } = await holdExpiredMove();

    await phone.killAndRelaunch();

    expect(phone.getMove(move.id)).toBeUndefined();
  });
});
