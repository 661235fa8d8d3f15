import type { GeoSearchResult } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useMoves } from '@/hooks/useMoves';

import { AddressList } from './AddressList';
import { listRecentAddresses } from './listRecentAddresses';

/** What the search shows before anything is typed. */
export function RecentAddresses({ onSelect }: { onSelect: (result: GeoSearchResult) => void }) {
  const { t } = useTranslation('map');
  const results = listRecentAddresses(useMoves(), '');
  if (results.length > 0) return <AddressList results={results} onSelect={onSelect} />;

  return (
    <EmptyState
      illustration="map"
      title={t('search.promptTitle')}
      message={t('search.promptMessage')}
    />
  );
}
