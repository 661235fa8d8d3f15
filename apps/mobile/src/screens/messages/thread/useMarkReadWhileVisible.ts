import type { Message } from '@tiedown/domain';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { useMessageActions } from '../shared/useMessageActions';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);

  return () => subscription.remove();
}

/** A thread stays mounted behind another tab, the lock or another app, where nobody reads it. */
export function useMarkReadWhileVisible(unreadMessages: Message[]): void {
  const { reportError } = useServices();
  const { markMessagesRead } = useMessageActions();
  const isScreenVisible = useIsScreenVisible();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isVisible = isScreenVisible && appState === 'active';

  // If the server rejects the item, the message is unread again and must not be resubmitted forever.
  const submittedIdsRef = useRef(new Set<string>());

  useEffect(() => {
    if (!isVisible) return;

    const messages = unreadMessages.filter(({ id }) => !submittedIdsRef.current.has(id));
    for (const { id } of messages) submittedIdsRef.current.add(id);

    markMessagesRead(messages).catch(reportError);
  }, [isVisible, unreadMessages, markMessagesRead, reportError]);
}
