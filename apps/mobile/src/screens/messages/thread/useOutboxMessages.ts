import type { Message } from '@tiedown/domain';

import { useChanges } from '@/hooks/useChanges';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import type { Change } from '@/sync/changes';

import { useMessageActions } from '../shared/useMessageActions';

function findNewMessageId({ item }: Change): string | null {
  return item.entity === 'message' && item.op === 'create' ? item.payload.id : null;
}

/** Tells the messages that are still in the outbox from those that the server has. */
export function useOutboxMessages() {
  const { pendingChanges, failedChanges, retryChange } = useChanges();
  const { retryDelivery } = useMessageActions();
  const handleSaveError = useSaveErrorHandler();

  /** Pushes a refused message again, or asks the server to deliver an accepted one again. */
  function retryMessage(message: Message): Promise<void> {
    const failedChange = failedChanges.find((change) => findNewMessageId(change) === message.id);

    return (failedChange ? retryChange(failedChange) : retryDelivery(message)).catch(
      handleSaveError,
    );
  }

  return { unsentIds: new Set(pendingChanges.map(findNewMessageId)), retryMessage };
}
