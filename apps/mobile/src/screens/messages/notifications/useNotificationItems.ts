import { canDispatch, isIncomingMessage } from '@tiedown/domain';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberName } from '@/hooks/useMemberName';
import { useNotices } from '@/hooks/useNotices';
import { useBoardRows } from '@/screens/dispatch/board/useBoard';

import { useThreads } from '../shared/useThreads';
import {
  buildMessageNotification,
  buildNoticeNotification,
  listAttentionNotifications,
  type NotificationItem,
} from './notificationItems';

/** Lists the user's notices, incoming messages and the moves that need attention, newest first. */
export function useNotificationItems(): NotificationItem[] {
  const user = useCurrentUser();
  const threads = useThreads();
  const boardRows = useBoardRows();
  const getMemberName = useMemberName();
  const { notices } = useNotices();

  return useMemo(() => {
    const messageItems = threads.flatMap(({ driverId, messages }) =>
      messages
        .filter((message) => isIncomingMessage(message, driverId, user.id))
        .map((message) =>
          buildMessageNotification(message, driverId, getMemberName(message.fromUserId)),
        ),
    );
    const attentionItems = canDispatch(user.role) ? listAttentionNotifications(boardRows) : [];

    return orderBy(
      [...notices.map(buildNoticeNotification), ...attentionItems, ...messageItems],
      'timestamp',
      'desc',
    );
  }, [user, threads, boardRows, getMemberName, notices]);
}
