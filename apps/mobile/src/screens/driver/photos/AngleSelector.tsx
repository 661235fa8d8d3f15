import type { PhotoAngle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SIZE, SPACING, useHasLargeText, useStyles } from '@/constants/theme';

import { hasAngle, type PhotoList } from './photoList';

interface AngleSelectorProps {
  list: PhotoList;
  value: PhotoAngle | null;
  /** Receives null when the selected angle is tapped, for a photo of anything else. */
  onChange: (angle: PhotoAngle | null) => void;
}

/** Shows which angles are taken, and lets the driver skip to any of them. */
export function AngleSelector({ list, value, onChange }: AngleSelectorProps) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();

  return (
    <View role="radiogroup" style={styles.row}>
      {list.angles.map((angle) => {
        const isSelected = angle === value;
        const isTaken = hasAngle(list.photos, angle);
        const color = isSelected ? 'primary' : 'textSecondary';

        return (
          <Touchable
            key={angle}
            role="radio"
            aria-label={t(`common:photoAngle.${angle}`)}
            aria-checked={isSelected}
            accessibilityHint={isTaken ? t('camera.taken') : undefined}
            onPress={() => onChange(isSelected ? null : angle)}
            style={[
              styles.angle,
              hasLargeText && styles.wideAngle,
              isSelected && styles.selectedAngle,
            ]}
          >
            <Icon
              name={isTaken ? 'check-circle' : 'circle-outline'}
              size={18}
              color={isTaken ? 'success' : color}
            />
            <Text variant="caption" weight={isSelected ? 'semibold' : 'regular'} color={color}>
              {t(`common:photoAngle.${angle}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.md },
    angle: {
      flexGrow: 1,
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.button,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: RADIUS.card,
    },
    wideAngle: { minWidth: '33%' },
    selectedAngle: { backgroundColor: palette.primaryContainer },
  });
