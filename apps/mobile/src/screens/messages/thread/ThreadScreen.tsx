import { canDispatch, canDrive } from '@tiedown/domain';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMembers } from '@/hooks/useMembers';
import type { ScreenProps } from '@/navigation/routes';

import { useThreads } from '../shared/useThreads';
import { ThreadView } from './ThreadView';

/** Shows the thread of `messageId`, or the one with `userId` while the phone lacks that message. */
export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { userId, messageId } = route.params;
  const user = useCurrentUser();
  const thread = useThreads().find(({ messages }) => messages.some(({ id }) => id === messageId));
  const isDriverId = useMembers().some(({ id, role }) => id === userId && canDrive(role));

  const driverId = thread?.driverId ?? (canDispatch(user.role) && isDriverId ? userId : user.id);

  return <ThreadView key={driverId} driverId={driverId} />;
}
