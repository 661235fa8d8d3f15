import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { SPACING } from '@/constants/theme';

const CARD_COUNT = 3;

export function MoveListSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      <Skeleton width={96} height={16} />
      {times(CARD_COUNT, (index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width="70%" height={18} />
          <Skeleton width="55%" />
          <Skeleton width="40%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg },
  card: { padding: SPACING.lg },
});
