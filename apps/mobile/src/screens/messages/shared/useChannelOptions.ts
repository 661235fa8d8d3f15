import { useQuery } from '@tanstack/react-query';
import { DISPATCH_CHANNELS, type Member } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { fetchAvailableChannels } from '@/api/messageRequests';
import { useApi } from '@/hooks/useApi';

import { CHANNEL_ICONS } from './channelIcons';

/**
 * Lists the channels to `recipient`, and says why SMS is unavailable if it is. Until the server has
 * answered, SMS is offered: a message that it cannot send fails with the same reason.
 */
export function useChannelOptions(recipient: Member | undefined) {
  const { t } = useTranslation(['messages', 'common']);
  const api = useApi();
  const { data: serverChannels } = useQuery({
    queryKey: ['messageChannels'],
    queryFn: () => fetchAvailableChannels(api),
  });

  function findSmsUnavailableReason(): string | null {
    if (serverChannels && !serverChannels.includes('sms')) return t('failure.sms_not_configured');

    return recipient && !recipient.phone ? t('failure.phone_missing') : null;
  }

  const smsUnavailableReason = findSmsUnavailableReason();
  const options = DISPATCH_CHANNELS.map((channel) => {
    const unavailableReason = channel === 'sms' ? smsUnavailableReason : null;

    return {
      value: channel,
      label: t(`common:messageChannel.${channel}`),
      description: unavailableReason ?? t(`channelHint.${channel}`),
      icon: CHANNEL_ICONS[channel],
      isDisabled: unavailableReason !== null,
    };
  });

  return { options, smsUnavailableReason };
}
