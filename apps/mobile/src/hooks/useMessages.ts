import type { Message } from '@tiedown/domain';

import { useDataState } from './useDataState';

/** Lists the messages, oldest first, with unsynced changes applied. */
export function useMessages(): Message[] {
  return useDataState((state) => state.messages);
}
