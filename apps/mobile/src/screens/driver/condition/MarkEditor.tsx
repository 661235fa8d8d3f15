import { usePreventRemove } from '@react-navigation/native';
import {
  DAMAGE_TYPES,
  type DamageMark,
  locateZone,
  MAX_TEXT_LENGTH,
  type VehicleClass,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { formatZone } from '@/formatting';

import { DiagramPanel } from './DiagramPanel';
import { SeverityField } from './SeverityField';

interface MarkEditorProps {
  vehicleClass: VehicleClass;
  mark: DamageMark;
  onChange: (changes: Partial<DamageMark>) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MarkEditor({ vehicleClass, mark, onChange, onRemove, onClose }: MarkEditorProps) {
  const { t } = useTranslation(['capture', 'common']);

  usePreventRemove(true, onClose);

  return (
    <Screen
      header={<Header title={t('damage.edit')} subtitle={formatZone(mark.zone)} onBack={onClose} />}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon="trash-can-outline"
            label={t('common:actions.remove')}
            onPress={onRemove}
          />
          <Button label={t('common:actions.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <DiagramPanel
        vehicleClass={vehicleClass}
        marks={[mark]}
        isCompact
        hint={t('damage.moveHint')}
        onTap={(tap) => onChange(locateZone(vehicleClass, tap))}
      />
      <SegmentedControl
        label={t('damage.type')}
        options={DAMAGE_TYPES.map((value) => ({ value, label: t(`common:damageType.${value}`) }))}
        value={mark.type}
        onChange={(type) => onChange({ type })}
      />
      <SeverityField value={mark.severity} onChange={(severity) => onChange({ severity })} />
      <TextField
        label={t('damage.note')}
        value={mark.note}
        onChangeText={(note) => onChange({ note })}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
    </Screen>
  );
}
