import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type Palette, RADIUS, SPACING, useHasLargeText, useStyles } from '@/constants/theme';
import { describeNotice } from '@/formatting';
import { useNotices } from '@/hooks/useNotices';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import type { Notice } from '@/sync/notices';

const PLAN_CHANGE_KINDS: Notice['kind'][] = ['edited', 'withdrawn', 'cancelled'];

function NoticeCard({ notice, onAcknowledge }: { notice: Notice; onAcknowledge: () => unknown }) {
  const { t } = useTranslation('driver');
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const { title, lines } = describeNotice(notice);

  return (
    <View style={styles.card}>
      {!hasLargeText && <Icon name="bell-ring-outline" size={22} color="info" />}
      <View style={styles.texts}>
        <Text role="heading" variant="bodyStrong" color="info">
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} variant="detail">
            {line}
          </Text>
        ))}
        {notice.kind !== 'edited' && (
          <Text variant="detail" color="textSecondary">
            {t('notices.recordsKept')}
          </Text>
        )}
        <Button
          variant="text"
          isCompact
          label={t('notices.acknowledge')}
          onPress={onAcknowledge}
          style={styles.button}
        />
      </View>
    </View>
  );
}

/** Shows what dispatch changed, on one move or on all, until the driver acknowledges it. */
export function MoveNotices({ moveId }: { moveId?: string }) {
  const { notices, markSeen } = useNotices(moveId);
  const handleSaveError = useSaveErrorHandler();

  return notices
    .filter((notice) => !notice.isSeen && PLAN_CHANGE_KINDS.includes(notice.kind))
    .map((notice) => (
      <NoticeCard
        key={notice.id}
        notice={notice}
        onAcknowledge={() => markSeen([notice.id]).catch(handleSaveError)}
      />
    ));
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingTop: SPACING.md,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: palette.infoContainer,
    },
    texts: { flex: 1, gap: 2 },
    button: { alignSelf: 'flex-end' },
  });
