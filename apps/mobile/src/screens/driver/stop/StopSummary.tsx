import { canUndoCheckIn, findStopEvent } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckInFlag } from '@/components/CheckInFlag';
import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText, useIsNarrow } from '@/constants/theme';
import { formatDayTime, formatStopTitle, formatWindow } from '@/formatting';
import { useDialPhone } from '@/hooks/useDialPhone';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

import type { MoveStop } from '../shared/useDriverMove';
import { useStopEvents } from './useStopEvents';

/** Shows the window before the check-in, and afterwards the times and flags of the visit. */
function VisitChips({ move, stop }: MoveStop) {
  const { t } = useTranslation('driver');
  const checkIn = findStopEvent(move, stop.id, 'check_in');
  const windowText = formatWindow(stop);

  if (!checkIn) return windowText ? <Chip icon="clock-outline" label={windowText} /> : null;

  return (
    <ChipRow>
      <Chip
        tone="success"
        icon="map-marker-check"
        label={t('stop.checkedIn', { time: formatDayTime(checkIn.at, stop.timeZone) })}
      />
      <CheckInFlag checkIn={checkIn} />
      {stop.departedAt !== null && (
        <Chip
          icon="truck-fast-outline"
          label={t('stop.departed', { time: formatDayTime(stop.departedAt, stop.timeZone) })}
        />
      )}
    </ChipRow>
  );
}

export function StopSummary({ move, stop }: MoveStop) {
  const { t } = useTranslation('driver');
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const dialPhone = useDialPhone();
  const { undoCheckIn } = useStopEvents({ move, stop });
  const handleSaveError = useSaveErrorHandler();
  const { contactName, contactPhone, instructions } = stop;
  const title = formatStopTitle(stop);

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="detail" color="textSecondary" selectable>
            {stop.address}
          </Text>
          {contactName ? (
            <Text variant="detail" color="textSecondary">
              {t('stop.contact', { name: contactName })}
            </Text>
          ) : null}
        </View>
        {contactPhone ? (
          <IconButton
            icon="phone-outline"
            color="primary"
            label={t('move.call', { name: contactName ?? title })}
            onPress={() => dialPhone(contactPhone)}
          />
        ) : null}
      </View>
      {instructions ? (
        <Banner isInline tone="neutral" icon="key-outline" message={instructions} />
      ) : null}
      <View style={styles.visitRow}>
        <View style={hasLargeText ? styles.fullWidthChips : styles.chips}>
          <VisitChips move={move} stop={stop} />
        </View>
        {canUndoCheckIn(move, stop.id) && (
          <Button
            variant="text"
            isCompact
            icon="undo-variant"
            label={t(isNarrow ? 'stop.undo' : 'stop.undoCheckIn')}
            accessibilityLabel={t('stop.undoCheckIn')}
            onPress={() => undoCheckIn().catch(handleSaveError)}
            style={styles.undoButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row' },
  texts: { flex: 1 },
  visitRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  chips: { flexGrow: 1, flexBasis: 160 },
  fullWidthChips: { width: '100%' },
  // The touch target extends into the gaps around the row, which leaves more room for the vehicles.
  undoButton: { marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
