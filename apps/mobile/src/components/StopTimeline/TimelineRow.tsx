import { listDueVehicles, type Move, type Stop } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZE, SPACING } from '@/constants/theme';
import {
  findDistinguishingName,
  formatDayTime,
  formatStopTitle,
  formatTownAndRegion,
  formatWindow,
  joinDetails,
} from '@/formatting';

import { StopMarker } from './StopMarker';

interface TimelineRowProps {
  move: Move;
  stop: Stop;
  position: number;
  titleKind: 'town' | 'name';
  isNext: boolean;
  isLast: boolean;
  eta?: string | null;
  onPress?: () => void;
}

function StopProgress({ stop, eta }: Pick<TimelineRowProps, 'stop' | 'eta'>) {
  const { t } = useTranslation();

  if (stop.departedAt) {
    return (
      <Text variant="detail" color="textSecondary">
        {formatDayTime(stop.departedAt, stop.timeZone)}
      </Text>
    );
  }
  if (stop.status === 'arrived') {
    return (
      <Text variant="label" color="success">
        {t('stopStatus.arrived')}
      </Text>
    );
  }

  return eta ? (
    <Text variant="label" color="primary">
      {t('format.eta', { time: formatDayTime(eta, stop.timeZone) })}
    </Text>
  ) : null;
}

export function TimelineRow({
  move,
  stop,
  position,
  titleKind,
  isNext,
  isLast,
  eta,
  onPress,
}: TimelineRowProps) {
  const { t } = useTranslation();
  const isDeparted = stop.status === 'departed';
  const town = formatTownAndRegion(stop.address);
  const title =
    titleKind === 'town' ? (findDistinguishingName(move, stop) ?? town) : formatStopTitle(stop);
  const windowText = titleKind === 'name' && !isDeparted ? formatWindow(stop) : null;
  const vehicleCount = listDueVehicles(move, stop.id).length;
  const outcome = vehicleCount > 0 ? 'done' : 'none';
  const work = t(`stopWork.${isDeparted ? outcome : 'due'}.${stop.kind}`, { vehicleCount });

  const content = (
    <>
      <StopMarker position={position} isDeparted={isDeparted} isNext={isNext} isLast={isLast} />
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <StopProgress stop={stop} eta={eta} />
        </View>
        <Text variant="detail" color="textSecondary">
          {joinDetails([work, title !== town && town])}
        </Text>
        {windowText !== null && (
          <Text variant="detail" color="textSecondary">
            {windowText}
          </Text>
        )}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, styles.touchTarget]}>
      {content}
      <Icon name="chevron-right" size={22} color="textSecondary" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  touchTarget: { minHeight: SIZE.touchTarget },
  texts: { flex: 1, marginLeft: SPACING.md },
  spaced: { paddingBottom: SPACING.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
