import type { PushMessage } from '@tiedown/domain';

import type { LocalNotification } from '@/device/notifications/types';
import { joinDetails } from '@/formatting';
import { i18n } from '@/locales';

export function buildNotification(message: PushMessage): LocalNotification {
  if (message.kind === 'message') {
    return { title: message.senderName, body: message.preview, data: message };
  }

  const subject = joinDetails([message.reference, message.customerName]);

  return {
    title: i18n.t(`push.${message.kind}`, { ns: 'shell' }),
    body: message.isHandover ? i18n.t('push.handover', { ns: 'shell', subject }) : subject,
    data: message,
  };
}
