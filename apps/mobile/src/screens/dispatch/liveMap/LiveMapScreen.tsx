import type BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { Header } from '@/components/Header';
import type { MapViewHandle } from '@/components/MapView';
import { Screen } from '@/components/Screen';
import { type Palette, useIsTablet, useStyles } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { usePositionsQuery } from '@/hooks/usePositionsQuery';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { ConnectionBanner } from '../shared/ConnectionBanner';
import { DriverActions } from './DriverActions';
import { DriverPanel } from './DriverPanel';
import { DriverSheet } from './DriverSheet';
import { FleetMap } from './FleetMap';
import { listMarkers } from './liveDrivers';
import { useLiveDrivers } from './useLiveDrivers';

const SIDE_PANEL_WIDTH = 380;

/** Room for three drivers, or for one driver's move and buttons. */
const COLLAPSED_SHEET_HEIGHT = 248;
const COLLAPSED_SHEET_FRACTION = 0.34;

export function LiveMapScreen() {
  const { t } = useTranslation('tracking');
  const styles = useStyles(createStyles);
  const isTablet = useIsTablet();
  const windowHeight = useWindowDimensions().height;
  const { hasPulled, isOnline, syncNow } = useSyncStatus();
  const { isPending, isError, refetch } = usePositionsQuery();
  const drivers = useLiveDrivers();
  const [selectedDriverId, setSelectedDriverId] = useState<string | null>(null);
  const mapRef = useRef<MapViewHandle>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const selectedDriver = drivers.find((driver) => driver.id === selectedDriverId);
  const isFocused = useIsFocused();

  function selectDriver(driverId: string | null) {
    setSelectedDriverId(driverId);
    sheetRef.current?.collapse();
  }

  function showAllDrivers() {
    selectDriver(null);
    mapRef.current?.fitTo(listMarkers(drivers));
  }

  useAndroidBack(() => selectDriver(null), isFocused && selectedDriver !== undefined);

  if (!hasPulled && isError) {
    return (
      <Screen header={<Header title={t('map.title')} />}>
        <ErrorState
          variant={isOnline ? 'unavailable' : 'offline'}
          onRetry={() => Promise.all([syncNow(), refetch()])}
        />
      </Screen>
    );
  }

  const selection = { drivers, selectedDriver, onSelectDriver: selectDriver };
  const isLoading = !hasPulled || (isOnline && isPending);
  const panel = <DriverPanel {...selection} isLoading={isLoading} isInSheet={!isTablet} />;
  const proportionalHeight = Math.round(windowHeight * COLLAPSED_SHEET_FRACTION);
  const sheetHeight = selectedDriver
    ? Math.max(COLLAPSED_SHEET_HEIGHT, proportionalHeight)
    : Math.min(COLLAPSED_SHEET_HEIGHT, proportionalHeight);

  return (
    <Screen
      header={
        <Header
          title={t('map.title')}
          subtitle={
            drivers.length > 0 ? t('map.driverCount', { count: drivers.length }) : undefined
          }
          actions={[{ icon: 'crosshairs-gps', label: t('map.showAll'), onPress: showAllDrivers }]}
        />
      }
      banner={
        <ConnectionBanner
          query={{ isError, refetch }}
          offlineMessage={t('map.offline')}
          errorMessage={t('map.unavailable')}
        />
      }
      isScrollable={false}
      isFullWidth
    >
      <View style={styles.panes}>
        {isTablet && <View style={styles.sidePanel}>{panel}</View>}
        <FleetMap {...selection} ref={mapRef} bottomPadding={isTablet ? 0 : sheetHeight} />
      </View>
      {!isTablet && (
        <DriverSheet
          ref={sheetRef}
          collapsedHeight={sheetHeight}
          footer={selectedDriver && <DriverActions driverId={selectedDriver.id} />}
        >
          {panel}
        </DriverSheet>
      )}
    </Screen>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    sidePanel: { width: SIDE_PANEL_WIDTH, borderRightWidth: 1, borderRightColor: palette.border },
  });
