import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { IDENTIFIER_INPUT_PROPS } from '@/constants/inputProps';

import type { VinList } from './useVinList';
import { VinCamera } from './VinCamera';
import { VinListEntries } from './VinListEntries';

const METHODS = ['paste', 'scan'] as const;

interface VinListEditorProps {
  vinList: VinList;
  /** How many more vehicles the move can hold. */
  capacity: number;
  onAdd: () => void;
  onClose: () => void;
  /** Fields that apply to every vehicle of the list. */
  children: ReactNode;
}

export function VinListEditor({ vinList, capacity, onAdd, onClose, children }: VinListEditorProps) {
  const { t } = useTranslation('vinList');
  const [method, setMethod] = useState<(typeof METHODS)[number]>('paste');
  const count = vinList.vehicles.length;

  function findDisabledReason() {
    if (count === 0) return t('none');

    return count > capacity ? t('tooMany', { capacity }) : undefined;
  }

  return (
    <Screen
      header={<Header title={t('title')} backIcon="close" onBack={onClose} />}
      footer={
        <Button
          label={count > 0 ? t('add', { count }) : t('title')}
          disabledReason={findDisabledReason()}
          onPress={onAdd}
        />
      }
    >
      <SegmentedControl
        label={t('method')}
        options={METHODS.map((value) => ({ value, label: t(value) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'scan' ? (
        <VinCamera onScan={vinList.addScannedVin} />
      ) : (
        <TextField
          label={t('label')}
          hint={t('hint')}
          value={vinList.text}
          onChangeText={vinList.changeText}
          autoFocus={count === 0}
          multiline
          numberOfLines={5}
          {...IDENTIFIER_INPUT_PROPS}
        />
      )}
      {children}
      <VinListEntries vinList={vinList} />
    </Screen>
  );
}
