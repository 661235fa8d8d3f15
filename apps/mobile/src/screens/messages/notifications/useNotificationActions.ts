import { useNavigation } from '@react-navigation/native';
import { canDrive } from '@tiedown/domain';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMoves } from '@/hooks/useMoves';
import { useNotices } from '@/hooks/useNotices';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

import { useMessageActions } from '../shared/useMessageActions';
import { useThreads } from '../shared/useThreads';
import type { NotificationItem } from './notificationItems';

export function useNotificationActions() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const moves = useMoves();
  const threads = useThreads();
  const { notices, markSeen } = useNotices();
  const { markMessagesRead } = useMessageActions();
  const handleSaveError = useSaveErrorHandler();

  function openNotice(noticeId: string, moveId: string): void {
    const canOpenMove =
      canDrive(user.role) &&
      moves.some(({ id, driverId }) => id === moveId && driverId === user.id);
    if (canOpenMove) navigation.navigate('MoveDetail', { moveId });

    // A row may cut the list of edits short, so that notice stays for the move to show in full.
    const isShownOnMove =
      canOpenMove && notices.some(({ id, kind }) => id === noticeId && kind === 'edited');
    if (!isShownOnMove) markSeen([noticeId]).catch(handleSaveError);
  }

  function openItem({ id, subject }: NotificationItem): void {
    switch (subject.type) {
      case 'message':
        navigation.navigate('Thread', { userId: subject.driverId, messageId: id });
        break;
      case 'attention':
        navigation.navigate('MoveReview', { moveId: subject.moveId });
        break;
      case 'notice':
        openNotice(id, subject.moveId);
        break;
    }
  }

  function markAllRead(): Promise<unknown> {
    return Promise.all([
      markSeen(notices.map((notice) => notice.id)),
      markMessagesRead(threads.flatMap((thread) => thread.unreadMessages)),
    ]).catch(handleSaveError);
  }

  return { openItem, markAllRead };
}
