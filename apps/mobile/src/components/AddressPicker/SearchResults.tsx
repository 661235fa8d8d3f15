import type { GeoSearchResult } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonList } from '@/components/Skeleton';
import { useMoves } from '@/hooks/useMoves';

import { AddressList } from './AddressList';
import { listRecentAddresses } from './listRecentAddresses';
import { useAddressSearch } from './useAddressSearch';

interface SearchResultsProps {
  text: string;
  onSelect: (result: GeoSearchResult) => void;
}

export function SearchResults({ text, onSelect }: SearchResultsProps) {
  const { t } = useTranslation(['map', 'common']);
  const { results, isUnreachable, retrySearch } = useAddressSearch(text);
  const moves = useMoves();

  const localResults = isUnreachable ? listRecentAddresses(moves, text) : [];
  if (localResults.length > 0) {
    return (
      <>
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('search.localOnly')}
          onPress={retrySearch}
        />
        <AddressList results={localResults} onSelect={onSelect} />
      </>
    );
  }

  if (isUnreachable) {
    return (
      <EmptyState
        illustration="offline"
        title={t('search.unreachableTitle')}
        message={t('search.unreachableMessage')}
        action={{ label: t('common:actions.retry'), onPress: retrySearch }}
      />
    );
  }

  if (!results) return <SkeletonList rowCount={4} />;

  if (results.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }

  return <AddressList results={results} onSelect={onSelect} />;
}
