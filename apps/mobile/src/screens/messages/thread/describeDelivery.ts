import { DELIVERY_FAILURE_REASONS, type Message, REJECTION_CODES } from '@tiedown/domain';

import type { IconName } from '@/components/Icon';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, ['messages', 'common']);

/** @param isUnsent True while the message is in the outbox, whatever its replayed status says. */
export function describeDelivery(
  { deliveryStatus, fallbackChannel, readAt }: Message,
  isUnsent: boolean,
): { icon: IconName; label: string } {
  if (isUnsent) return { icon: 'cloud-upload-outline', label: t('delivery.waiting') };

  const label = t(`common:deliveryStatus.${deliveryStatus}`);
  if (deliveryStatus === 'failed') return { icon: 'alert-circle-outline', label };
  if (readAt) return { icon: 'check-all', label: t('delivery.read') };
  if (deliveryStatus === 'queued') return { icon: 'clock-outline', label };

  return {
    icon: 'check',
    label: fallbackChannel ? t(`delivery.sentBy.${fallbackChannel}`) : label,
  };
}

/** `failureReason` is the server's delivery failure, or its rejection of the outbox item. */
export function describeFailure({ failureReason }: Message): string {
  const rejectionCode = REJECTION_CODES.find((code) => code === failureReason);
  if (rejectionCode) return t(`common:rejection.${rejectionCode}`);

  return t(
    `failure.${DELIVERY_FAILURE_REASONS.find((code) => code === failureReason) ?? 'unknown'}`,
  );
}
