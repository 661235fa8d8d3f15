import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormSelectField, FormTextField } from '@/components/Form';
import { SectionHeader } from '@/components/SectionHeader';

import { useDriverOptions } from '../shared/useDriverOptions';
import { useMoveFormContext } from './moveFormValues';

export function AssignmentFields({ move }: { move: Move | undefined }) {
  const { t } = useTranslation('moveForm');
  const { control } = useMoveFormContext();
  const driverOptions = useDriverOptions(move);

  return (
    <>
      <SectionHeader title={t('sections.assignment')} />
      <FormSelectField
        control={control}
        name="driverId"
        label={t('fields.driverId')}
        options={driverOptions}
      />
      <FormDateField
        control={control}
        name="plannedDate"
        label={t('fields.plannedDate')}
        isClearable
      />
      <FormTextField control={control} name="notes" label={t('fields.notes')} multiline />
    </>
  );
}
