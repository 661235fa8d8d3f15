import { type Exception, findStop, findVehicle, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { PhotoGrid } from '@/components/PhotoGrid';
import { Text } from '@/components/Text';
import {
  formatDayTime,
  formatExceptionTitle,
  formatStopTitle,
  formatVehicleLabel,
  joinDetails,
} from '@/formatting';

import { useDecision } from '../shared/useDecision';
import { buildResolution } from './buildResolution';
import { FollowUpLink } from './FollowUpLink';
import { NoteForm } from './NoteForm';
import { useNoteForm } from './useNoteForm';

function Resolution({ exception }: { exception: Exception }) {
  const { t } = useTranslation(['review', 'common']);
  const saveDecision = useDecision();
  const noteForm = useNoteForm(exception.id, { isRequired: false });

  function resolveException(resolutionNote: string | null) {
    return saveDecision(buildResolution(exception, resolutionNote), t('exceptions.done'));
  }

  if (exception.status === 'resolved') {
    const message = joinDetails([t('common:exceptionStatus.resolved'), exception.resolutionNote]);
    return <Banner isInline tone="success" message={message} />;
  }

  return noteForm.isOpen ? (
    <NoteForm
      state={noteForm}
      label={t('exceptions.note')}
      confirmLabel={t('exceptions.confirm')}
      onConfirm={resolveException}
    />
  ) : (
    <Button
      variant="outline"
      isCompact
      icon="check"
      label={t('exceptions.resolve')}
      onPress={noteForm.openForm}
    />
  );
}

export function ExceptionCard({ move, exception }: { move: Move; exception: Exception }) {
  const { description } = exception;
  const stop = findStop(move, exception.stopId);
  const vehicle = findVehicle(move, exception.vehicleId);
  const tone = exception.status === 'open' ? 'danger' : 'neutral';
  const stopAndTime = joinDetails([
    stop && formatStopTitle(stop),
    formatDayTime(exception.createdAt, stop?.timeZone),
  ]);

  return (
    <Card tone={tone}>
      <CardHeading
        icon="alert-outline"
        tone={tone}
        title={formatExceptionTitle(exception)}
        detail={vehicle ? `${formatVehicleLabel(vehicle)}\n${stopAndTime}` : stopAndTime}
      />
      {description ? <Text>{description}</Text> : null}
      <PhotoGrid move={move} recordId={exception.id} />
      {vehicle?.removalReason === 'unavailable' && <FollowUpLink move={move} vehicle={vehicle} />}
      {!exception.isConflict && <Resolution exception={exception} />}
    </Card>
  );
}
