import { FEED_EVENT_TYPES, type FeedFilter } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/FilterChips';
import { IconButton } from '@/components/IconButton';
import { LimitedFontScale, Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatMoveLabel } from '@/formatting';
import { useMove } from '@/hooks/useMove';

interface FeedFiltersProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function FeedFilters({ filter, onChange }: FeedFiltersProps) {
  const { t } = useTranslation('tracking');
  const move = useMove(filter.moveId ?? null);
  const typeOptions = [undefined, ...FEED_EVENT_TYPES].map((type) => ({
    value: type,
    label: t(`feed.types.${type ?? 'all'}`),
  }));

  return (
    <LimitedFontScale>
      <View style={styles.types}>
        <FilterChips
          label={t('feed.typeFilter')}
          options={typeOptions}
          value={filter.type}
          onChange={(type) => onChange({ ...filter, type })}
        />
      </View>
      {move && (
        <View style={styles.move}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.moveLabel}>
            {formatMoveLabel(move)}
          </Text>
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('feed.allMoves')}
            onPress={() => onChange({ ...filter, moveId: undefined })}
          />
        </View>
      )}
    </LimitedFontScale>
  );
}

const styles = StyleSheet.create({
  types: { paddingVertical: SPACING.xs },
  move: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  moveLabel: { flex: 1 },
});
