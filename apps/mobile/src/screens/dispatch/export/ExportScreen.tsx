import { EXPORT_KINDS, type ExportKind } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { FormDateField } from '@/components/Form';
import { Header } from '@/components/Header';
import { RadioCards } from '@/components/RadioCards';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { SIZE } from '@/constants/theme';

import { ConnectionBanner } from '../shared/ConnectionBanner';
import { PERIODS } from './periods';
import { useExportForm } from './useExportForm';

const KIND_ICONS = { expenses: 'receipt-text-outline', moves: 'truck-outline' } as const;

export function ExportScreen() {
  const { t } = useTranslation('history');
  const [kind, setKind] = useState<ExportKind>('expenses');
  const { control, countsQuery, period, selectPeriod, shareExport, isSharing } =
    useExportForm(kind);
  const count = countsQuery.data?.[kind];

  return (
    <Screen
      header={<Header title={t('export.title')} />}
      banner={
        <ConnectionBanner
          query={countsQuery}
          offlineMessage={t('export.offline')}
          errorMessage={t('export.unavailable')}
        />
      }
      footer={
        <Button
          icon="share-variant-outline"
          label={t('export.share')}
          disabledReason={count === 0 ? t('export.empty') : undefined}
          isLoading={isSharing}
          onPress={shareExport}
        />
      }
    >
      <SectionHeader title={t('export.kind')} />
      <RadioCards
        label={t('export.kind')}
        options={EXPORT_KINDS.map((value) => ({
          value,
          label: t(`export.kinds.${value}`),
          description: t(`export.descriptions.${value}`),
          icon: KIND_ICONS[value],
        }))}
        value={kind}
        onChange={setKind}
      />
      <SectionHeader title={t('export.dates')} />
      <FilterChips
        isWrapping
        label={t('export.dates')}
        options={PERIODS.map((value) => ({ value, label: t(`export.periods.${value}`) }))}
        value={period}
        onChange={selectPeriod}
      />
      <FormDateField control={control} name="from" label={t('export.from')} />
      <FormDateField control={control} name="to" label={t('export.to')} />
      {countsQuery.isLoading && <Skeleton width="100%" height={SIZE.touchTarget} />}
      {count !== undefined && (
        <Banner
          isInline
          tone={count > 0 ? 'primary' : 'neutral'}
          icon="file-delimited-outline"
          message={t(`export.counts.${kind}`, { count })}
        />
      )}
    </Screen>
  );
}
