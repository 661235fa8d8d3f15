import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { SkeletonList } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

import { DriverCard } from './DriverCard';
import { DriverDetail } from './DriverDetail';
import { DriverRow } from './DriverRow';
import type { LiveDriver } from './liveDrivers';

interface DriverPanelProps {
  drivers: LiveDriver[];
  selectedDriver: LiveDriver | undefined;
  isLoading: boolean;
  /** A sheet needs its own scroll views, which share their gesture with it. */
  isInSheet: boolean;
  onSelectDriver: (driverId: string | null) => void;
}

/** Shorter than `EmptyState`, so that it fits the collapsed sheet. */
function NoDrivers() {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();

  return (
    <View style={styles.empty}>
      <IconTile icon="truck-outline" tone="primary" size={56} />
      <Text role="heading" variant="heading" align="center">
        {t('map.empty.title')}
      </Text>
      <Text variant="detail" color="textSecondary" align="center">
        {t('map.empty.message')}
      </Text>
      <Button
        isCompact
        variant="text"
        label={t('openBoard')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Board' })}
      />
    </View>
  );
}

/** The list of drivers, or the details of the selected one. */
export function DriverPanel({
  drivers,
  selectedDriver,
  isLoading,
  isInSheet,
  onSelectDriver,
}: DriverPanelProps) {
  const PanelScrollView = isInSheet ? BottomSheetScrollView : ScrollView;
  const PanelList = isInSheet ? BottomSheetFlatList<LiveDriver> : FlatList<LiveDriver>;

  if (selectedDriver) {
    return (
      <PanelScrollView>
        <DriverDetail driver={selectedDriver} onClose={() => onSelectDriver(null)} />
      </PanelScrollView>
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
      ListEmptyComponent={isLoading ? <SkeletonList rowCount={3} /> : <NoDrivers />}
      // Each mounted row computes its ETAs again when positions arrive.
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
