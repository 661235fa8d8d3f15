import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { SectionHeader } from '@/components/SectionHeader';
import { useDrivers } from '@/hooks/useDrivers';

import { SORT_ORDERS } from './boardRows';
import type { Board } from './useBoard';

interface OptionsSheetProps {
  board: Board;
  isOpen: boolean;
  onClose: () => void;
}

export function OptionsSheet({
  board: { filters, updateFilters },
  isOpen,
  onClose,
}: OptionsSheetProps) {
  const { t } = useTranslation(['board', 'common']);
  const driverOptions = useDrivers().map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('options.title')}>
      <SectionHeader title={t('options.sort')} />
      <FilterChips
        isWrapping
        label={t('options.sort')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={filters.sortOrder}
        onChange={(sortOrder) => updateFilters({ sortOrder })}
      />
      <SectionHeader title={t('options.driver')} />
      <FilterChips
        isWrapping
        label={t('options.driver')}
        options={[{ value: null, label: t('options.allDrivers') }, ...driverOptions]}
        value={filters.driverId}
        onChange={(driverId) => updateFilters({ driverId })}
      />
      <Button label={t('common:actions.done')} onPress={onClose} />
    </BottomSheet>
  );
}
