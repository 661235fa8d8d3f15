import type { RouteSource } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { LimitedFontScale } from '@/components/Text';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';

const TONES_BY_SOURCE = {
  default_network: 'primary',
  estimated: 'warning',
  great_circle: 'info',
} as const;

/** Says, in the corner of a map, that its line is not an exact road route. */
export function RouteSourceChip({ source }: { source: RouteSource }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  if (source === 'imported') return null;

  return (
    <View style={styles.corner}>
      <LimitedFontScale>
        <Chip label={t(`source.${source}`)} tone={TONES_BY_SOURCE[source]} />
      </LimitedFontScale>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    corner: {
      position: 'absolute',
      top: SPACING.sm,
      left: SPACING.sm,
      maxWidth: '80%',
      borderRadius: RADIUS.card,
      boxShadow: `0 1px 4px ${palette.shadow}`,
      pointerEvents: 'none',
    },
  });
