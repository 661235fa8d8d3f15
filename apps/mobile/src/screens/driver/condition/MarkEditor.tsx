import { usePreventRemove } from '@react-navigation/native';
import { type DamageMark, locateZone, MAX_TEXT_LENGTH, type VehicleClass } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column, Columns } from '@/components/Columns';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { formatZone } from '@/formatting';

import { ActionRow } from '../shared/ActionRow';
import { DamageTypeField } from './DamageTypeField';
import { DiagramPanel } from './DiagramPanel';
import { SeverityField } from './SeverityField';

interface MarkEditorProps {
  vehicleClass: VehicleClass;
  marks: DamageMark[];
  /** The element of `marks` to edit. */
  mark: DamageMark;
  onChange: (changes: Partial<DamageMark>) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MarkEditor({
  vehicleClass,
  marks,
  mark,
  onChange,
  onRemove,
  onClose,
}: MarkEditorProps) {
  const { t } = useTranslation(['capture', 'common']);

  usePreventRemove(true, onClose);

  return (
    <Screen
      isFullWidth
      header={<Header title={t('damage.edit')} subtitle={formatZone(mark.zone)} onBack={onClose} />}
      footer={
        <ActionRow mainButton={<Button label={t('common:actions.done')} onPress={onClose} />}>
          <Button
            variant="outline"
            icon="trash-can-outline"
            label={t('common:actions.remove')}
            onPress={onRemove}
          />
        </ActionRow>
      }
    >
      <Columns>
        <Column>
          <DiagramPanel
            vehicleClass={vehicleClass}
            marks={marks}
            newMarks={[mark]}
            hint={t('damage.moveHint')}
            onTap={(tap) => onChange(locateZone(vehicleClass, tap))}
          />
        </Column>
        <Column>
          <DamageTypeField value={mark.type} onChange={(type) => onChange({ type })} />
          <SeverityField value={mark.severity} onChange={(severity) => onChange({ severity })} />
          <TextField
            label={t('damage.note')}
            value={mark.note}
            onChangeText={(note) => onChange({ note })}
            maxLength={MAX_TEXT_LENGTH}
            multiline
          />
        </Column>
      </Columns>
    </Screen>
  );
}
