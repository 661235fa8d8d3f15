import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { formatMoveTitle } from '@/formatting';

import { describeProgress } from '../board/describeProgress';
import { DriverRow } from './DriverRow';
import { findDriverEta, type LiveDriver } from './liveDrivers';

/** A driver with their move and its progress, for the tablet's side panel. */
export function DriverCard({ driver, onPress }: { driver: LiveDriver; onPress: () => void }) {
  const { move } = driver;

  return (
    <Card isPadded={false} onPress={onPress} style={styles.card}>
      <DriverRow driver={driver} />
      <Divider />
      <ListRow
        hasChevron
        title={formatMoveTitle(move)}
        subtitle={describeProgress({ move, eta: findDriverEta(driver) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
});
