import { findNextStop, isMoveOpen, listActiveStops } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Header } from '@/components/Header';
import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { UnsavedConditionBanners } from '../condition/UnsavedConditionBanners';
import { ExceptionDraftBanners } from '../drafts/ExceptionDraftBanners';
import { ContinueButton } from '../shared/ContinueButton';
import { MoveNotices } from '../shared/MoveNotices';
import { type MoveStop, useDriverStop } from '../shared/useDriverMove';
import { CheckInFooter } from './CheckInFooter';
import { DepartureFooter } from './DepartureFooter';
import { DepartureSummary } from './DepartureSummary';
import { StopSignatures } from './StopSignatures';
import { StopSummary } from './StopSummary';
import { StopVehicles } from './StopVehicles';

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
      footer={renderFooter(moveStop, () => setDepartedStopId(stop.id))}
    >
      <MoveNotices moveId={move.id} />
      {stop.removedAt !== null && <Banner isInline tone="warning" message={t('stop.removed')} />}
      {move.status === 'cancelled' && (
        <Banner isInline tone="danger" message={t('stop.moveCancelled')} />
      )}
      <StopSummary move={move} stop={stop} />
      <UnsavedConditionBanners move={move} stopId={stop.id} />
      <ExceptionDraftBanners moveId={move.id} />
      <StopVehicles move={move} stop={stop} />
      {stop.status !== 'pending' && <StopSignatures move={move} stop={stop} />}
    </Screen>
  );
}
