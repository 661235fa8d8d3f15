import type { MessageChannel } from '@tiedown/domain';

import type { IconName } from '@/components/Icon';

export const CHANNEL_ICONS: Record<MessageChannel, IconName> = {
  push: 'bell-outline',
  sms: 'cellphone-message',
  email: 'email-outline',
  in_app: 'message-text-outline',
};
