import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SIZE, SPACING, useStyles } from '@/constants/theme';

const QUICK_REPLY_KEYS = ['ok', 'onMyWay', 'late', 'call'] as const;

/** Replies that a driver sends with one tap. */
export function QuickReplies({ onSend }: { onSend: (body: string) => unknown }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.replies}
    >
      {QUICK_REPLY_KEYS.map((key) => t(`quickReplies.${key}`)).map((body) => (
        <Touchable key={body} aria-label={body} onPress={() => onSend(body)} style={styles.target}>
          <View style={styles.pill}>
            <Text variant="label" color="primary">
              {body}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scroller: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
    replies: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    target: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
    pill: {
      paddingHorizontal: 14,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.primaryContainer,
    },
  });
