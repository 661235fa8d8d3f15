import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { formatMoveReference, joinDetails } from '@/formatting';

import { describeStatus, formatLastSeen, getMarkerTone, type LiveDriver } from './liveDrivers';

const AVATAR_TONES = { active: 'primary', warning: 'warning', stale: 'neutral' } as const;

/** A driver's name, last-seen time and status. The avatar has the colour of their marker. */
export function DriverRow({ driver, trailing }: { driver: LiveDriver; trailing?: ReactNode }) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      {!hasLargeText && <Avatar name={driver.name} tone={AVATAR_TONES[getMarkerTone(driver)]} />}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.name}>
            {driver.name}
          </Text>
          <Chip {...describeStatus(driver)} />
        </View>
        <Text variant="detail" color="textSecondary">
          {joinDetails([formatMoveReference(driver.move), formatLastSeen(driver)])}
        </Text>
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignSelf: 'flex-start', margin: -SPACING.md },
});
