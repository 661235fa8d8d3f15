import { IMPORT_FIELDS, type ImportField, type ImportPreview } from '@tiedown/domain';
import compact from 'lodash/compact';
import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';

import { Accordion } from '@/components/Accordion';
import { IconTile } from '@/components/IconTile';
import { SelectField } from '@/components/SelectField';
import { useHasLargeText } from '@/constants/theme';
import { joinDetails } from '@/formatting';

import { hasIdentifierColumn } from './previewItems';
import type { ChoicesProps } from './useImportPreview';

const MAX_NAME_LIST_LENGTH = 60;

/** Shows what each column was taken for, and lets the dispatcher change it. */
export function ColumnsSection({
  preview,
  choices,
  updateChoices,
}: ChoicesProps & { preview: ImportPreview }) {
  const { t } = useTranslation('imports');
  const hasLargeText = useHasLargeText();
  const mapping = choices.mapping ?? preview.columns.map(({ field }) => field);
  const columns = preview.columns
    .map(({ name, sample }, index) => ({
      index,
      sample,
      label: name || t('columns.unnamed', { position: index + 1 }),
    }))
    .filter(({ sample }) => sample !== '');
  const unusedLabels = columns.filter(({ index }) => !mapping[index]).map(({ label }) => label);

  const options = [
    { value: null, label: t('columns.ignore') },
    ...IMPORT_FIELDS.map((value) => ({ value, label: t(`fields.${value}`) })),
  ];
  const summary = joinDetails([
    t('columns.summary', {
      usedCount: columns.length - unusedLabels.length,
      total: columns.length,
    }),
    unusedLabels.length > 0 &&
      t('columns.unused', {
        names: truncate(unusedLabels.join(', '), { length: MAX_NAME_LIST_LENGTH }),
      }),
  ]);

  function assignField(columnIndex: number, field: ImportField | null) {
    const nextMapping = mapping.map((current) => (current === field ? null : current));
    nextMapping[columnIndex] = field;
    updateChoices({ mapping: nextMapping });
  }

  return (
    <Accordion
      title={t('columns.title')}
      subtitle={summary}
      leading={!hasLargeText && <IconTile icon="table-column" />}
      isInitiallyExpanded={
        !hasIdentifierColumn(preview) || (compact(mapping).length === 1 && columns.length > 1)
      }
    >
      {columns.map(({ index, label, sample }) => (
        <SelectField
          key={index}
          label={label}
          hint={t('columns.sample', { sample })}
          options={options}
          value={mapping[index] ?? null}
          onChange={(field) => assignField(index, field)}
        />
      ))}
    </Accordion>
  );
}
