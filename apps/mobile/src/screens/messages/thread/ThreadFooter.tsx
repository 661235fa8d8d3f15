import { isActiveDriver, findReplyRecipient, type Thread } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMembers } from '@/hooks/useMembers';

import { Composer } from './Composer';

/** The composer, or the reason why nobody can be written to. */
export function ThreadFooter({ thread }: { thread: Thread }) {
  const { t } = useTranslation(['messages', 'common']);
  const members = useMembers();
  const isReply = useCurrentUser().id === thread.driverId;

  const recipient = isReply
    ? findReplyRecipient(thread, members)
    : members.find((member) => member.id === thread.driverId && isActiveDriver(member));
  if (recipient)
    return <Composer driverId={thread.driverId} recipient={recipient} isReply={isReply} />;

  const reason = isReply ? t('thread.noDispatcher') : t('common:rejection.recipient_unavailable');
  return <Banner isInline tone="neutral" message={reason} />;
}
