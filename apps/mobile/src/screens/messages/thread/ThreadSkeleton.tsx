import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SPACING } from '@/constants/theme';

import { BUBBLE_RADIUS } from './MessageBubble';

const BUBBLES = [
  { alignItems: 'flex-start', width: '70%', height: 64 },
  { alignItems: 'flex-end', width: '50%', height: 44 },
  { alignItems: 'flex-start', width: '55%', height: 44 },
  { alignItems: 'flex-end', width: '70%', height: 64 },
] as const;

/** The loading state of a thread. */
export function ThreadSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.thread}>
      {BUBBLES.map(({ alignItems, width, height }, index) => (
        <View key={index} style={{ alignItems }}>
          <Skeleton width={width} height={height} radius={BUBBLE_RADIUS} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xl, padding: SPACING.lg },
});
