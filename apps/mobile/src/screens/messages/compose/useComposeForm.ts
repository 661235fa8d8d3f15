import { StackActions, useNavigation } from '@react-navigation/native';
import { DISPATCH_CHANNELS, messageContentSchema } from '@tiedown/domain';
import { z } from 'zod';

import { useDraftForm } from '@/hooks/useDraftForm';

import { useMessageActions } from '../shared/useMessageActions';

const draftSchema = z.object({
  toUserId: z.string().nullable(),
  channel: z.enum(DISPATCH_CHANNELS),
  body: z.string(),
});

/** Sending replaces the form with the thread, which shows how the delivery goes. */
export function useComposeForm(initialUserId: string | undefined) {
  const navigation = useNavigation();
  const { sendMessage } = useMessageActions();

  return useDraftForm({
    draftKey: `compose:${initialUserId ?? 'new'}`,
    draftSchema,
    schema: messageContentSchema,
    initialValues: { toUserId: initialUserId ?? null, channel: 'push', body: '' },
    async saveRecord(content, options) {
      await sendMessage(content, options);

      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('Thread', { userId: content.toUserId }));
      }
    },
  });
}
