import { useNavigation } from '@react-navigation/native';
import { isDriverUnavailable, isDryRun, isMoveOpen, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { formatMoveTitle } from '@/formatting';

import { useMoveDriver } from '../shared/useMoveDriver';

export function MoveHeading({ move }: { move: Move }) {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const driver = useMoveDriver(move);

  return (
    <>
      <View style={[styles.heading, !hasLargeText && styles.headingRow]}>
        <View style={styles.title}>
          <Text role="heading" variant={hasLargeText ? 'heading' : 'title'}>
            {formatMoveTitle(move)}
          </Text>
          <StatusChip move={move} />
        </View>
        {isMoveOpen(move) && (
          <Button
            variant="outline"
            isCompact
            icon="pencil-outline"
            label={t('common:actions.edit')}
            onPress={() => navigation.navigate('MoveForm', { moveId: move.id })}
          />
        )}
      </View>
      {driver && isDriverUnavailable(move, driver) && (
        <Banner
          isInline
          tone="danger"
          icon="account-off-outline"
          message={t('summary.driverUnavailable', { name: driver.displayName })}
        />
      )}
      {isDryRun(move) && <Banner isInline tone="warning" message={t('summary.dryRun')} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md },
  headingRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
