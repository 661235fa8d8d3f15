import type { GeoSearchResult } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonList } from '@/components/Skeleton';
import { LimitedFontScale } from '@/components/Text';
import { SPACING } from '@/constants/theme';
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
  const { results, isUnreachable, isOffline, retrySearch } = useAddressSearch(text);
  const moves = useMoves();

  const localResults = isUnreachable ? listRecentAddresses(moves, text) : [];
  if (localResults.length > 0) {
    return (
      <>
        <View style={styles.banner}>
          <LimitedFontScale>
            <Banner
              isInline
              tone="warning"
              icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
              message={t(isOffline ? 'search.offlineLocalOnly' : 'search.errorLocalOnly')}
              onPress={retrySearch}
            />
          </LimitedFontScale>
        </View>
        <AddressList results={localResults} onSelect={onSelect} />
      </>
    );
  }

  if (isUnreachable) {
    return (
      <EmptyState
        illustration={isOffline ? 'offline' : 'error'}
        title={t('search.unreachableTitle')}
        message={t(isOffline ? 'search.offlineMessage' : 'search.errorMessage')}
        action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: retrySearch }}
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

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
