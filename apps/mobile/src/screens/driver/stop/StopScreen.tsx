import { findNextStop, isMoveOpen, listActiveStops } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { Screen } from '@/components/Screen';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';

import { ContinueButton } from '../shared/ContinueButton';
import { type MoveStop, useDriverStop } from '../shared/useDriverMove';
import { CheckInFooter } from './CheckInFooter';
import { DepartureFooter } from './DepartureFooter';
import { DepartureSummary } from './DepartureSummary';
import { StopBanners } from './StopBanners';
import { StopSections } from './StopSections';
import { SyncProblemBanner } from './SyncProblemBanner';

function renderFooter({ move, stop }: MoveStop, onDepart: () => void) {
  const nextStop = findNextStop(move);
  if (!isMoveOpen(move) || !nextStop) return null;

  if (stop.status === 'arrived')
    return <DepartureFooter move={move} stop={stop} onDepart={onDepart} />;

  return stop.status === 'pending' && stop.removedAt === null ? (
    <CheckInFooter move={move} stop={stop} />
  ) : (
    <ContinueButton move={move} stop={nextStop} />
  );
}

export function StopScreen({ route, navigation }: ScreenProps<'Stop'>) {
  const { t } = useTranslation(['driver', 'common']);
  const moveStop = useDriverStop(route.params);
  const { syncNow } = useRuntime().sync;
  const [departedStopId, setDepartedStopId] = useState<string | null>(null);
  if (!moveStop) return <MissingMoveScreen />;

  const { move, stop } = moveStop;
  if (stop.id === departedStopId && stop.status === 'departed')
    return <DepartureSummary move={move} stop={stop} />;

  const stops = listActiveStops(move);
  const position = stops.indexOf(stop) + 1;

  const header = (
    <Header
      title={t(`common:stopKind.${stop.kind}`)}
      subtitle={
        position > 0 ? t('common:stopPosition', { position, total: stops.length }) : undefined
      }
      actions={[
        {
          icon: 'alert-outline',
          label: t('move.reportException'),
          onPress: () => navigation.navigate('Exception', route.params),
        },
      ]}
    />
  );

  return (
    <Screen
      key={stop.id}
      header={header}
      banner={<SyncProblemBanner />}
      footer={renderFooter(moveStop, () => setDepartedStopId(stop.id))}
      isFullWidth
      onRefresh={syncNow}
    >
      <StopBanners move={move} stop={stop} />
      <StopSections move={move} stop={stop} />
    </Screen>
  );
}
