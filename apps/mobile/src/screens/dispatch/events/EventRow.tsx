import {
  type AddressPosition,
  type FeedEvent,
  findExactPosition,
  getFeedEventKey,
} from '@tiedown/domain';
import isEqual from 'lodash/isEqual';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { getSelectedRowStyle } from '@/components/SplitView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, SPACING, useHasLargeText, useIsTablet, useStyles } from '@/constants/theme';
import { formatMoveReference, formatTime, joinDetails } from '@/formatting';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';
import { useMemberName } from '@/hooks/useMemberName';

import { useOpenMove } from '../shared/useOpenMove';
import { describeEvent } from './describeEvent';
import { SavePositionButton } from './SavePositionButton';

const ICON_SIZE = 40;

interface EventRowProps {
  event: FeedEvent;
  savedPositions: AddressPosition[];
  /** True if the event's move is open in the tablet's pane. */
  isSelected: boolean;
}

export function EventRow({ event, savedPositions, isSelected }: EventRowProps) {
  const styles = useStyles(createStyles);
  const getMemberName = useMemberName();
  const openMove = useOpenMove();
  const hasIcon = !useHasLargeText();
  const hasFlagColumn = useIsTablet() && hasIcon;
  const { icon, tone, title, note, flags } = describeEvent(event, useDistanceUnit());
  const exactPosition = findExactPosition(event);

  const flagChips = flags.length > 0 && (
    <View style={hasFlagColumn ? styles.flagColumn : styles.flags}>
      <ChipRow>
        {flags.map((flag) => (
          <Chip key={flag.label} {...flag} />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-selected={isSelected}
        onPress={() => openMove(event.moveId)}
        style={styles.summary}
      >
        {hasIcon && <IconTile icon={icon} tone={tone} size={ICON_SIZE} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {joinDetails([
              formatTime(event.at, event.stop?.timeZone),
              getMemberName(event.authorId),
              formatMoveReference(event),
            ])}
          </Text>
          {note ? (
            <Text variant="detail" numberOfLines={3}>
              {note}
            </Text>
          ) : null}
          {!hasFlagColumn && flagChips}
        </View>
        {hasFlagColumn && flagChips}
      </Touchable>
      {exactPosition && (
        <View style={[styles.action, hasIcon && styles.indented]}>
          {/* The key resets the button when the list recycles this row. */}
          <SavePositionButton
            key={getFeedEventKey(event)}
            position={exactPosition}
            isSaved={savedPositions.some((position) => isEqual(position, exactPosition))}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { borderBottomWidth: 1, borderBottomColor: palette.border },
    selected: getSelectedRowStyle(palette),
    summary: {
      flexDirection: 'row',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    texts: { flex: 1, gap: 2 },
    flags: { paddingTop: SPACING.xs },
    flagColumn: { maxWidth: '40%' },
    action: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    indented: { marginLeft: ICON_SIZE + SPACING.md },
  });
