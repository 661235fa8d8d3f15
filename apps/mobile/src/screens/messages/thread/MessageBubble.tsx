import { isIncomingMessage, type Message } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import { type Palette, SPACING, useHasLargeText, useStyles } from '@/constants/theme';
import { formatTime, joinDetails } from '@/formatting';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberName } from '@/hooks/useMemberName';

import { describeDelivery, describeFailure } from './describeDelivery';

export const BUBBLE_RADIUS = 18;

interface MessageBubbleProps {
  message: Message;
  /** The driver whose thread this is. */
  driverId: string;
  /** True while the message is in this phone's outbox. */
  isUnsent: boolean;
  onRetry: PressHandler;
}

export function MessageBubble({ message, driverId, isUnsent, onRetry }: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const user = useCurrentUser();
  const getMemberName = useMemberName();
  const hasLargeText = useHasLargeText();

  const { fromUserId, channel, body, sentAt, deliveryStatus } = message;
  const isOutgoing = !isIncomingMessage(message, driverId, user.id);
  const isFailed = isOutgoing && deliveryStatus === 'failed';
  const hasGradient = isOutgoing && !isFailed;
  const delivery = isOutgoing ? describeDelivery(message, isUnsent) : null;
  const detailColor = isFailed ? 'danger' : 'textSecondary';

  return (
    <View style={[styles.message, isOutgoing && styles.outgoingMessage]}>
      <View
        style={[
          styles.bubble,
          isOutgoing ? styles.outgoingBubble : styles.incomingBubble,
          isFailed && styles.failedBubble,
          hasLargeText && styles.wideBubble,
        ]}
      >
        {hasGradient && <Gradient radius={0} />}
        <Text selectable color={hasGradient ? 'onGradient' : 'textPrimary'}>
          {body}
        </Text>
      </View>
      <View style={styles.details}>
        <Text
          variant="caption"
          color={detailColor}
          align={isOutgoing ? 'right' : 'left'}
          style={styles.shrink}
        >
          {joinDetails([
            fromUserId !== user.id && fromUserId !== driverId && getMemberName(fromUserId),
            formatTime(sentAt),
            channel !== 'in_app' && t(`messageChannel.${channel}`),
            delivery?.label,
          ])}
        </Text>
        {delivery && !hasLargeText && <Icon name={delivery.icon} size={14} color={detailColor} />}
      </View>
      {isFailed && (
        <>
          <Text variant="detail" color="danger" align="right" style={styles.reason}>
            {describeFailure(message)}
          </Text>
          <Button
            variant="outline"
            isCompact
            icon="refresh"
            label={t('actions.retry')}
            onPress={onRetry}
          />
        </>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    message: { alignItems: 'flex-start', gap: SPACING.xs },
    outgoingMessage: { alignItems: 'flex-end' },
    bubble: {
      maxWidth: '86%',
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: BUBBLE_RADIUS,
      overflow: 'hidden',
    },
    wideBubble: { maxWidth: '100%' },
    incomingBubble: {
      borderBottomLeftRadius: SPACING.xs,
      backgroundColor: palette.neutralContainer,
    },
    outgoingBubble: { borderBottomRightRadius: SPACING.xs },
    failedBubble: { backgroundColor: palette.dangerContainer },
    details: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.xs,
    },
    shrink: { flexShrink: 1 },
    reason: { paddingHorizontal: SPACING.xs },
  });
