import {
  type Member,
  MESSAGE_CHANNELS,
  type MessageContent,
  messageContentSchema,
} from '@tiedown/domain';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { z } from 'zod';

import { useZodForm } from '@/components/Form';
import { useDraft } from '@/hooks/useDraft';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

import { useMessageActions } from '../shared/useMessageActions';

const draftSchema = z.object({ channel: z.enum(MESSAGE_CHANNELS), body: z.string().min(1) });

export interface ComposerOptions {
  /** The driver whose thread this is. */
  driverId: string;
  recipient: Member;
  /** True if that driver is the writer, and so has no choice of channel. */
  isReply: boolean;
}

/** Holds a thread's unsent text, which is stored as a draft on every change. */
export function useComposer({ driverId, recipient, isReply }: ComposerOptions) {
  const draftKey = `thread:${driverId}`;
  const { draft, saveDraft, deleteDraft } = useDraft(draftKey, draftSchema);
  const { sendMessage } = useMessageActions();
  const handleSaveError = useSaveErrorHandler();
  const isSendingRef = useRef(false);
  const form = useZodForm(messageContentSchema, {
    defaultValues: {
      toUserId: recipient.id,
      channel: isReply ? 'in_app' : 'push',
      body: '',
      ...draft,
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          (values.body ? saveDraft(values) : deleteDraft()).catch(handleSaveError);
        },
      }),
    [form, saveDraft, deleteDraft, handleSaveError],
  );

  /** Resolves to true once the message is in the outbox. A second tap meanwhile is ignored. */
  async function sendContent(
    content: Omit<MessageContent, 'toUserId'>,
    options?: { draftKey: string },
  ) {
    if (isSendingRef.current) return false;
    isSendingRef.current = true;

    try {
      // A reply's recipient changes when another dispatcher writes, so the form's value may be old.
      await sendMessage({ ...content, toUserId: recipient.id }, options);
      void impactAsync(ImpactFeedbackStyle.Light);
      return true;
    } catch (error) {
      handleSaveError(error);
      return false;
    } finally {
      isSendingRef.current = false;
    }
  }

  async function sendValues(content: MessageContent) {
    if (await sendContent(content, { draftKey })) form.setValue('body', '');
  }

  return {
    control: form.control,
    sendDraft: () => form.handleSubmit(sendValues)(),
    sendQuickReply: (body: string) => sendContent({ channel: 'in_app', body }),
  };
}
