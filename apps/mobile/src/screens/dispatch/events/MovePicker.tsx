import { FlashList } from '@shopify/flash-list';
import type { Move } from '@tiedown/domain';
import orderBy from 'lodash/orderBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { createTextMatcher, formatMoveReference, formatMoveTitle, joinDetails } from '@/formatting';
import { useMoves } from '@/hooks/useMoves';

interface MovePickerProps {
  onSelect: (moveId: string) => void;
  onClose: () => void;
}

/** Lists the moves that have events, the last changed first. */
function listMoveOptions(moves: Move[]) {
  const movesWithEvents = moves.filter(
    (move) => move.stopEvents.length + move.exceptions.length > 0,
  );

  return orderBy(movesWithEvents, 'updatedAt', 'desc').map((move) => ({
    move,
    title: formatMoveTitle(move),
    subtitle: joinDetails([formatMoveReference(move), move.customerName]),
  }));
}

export function MovePicker({ onSelect, onClose }: MovePickerProps) {
  const { t } = useTranslation('tracking');
  const moves = useMoves();
  const [searchText, setSearchText] = useState('');

  const options = useMemo(() => listMoveOptions(moves), [moves]);
  const matchesSearch = createTextMatcher(searchText);
  const matches = options.filter(({ title, subtitle }) => matchesSearch(`${title} ${subtitle}`));

  return (
    <Screen
      header={<Header title={t('feed.moveFilter')} backIcon="close" onBack={onClose} />}
      isScrollable={false}
    >
      <View style={styles.search}>
        <SearchField
          placeholder={t('feed.moveSearch')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ move }) => move.id}
        renderItem={({ item: { move, title, subtitle } }) => (
          <Touchable onPress={() => onSelect(move.id)} style={styles.row}>
            <View style={styles.titleLine}>
              <Text variant="bodyStrong" style={styles.title}>
                {title}
              </Text>
              <StatusChip move={move} />
            </View>
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          </Touchable>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('feed.noMoves.title')}
            message={t('feed.noMoves.message')}
          />
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
