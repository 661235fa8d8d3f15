import type { ImportPreview } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/SelectField';
import { StatRow } from '@/components/StatRow';
import { formatNumber } from '@/formatting';

import { countErrorLines } from './previewItems';
import type { ChoicesProps } from './useImportPreview';

export function PreviewSummary({
  preview,
  choices,
  updateChoices,
}: ChoicesProps & { preview: ImportPreview }) {
  const { t } = useTranslation('imports');
  const buildStat = (name: 'moves' | 'vehicles' | 'errors', count: number) => ({
    value: formatNumber(count),
    label: t(`summary.${name}`, { count }),
  });

  // Another sheet has its own columns and line numbers.
  function selectSheet(sheetIndex: number) {
    updateChoices({ sheetIndex, mapping: null, corrections: [], skippedLines: [] });
  }

  return (
    <>
      <StatRow
        stats={[
          buildStat('moves', preview.moveCount),
          buildStat('vehicles', preview.vehicleCount),
          buildStat('errors', countErrorLines(preview)),
        ]}
      />
      {preview.sheetNames.length > 1 && (
        <SelectField
          label={t('sheet')}
          options={preview.sheetNames.map((label, value) => ({ label, value }))}
          value={choices.sheetIndex ?? preview.sheetIndex}
          onChange={selectSheet}
        />
      )}
    </>
  );
}
