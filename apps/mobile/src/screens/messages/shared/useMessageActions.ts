import type { Message, MessageContent } from '@tiedown/domain';
import { useMemo } from 'react';

import { useSubmit } from '@/hooks/useSubmit';

/** Returns the writes on messages. Each is an outbox item, so it works offline. */
export function useMessageActions() {
  const { submit, submitAll, createId, getTimestamp } = useSubmit();

  return useMemo(
    () => ({
      sendMessage: (content: MessageContent, options?: { draftKey: string }) =>
        submit(
          'message',
          'create',
          { ...content, id: createId(), sentAt: getTimestamp() },
          options,
        ),

      retryDelivery: ({ id }: Message) =>
        submit('message', 'update', { id, deliveryStatus: 'queued' }),

      markMessagesRead: async (messages: Message[]) => {
        if (messages.length === 0) return;

        const readAt = getTimestamp();
        await submitAll(
          messages.map(({ id }) => ({ entity: 'message', op: 'update', payload: { id, readAt } })),
        );
      },
    }),
    [submit, submitAll, createId, getTimestamp],
  );
}
