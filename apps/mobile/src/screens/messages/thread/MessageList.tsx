import type { Message, Thread } from '@tiedown/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatRelativeDate } from '@/formatting';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { MessageBubble } from './MessageBubble';
import { useOutboxMessages } from './useOutboxMessages';

/** A new message scrolls into view unless the user has scrolled back further than this. */
const AUTOSCROLL_THRESHOLD = 120;

interface MessageRow {
  message: Message;
  isFirstOfDay: boolean;
}

function listRowsNewestFirst(messages: Message[]): MessageRow[] {
  return messages
    .map((message, index) => {
      const previous = messages[index - 1];

      return { message, isFirstOfDay: !previous || !isSameDay(previous.sentAt, message.sentAt) };
    })
    .reverse();
}

/**
 * An inverted list keeps the latest message above the composer when the keyboard opens. It is a
 * FlatList because FlashList has no `inverted`.
 */
export function MessageList({ thread: { driverId, messages } }: { thread: Thread }) {
  const user = useCurrentUser();
  const { unsentIds, retryMessage } = useOutboxMessages();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const rows = useMemo(() => listRowsNewestFirst(messages), [messages]);
  const lastOwnMessageId = messages.findLast(({ fromUserId }) => fromUserId === user.id)?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastOwnMessageId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item: { message, isFirstOfDay } }) => (
        <View style={styles.row}>
          {isFirstOfDay && (
            <Text
              role="heading"
              variant="caption"
              weight="semibold"
              color="textSecondary"
              align="center"
              style={styles.day}
            >
              {formatRelativeDate(message.sentAt)}
            </Text>
          )}
          <MessageBubble
            message={message}
            driverId={driverId}
            isUnsent={unsentIds.has(message.id)}
            onRetry={() => retryMessage(message)}
          />
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
      }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  day: { marginTop: SPACING.sm, marginBottom: SPACING.md },
});
