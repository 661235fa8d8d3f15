import type { ApiUser } from '../../api/apiUser';
import { renderApp } from './renderApp';

/** Starts a dispatcher's app on a screen of the move with `moveId`. */
export async function openMoveScreen(
  dispatcher: ApiUser,
  name: 'MoveForm' | 'MoveReview',
  moveId: string,
  params: object = { moveId },
) {
  const phone = await renderApp(dispatcher);
  await phone.navigate(name, params);

  return {
    ...phone,

    /** Syncs, and returns the move as the server has it. */
    async getSyncedMove() {
      await phone.syncNow();

      return dispatcher.getMove(moveId);
    },

    /** Syncs, and returns the organisation's other move. */
    async getCreatedMove() {
      await phone.syncNow();

      return (await dispatcher.pullChanges()).moves.find(({ id }) => id !== moveId);
    },
  };
}
