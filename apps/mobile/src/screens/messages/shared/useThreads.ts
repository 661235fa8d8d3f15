import { listThreads, type Thread } from '@tiedown/domain';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMembers } from '@/hooks/useMembers';
import { useMessages } from '@/hooks/useMessages';

/** Lists the threads that have messages, the most recently active first. */
export function useThreads(): Thread[] {
  const messages = useMessages();
  const user = useCurrentUser();
  const members = useMembers();

  return useMemo(() => listThreads(messages, user, members), [messages, user, members]);
}

export function useUnreadMessageCount(): number {
  return sumBy(useThreads(), (thread) => thread.unreadMessages.length);
}
