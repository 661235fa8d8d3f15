import { useNavigation } from '@react-navigation/native';
import { listActiveStops, type Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { StopTimeline } from '@/components/StopTimeline';

import { useNextStopEta } from '../shared/useNextStopEta';

/** The button is as tall as one stop, so hiding fewer gains nothing. */
const MIN_HIDDEN_STOP_COUNT = 2;

/** The timeline from the last departed stop on, with a button that shows the earlier ones. */
export function RemainingStops({ move }: { move: Move }) {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const eta = useNextStopEta(move);
  const [isExpanded, setIsExpanded] = useState(false);

  const stops = listActiveStops(move);
  const earlierStopCount = stops.findIndex(({ status }) => status !== 'departed') - 1;
  const isCollapsed = !isExpanded && earlierStopCount >= MIN_HIDDEN_STOP_COUNT;

  return (
    <>
      {isCollapsed && (
        <Button
          variant="text"
          isCompact
          icon="chevron-up"
          label={t('move.showEarlierStops', { stopCount: earlierStopCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <StopTimeline
        move={move}
        eta={eta}
        maxStopCount={isCollapsed ? stops.length - earlierStopCount : undefined}
        onStopPress={(stop) => navigation.navigate('Stop', { moveId: move.id, stopId: stop.id })}
      />
    </>
  );
}
