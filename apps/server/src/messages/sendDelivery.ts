import { MAX_SMS_LENGTH, type User } from '@tiedown/domain';
import truncate from 'lodash/truncate.js';

import type { AppDependencies } from '../dependencies';
import { buildMessageId } from '../mail/buildMessageId';
import { getEmailFailureReason } from '../mail/emailFailure';
import { renderEmail } from '../mail/renderEmail';
import { DeliveryError } from './DeliveryError';

/** With this prefix, a text of `MAX_SMS_LENGTH` fits in 10 UCS-2 parts of 67 characters. */
const MAX_SMS_PREFIX_LENGTH = 40;

export type DeliveryDependencies = Pick<
  AppDependencies,
  'config' | 'logger' | 'syncRepository' | 'mailer' | 'smsGateway'
>;

interface Delivery {
  /** The same for every attempt. */
  id: string;
  recipientId: string;
  /** `fallback` is SMS, or email where SMS is unavailable. */
  channel: 'sms' | 'email' | 'fallback';
  subject: string;
  text: string;
  replyTo?: string;
}

interface AddressedDelivery extends Delivery {
  recipient: User;
  organisationName: string;
}

async function sendSms(
  { smsGateway }: DeliveryDependencies,
  { recipient, organisationName, text }: AddressedDelivery,
): Promise<'sms'> {
  if (!smsGateway) throw new DeliveryError('sms_not_configured', 'SMS_GATEWAY_URL is not set');
  if (!recipient.phone) {
    throw new DeliveryError('phone_missing', `user ${recipient.id} has no phone`);
  }

  const prefix = truncate(organisationName, { length: MAX_SMS_PREFIX_LENGTH });
  const body = truncate(text, { length: MAX_SMS_LENGTH });
  await smsGateway.sendSms({ to: recipient.phone, text: `${prefix}: ${body}` });

  return 'sms';
}

async function sendEmail(
  { config, mailer }: DeliveryDependencies,
  { id, recipient, organisationName, subject, text, replyTo }: AddressedDelivery,
): Promise<'email'> {
  const content = renderEmail({
    heading: subject,
    blocks: [{ type: 'paragraph', text }],
    footer: `Sent by ${organisationName}. Open the Tiedown app to answer dispatch.`,
  });
  const messageId = buildMessageId(id, config.publicUrl);

  try {
    await mailer.sendMail({ to: recipient.email, replyTo, subject, messageId, ...content });
  } catch (cause) {
    const reason = getEmailFailureReason(cause);
    throw new DeliveryError(reason, `email to user ${recipient.id} failed`, { cause });
  }

  return 'email';
}

/**
 * Resolves to the channel that accepted `delivery`.
 *
 * @throws {DeliveryError} If none did.
 */
export async function sendDelivery(
  dependencies: DeliveryDependencies,
  delivery: Delivery,
): Promise<'sms' | 'email'> {
  const { syncRepository, smsGateway, logger } = dependencies;
  const { user: recipient, organisation } = await syncRepository.getHead(delivery.recipientId);
  if (!recipient.active) {
    throw new DeliveryError('recipient_deactivated', `user ${recipient.id} is deactivated`);
  }

  const addressed = { ...delivery, recipient, organisationName: organisation.name };
  if (delivery.channel === 'sms') return sendSms(dependencies, addressed);

  if (delivery.channel === 'fallback' && smsGateway && recipient.phone) {
    try {
      return await sendSms(dependencies, addressed);
    } catch (error) {
      logger.warn(error, 'Fallback SMS failed, so email is used');
    }
  }

  return sendEmail(dependencies, addressed);
}
