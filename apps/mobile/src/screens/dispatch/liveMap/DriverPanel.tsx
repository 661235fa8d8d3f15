import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { SkeletonList } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { SIZE, SPACING } from '@/constants/theme';

import { DriverActions } from './DriverActions';
import { DriverCard } from './DriverCard';
import { DriverDetail } from './DriverDetail';
import { DriverRow } from './DriverRow';
import type { LiveDriver } from './liveDrivers';
import { NoDrivers } from './NoDrivers';

interface DriverPanelProps {
  drivers: LiveDriver[];
  selectedDriver: LiveDriver | undefined;
  isLoading: boolean;
  /** A sheet needs its own scroll views, which share their gesture with it. */
  isInSheet: boolean;
  onSelectDriver: (driverId: string | null) => void;
}

/** The list of drivers, or the details of the selected one. */
export function DriverPanel({
  drivers,
  selectedDriver,
  isLoading,
  isInSheet,
  onSelectDriver,
}: DriverPanelProps) {
  const PanelList = isInSheet ? BottomSheetFlatList<LiveDriver> : FlatList<LiveDriver>;

  if (selectedDriver) {
    const detail = <DriverDetail driver={selectedDriver} onClose={() => onSelectDriver(null)} />;

    // A sheet has the actions as its footer.
    return isInSheet ? (
      <BottomSheetScrollView contentContainerStyle={styles.aboveSheetFooter}>
        {detail}
      </BottomSheetScrollView>
    ) : (
      <>
        <ScrollView>{detail}</ScrollView>
        <DriverActions driverId={selectedDriver.id} />
      </>
    );
  }

  return (
    <PanelList
      data={isLoading ? [] : drivers}
      renderItem={({ item }: { item: LiveDriver }) =>
        isInSheet ? (
          <Touchable onPress={() => onSelectDriver(item.id)}>
            <DriverRow driver={item} />
          </Touchable>
        ) : (
          <DriverCard driver={item} onPress={() => onSelectDriver(item.id)} />
        )
      }
      ListEmptyComponent={
        isLoading ? <SkeletonList rowCount={3} /> : <NoDrivers isCompact={isInSheet} />
      }
      // Each mounted row computes its ETAs again when positions arrive.
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({
  aboveSheetFooter: { paddingBottom: SIZE.touchTarget + SPACING.lg },
});
