import { canDispatch } from '@tiedown/domain';

import { useCurrentUser } from '@/hooks/useCurrentUser';

import { ThreadView } from './thread/ThreadView';
import { ThreadListView } from './ThreadListView';

/** The Messages tab: a driver's one thread, or every driver's for a dispatcher. */
export function MessagesScreen() {
  const user = useCurrentUser();

  return canDispatch(user.role) ? <ThreadListView /> : <ThreadView driverId={user.id} />;
}
