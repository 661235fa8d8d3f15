import {
  type Coordinates,
  formatCoordinates,
  type GeoSearchResult,
  parseCoordinates,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SIZE, SPACING } from '@/constants/theme';

import { RecentAddresses } from './RecentAddresses';
import { SearchResults } from './SearchResults';

interface AddressSearchProps {
  text: string;
  onChangeText: (text: string) => void;
  onSelect: (result: GeoSearchResult) => void;
  /** Opens the pin editor. `position` is null unless `text` holds coordinates. */
  onEditPin: (position: Coordinates | null) => void;
  onClose: () => void;
}

export function AddressSearch({
  text,
  onChangeText,
  onSelect,
  onEditPin,
  onClose,
}: AddressSearchProps) {
  const { t } = useTranslation('map');
  const query = text.trim();
  const position = parseCoordinates(query);

  return (
    <Screen
      isPadded={false}
      header={<Header title={t('search.title')} backIcon="close" onBack={onClose} />}
      banner={
        <View style={styles.field}>
          <SearchField
            autoFocus
            autoCapitalize="words"
            placeholder={t('search.placeholder')}
            value={text}
            onChangeText={onChangeText}
          />
        </View>
      }
      footer={
        <Button
          isCompact
          variant="outline"
          icon="map-marker-plus-outline"
          label={t('search.setPosition')}
          onPress={() => onEditPin(position)}
        />
      }
    >
      {query === '' && <RecentAddresses onSelect={onSelect} />}
      {query !== '' && !position && <SearchResults text={query} onSelect={onSelect} />}
      {position && (
        <ListRow
          hasChevron
          icon="crosshairs-gps"
          tone="primary"
          hasIconTile
          title={t('search.useCoordinates')}
          subtitle={formatCoordinates(position)}
          onPress={() => onEditPin(position)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    width: '100%',
    maxWidth: SIZE.readableWidth,
    alignSelf: 'center',
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
