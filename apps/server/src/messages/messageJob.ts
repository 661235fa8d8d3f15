import { FALLBACK_DELAY_S, idSchema, type Message } from '@tiedown/domain';
import { z } from 'zod';

import { buildJob, type JobDefinition } from '../jobs/jobQueue';
import type { JobPlanner } from '../sync/jobPlanner';
import { updateMessage } from '../sync/serverUpdates';
import { type DeliveryDependencies, sendDelivery } from './sendDelivery';
import { DeliveryError } from './DeliveryError';

/** The retries end within minutes, so that the sender can still choose another channel. */
export const MESSAGE_JOB: JobDefinition<{ messageId: string }> = {
  name: 'deliver_message',
  dataSchema: z.object({ messageId: idSchema }),
  retryLimit: 4,
  concurrency: 4,
};

/** Sync itself sends the frame of a push message, so that message's job is only its fallback. */
export const messageJobPlanner: JobPlanner = {
  planMessageJobs({ previous, current }) {
    if (current.deliveryStatus !== 'queued' || previous?.deliveryStatus === 'queued') return [];

    const delayS = current.channel === 'push' ? FALLBACK_DELAY_S : 0;
    return [buildJob(MESSAGE_JOB, { messageId: current.id }, { delayS })];
  },
};

async function sendMessage(
  dependencies: DeliveryDependencies,
  { id, fromUserId, toUserId, channel, body }: Message,
): Promise<Partial<Message>> {
  const { user: sender, organisation } = await dependencies.syncRepository.getHead(fromUserId);
  const isFallback = channel !== 'sms' && channel !== 'email';

  const acceptingChannel = await sendDelivery(dependencies, {
    id,
    recipientId: toUserId,
    channel: isFallback ? 'fallback' : channel,
    subject: `Message from ${sender.displayName} at ${organisation.name}`,
    text: body,
    replyTo: sender.email,
  });

  return { deliveryStatus: 'sent', fallbackChannel: isFallback ? acceptingChannel : null };
}

/** Sends a queued message, outside the sync lock, and records it as sent or failed. */
export async function deliverMessage(
  dependencies: DeliveryDependencies,
  messageId: string,
  isLastAttempt: boolean,
): Promise<void> {
  const [message] = await dependencies.syncRepository.loadMessages([messageId]);
  if (message?.deliveryStatus !== 'queued') return;

  let outcome: Partial<Message>;
  try {
    outcome = await sendMessage(dependencies, message);
  } catch (error) {
    if (!(error instanceof DeliveryError) || (error.isRetryable && !isLastAttempt)) throw error;

    dependencies.logger.warn({ err: error, messageId }, 'Message delivery failed');
    outcome = { deliveryStatus: 'failed', failureReason: error.reason };
  }

  // The phone may have acknowledged a push meanwhile.
  await updateMessage(dependencies, { orgId: message.orgId, messageId }, (latest) =>
    latest.deliveryStatus === 'queued' ? { ...latest, ...outcome } : latest,
  );
}
