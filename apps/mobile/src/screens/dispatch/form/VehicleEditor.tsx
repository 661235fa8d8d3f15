import {
  DEFAULT_ID_KINDS,
  ID_KINDS,
  STOP_KINDS,
  VEHICLE_CLASSES,
  type VehiclePlan,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormNumberField, FormTextField, FormToggle } from '@/components/Form';
import { IconButton } from '@/components/IconButton';
import { SelectField } from '@/components/SelectField';
import { VEHICLE_ICONS } from '@/components/VehicleCard';

import { FieldPair } from './FieldPair';
import { IdentifierField } from './IdentifierField';
import { useMoveFormContext } from './moveFormValues';
import { RemoveButton } from './RemoveButton';
import { RowHeading } from './RowHeading';
import { type StopChoices, VehicleStopField } from './VehicleStopField';

interface VehicleEditorProps extends StopChoices {
  vehicle: VehiclePlan;
  index: number;
  onChange: (changes: Partial<VehiclePlan>) => void;
  onCollapse: () => void;
  onRemove: () => void;
}

export function VehicleEditor({
  vehicle,
  index,
  onChange,
  onCollapse,
  onRemove,
  ...stopChoices
}: VehicleEditorProps) {
  const { t } = useTranslation(['moveForm', 'common']);
  const { control } = useMoveFormContext();
  const position = index + 1;
  const bindField = (field: Exclude<keyof VehiclePlan, 'id'>) => ({
    control,
    name: `vehicles.${index}.${field}` as const,
    label: t(`fields.${field}`),
  });

  return (
    <Card tone="primary">
      <RowHeading title={t('vehicles.title', { position })}>
        <RemoveButton
          label={t('vehicles.remove', { position })}
          name={vehicle.identifier}
          onRemove={onRemove}
        />
        <IconButton
          icon="chevron-up"
          label={t('vehicles.collapse', { position })}
          onPress={onCollapse}
        />
      </RowHeading>
      <IdentifierField vehicle={vehicle} index={index} />
      {STOP_KINDS.map((kind) => (
        <VehicleStopField key={kind} {...stopChoices} index={index} kind={kind} />
      ))}
      <FieldPair>
        <SelectField
          label={t('fields.class')}
          options={VEHICLE_CLASSES.map((value) => ({
            value,
            label: t(`common:vehicleClass.${value}`),
            icon: VEHICLE_ICONS[value],
          }))}
          value={vehicle.class}
          onChange={(value) => onChange({ class: value, idKind: DEFAULT_ID_KINDS[value] })}
        />
        <SelectField
          label={t('fields.idKind')}
          options={ID_KINDS.map((value) => ({ value, label: t(`common:idKind.${value}`) }))}
          value={vehicle.idKind}
          onChange={(idKind) => onChange({ idKind })}
        />
      </FieldPair>
      <FieldPair>
        <FormNumberField {...bindField('year')} keyboardType="number-pad" maxLength={4} />
        <FormTextField {...bindField('make')} autoCapitalize="words" />
      </FieldPair>
      <FieldPair>
        <FormTextField {...bindField('model')} autoCapitalize="words" autoCorrect={false} />
        <FormTextField {...bindField('colour')} />
      </FieldPair>
      <FormTextField
        {...bindField('stockNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormToggle {...bindField('isInoperable')} description={t('vehicles.inoperableHint')} />
    </Card>
  );
}
