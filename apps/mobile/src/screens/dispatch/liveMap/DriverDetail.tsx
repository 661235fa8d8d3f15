import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { StopTimeline } from '@/components/StopTimeline';
import { SPACING } from '@/constants/theme';
import { formatMoveTitle } from '@/formatting';

import { describeProgress } from '../board/describeProgress';
import { DriverRow } from './DriverRow';
import { findDriverEta, type LiveDriver } from './liveDrivers';

export function DriverDetail({ driver, onClose }: { driver: LiveDriver; onClose: () => void }) {
  const { t } = useTranslation(['tracking', 'common']);
  const { move, restriction } = driver;
  const navigation = useNavigation();
  const eta = findDriverEta(driver);

  return (
    <>
      <DriverRow
        driver={driver}
        trailing={<IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />}
      />
      <View style={styles.content}>
        <Card isPadded={false}>
          <ListRow
            hasChevron
            title={formatMoveTitle(move)}
            subtitle={describeProgress({ move, eta })}
            onPress={() => navigation.navigate('MoveReview', { moveId: move.id })}
          />
        </Card>
        {restriction && (
          <Banner isInline tone="warning" message={t(`map.modeReason.${restriction}`)} />
        )}
        <StopTimeline move={move} titleKind="name" eta={eta ?? undefined} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
