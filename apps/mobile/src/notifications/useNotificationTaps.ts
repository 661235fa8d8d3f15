import { useNavigation } from '@react-navigation/native';
import { type PushMessage, pushMessageSchema } from '@tiedown/domain';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Opens the move or the thread of each notification that the user taps. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();

  const openSubject = useEffectEvent((message: PushMessage) => {
    switch (message.kind) {
      case 'message':
        navigation.navigate('Thread', { userId: message.fromUserId, messageId: message.messageId });
        break;
      case 'move_withdrawn':
        // The phone no longer holds the move, only the notice about it.
        navigation.navigate('Notifications');
        break;
      default:
        navigation.navigate('MoveDetail', { moveId: message.moveId });
    }
  });

  useEffect(
    () =>
      notifications.onTap((data) => {
        const { data: message } = pushMessageSchema.safeParse(data);
        if (message) openSubject(message);
      }),
    [notifications],
  );
}
