import {
  IDENTIFIER_SUFFIX_LENGTH,
  listDueVehicles,
  listVehiclesBySuffix,
  MAX_NAME_LENGTH,
  matchScan,
} from '@tiedown/domain';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';
import { VehicleCard } from '@/components/VehicleCard';
import { IDENTIFIER_INPUT_PROPS } from '@/constants/inputProps';
import { useServices } from '@/context/ServicesContext';

import type { MoveStop } from '../shared/useDriverMove';
import { MethodSwitch, type MethodSwitchProps } from './MethodSwitch';

interface ManualPaneProps extends MoveStop, MethodSwitchProps {
  /** `identifier` is that of the confirmed vehicle, or else `typedText` itself. */
  onSubmit: (identifier: string, typedText: string) => void;
}

/** Names the kind of identifier where all of the stop's vehicles have a hull or a tail number. */
function useFieldLabel({ move, stop }: MoveStop): string {
  const { t } = useTranslation(['driver', 'common']);
  const [idKind, ...otherIdKinds] = uniq(
    listDueVehicles(move, stop.id).map((vehicle) => vehicle.idKind),
  );

  return (idKind === 'hull' || idKind === 'tail') && otherIdKinds.length === 0
    ? t(`common:idKind.${idKind}`)
    : t('scan.manual.label');
}

export function ManualPane({ move, stop, onSubmit, ...switchProps }: ManualPaneProps) {
  const { t } = useTranslation('driver');
  const { links } = useServices();
  const label = useFieldLabel({ move, stop });
  const [typedText, setTypedText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const candidates = listVehiclesBySuffix(move, stop.id, typedText);
  // A whole tail number can be shorter than a suffix.
  const isWholeIdentifier = matchScan(move, stop.id, typedText).status !== 'not_on_move';
  const isTooShort = !isWholeIdentifier && typedText.trim().length < IDENTIFIER_SUFFIX_LENGTH;

  function submitText() {
    setHasSubmitted(true);

    const needsConfirmation = !isWholeIdentifier && candidates.length > 0;
    if (!isTooShort && !needsConfirmation) onSubmit(typedText, typedText);
  }

  return (
    <>
      {switchProps.isCameraDenied && (
        <Banner
          isInline
          tone="warning"
          icon="camera-off-outline"
          message={t('scan.cameraDenied')}
          onPress={links.openSettings}
        />
      )}
      <TextField
        label={label}
        hint={t('scan.manual.hint')}
        error={hasSubmitted && isTooShort ? t('scan.manual.tooShort') : null}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={submitText}
        autoFocus
        {...IDENTIFIER_INPUT_PROPS}
        keyboardAppearance="dark"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="search"
      />
      {candidates.length > 0 ? (
        <SectionHeader title={t('scan.manual.matches')} />
      ) : (
        <Button label={t('scan.manual.submit')} onPress={submitText} />
      )}
      {candidates.map((vehicle) => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          onPress={() => onSubmit(vehicle.identifier, typedText)}
        />
      ))}
      <MethodSwitch current="manual" {...switchProps} />
    </>
  );
}
