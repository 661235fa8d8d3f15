import type { GeoResultSource, GeoSearchResult } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { joinDetails } from '@/formatting';

const SOURCE_ICONS: Record<GeoResultSource, IconName> = {
  coordinates: 'crosshairs-gps',
  earlier_stop: 'history',
  address: 'map-marker-outline',
  business: 'storefront-outline',
  street: 'road-variant',
  postal_code: 'map-marker-radius-outline',
  town: 'city-variant-outline',
};

interface AddressListProps {
  results: GeoSearchResult[];
  onSelect: (result: GeoSearchResult) => void;
}

export function AddressList({ results, onSelect }: AddressListProps) {
  const { t } = useTranslation('map');

  return results.map((result) => (
    <View key={[result.source, result.name, result.address, result.lat].join()} style={styles.row}>
      <ListRow
        isPadded={false}
        icon={SOURCE_ICONS[result.source]}
        tone={result.source === 'earlier_stop' ? 'primary' : 'neutral'}
        hasIconTile
        title={result.name ?? result.address}
        subtitle={joinDetails([
          result.source === 'earlier_stop' && t('search.earlierStop'),
          result.name && result.address,
          result.matchedArea && t('search.approximate', { area: result.matchedArea }),
        ])}
        onPress={() => onSelect(result)}
      />
      <Divider />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
});
