import type { StopPlan, StopStatus } from '@tiedown/domain';
import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressPicker, type PickedAddress } from '@/components/AddressPicker';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatStopTitle, formatWindow, joinDetails } from '@/formatting';

import { OptionalFields } from './OptionalFields';
import { RemoveButton } from './RemoveButton';
import { RowHeading } from './RowHeading';
import { StopDetailFields } from './StopDetailFields';
import { applyPickedAddress, getSiteDetails, hasAddress } from './stopPlans';

interface StopEditorProps {
  stop: StopPlan;
  index: number;
  status: StopStatus;
  errors: FieldErrors<StopPlan> | undefined;
  isUnused: boolean;
  isRemovable: boolean;
  /** A stop that was just added starts with its address search open. */
  isNew: boolean;
  canMoveTo: (index: number) => boolean;
  onMoveTo: (index: number) => void;
  onChange: (stop: StopPlan) => void;
  onRemove: () => void;
}

function StopActions({ stop, index, isRemovable, canMoveTo, onMoveTo, onRemove }: StopEditorProps) {
  const { t } = useTranslation('moveForm');
  const position = index + 1;

  return (
    <>
      <IconButton
        icon="arrow-up"
        color="textSecondary"
        label={t('stops.moveUp', { position })}
        isDisabled={!canMoveTo(index - 1)}
        onPress={() => onMoveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="textSecondary"
        label={t('stops.moveDown', { position })}
        isDisabled={!canMoveTo(index + 1)}
        onPress={() => onMoveTo(index + 1)}
      />
      {isRemovable && (
        <RemoveButton
          label={t('stops.remove', { position })}
          name={formatStopTitle(stop)}
          onRemove={onRemove}
        />
      )}
    </>
  );
}

export function StopEditor(props: StopEditorProps) {
  const { t } = useTranslation(['moveForm', 'common']);
  const { stop, index, status, errors = {}, isUnused, isNew, onChange } = props;
  const [clearedDetails, setClearedDetails] = useState<Partial<StopPlan>>({});
  const title = t('stops.title', { position: index + 1, name: t(`common:stopKind.${stop.kind}`) });

  function pickAddress(picked: PickedAddress) {
    onChange(applyPickedAddress(stop, picked));
    if (picked.address !== stop.address) setClearedDetails(getSiteDetails(stop));
  }

  function restoreDetails() {
    onChange({ ...stop, ...clearedDetails });
    setClearedDetails({});
  }

  if (status === 'departed') {
    return (
      <Card>
        <RowHeading title={title} />
        <Text variant="detail">{joinDetails([stop.name, stop.address])}</Text>
        <Banner isInline tone="neutral" icon="lock-outline" message={t('stops.departed')} />
      </Card>
    );
  }

  return (
    <Card>
      <RowHeading title={title}>
        {status === 'arrived' ? (
          <Chip icon="lock-outline" label={t('common:stopStatus.arrived')} />
        ) : (
          <StopActions {...props} />
        )}
      </RowHeading>
      <AddressPicker
        label={t(`stops.address.${stop.kind}`)}
        value={hasAddress(stop) ? stop : null}
        isInitiallyOpen={isNew && !hasAddress(stop)}
        onChange={pickAddress}
        error={errors.address?.message}
      />
      {!isEmpty(clearedDetails) && (
        <Banner
          isInline
          tone="info"
          icon="undo"
          message={t('stops.restoreDetails')}
          onPress={restoreDetails}
        />
      )}
      {isUnused && <Banner isInline tone="warning" message={t('stops.unused')} />}
      {/* A window is chosen in the time zone of the address. */}
      {hasAddress(stop) && (
        <OptionalFields
          label={t('stops.details')}
          summary={joinDetails([
            stop.name,
            formatWindow(stop),
            stop.contactName,
            stop.contactPhone,
            stop.contactEmail,
            stop.instructions,
          ])}
          hasError={Object.keys(errors).some((field) => field !== 'address')}
        >
          <StopDetailFields key={index} stop={stop} index={index} />
        </OptionalFields>
      )}
    </Card>
  );
}
