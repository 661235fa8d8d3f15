import type { Message, Thread } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberName } from '@/hooks/useMemberName';

import { InboxRow } from './shared/InboxRow';
import { useThreadTitle } from './shared/useThreadTitle';

interface ThreadRowProps {
  thread: Thread;
  isSelected: boolean;
  onPress: () => void;
}

export function ThreadRow({ thread, isSelected, onPress }: ThreadRowProps) {
  const { t } = useTranslation(['messages', 'common']);
  const { driverId, messages, unreadMessages } = thread;
  const user = useCurrentUser();
  const getMemberName = useMemberName();
  const title = useThreadTitle()(driverId);

  const lastMessage = messages.at(-1);
  if (!lastMessage) return null;

  function formatPreview({ fromUserId, body }: Message): string {
    if (fromUserId === user.id) return t('preview', { name: t('you'), body });

    return fromUserId === driverId ? body : t('preview', { name: getMemberName(fromUserId), body });
  }

  return (
    <InboxRow
      leading={
        driverId === user.id ? <IconTile icon="headset" tone="info" /> : <Avatar name={title} />
      }
      title={title}
      preview={formatPreview(lastMessage)}
      timestamp={lastMessage.sentAt}
      unreadLabel={
        unreadMessages.length > 0 ? t('unreadCount', { unreadCount: unreadMessages.length }) : null
      }
      trailing={
        <>
          {lastMessage.deliveryStatus === 'failed' && (
            <Chip tone="danger" label={t('common:deliveryStatus.failed')} />
          )}
          <Badge count={unreadMessages.length} />
        </>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
