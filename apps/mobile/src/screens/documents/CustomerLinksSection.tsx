import { listActiveStops, MAX_STOP_LINK_COUNT, type Move, type Stop } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { formatStopTitle, joinDetails } from '@/formatting';

import { CustomerLinkRow } from './CustomerLinkRow';
import { SectionFallback } from './SectionFallback';
import { useCustomerLinks } from './useCustomerLinks';

function CustomerLinksCard({ move }: { move: Move }) {
  const { t } = useTranslation(['documents', 'common']);
  const { query, creation, revocation, urlsByLinkId, shareUrl } = useCustomerLinks(move);
  const [isChoosingStop, setIsChoosingStop] = useState(false);
  const links = query.data;
  if (!links) return <SectionFallback section="links" query={query} />;

  const listStopLinks = (stop: Stop) => links.filter(({ stopId }) => stopId === stop.id);

  function createLink(stop: Stop) {
    if (listStopLinks(stop).length < MAX_STOP_LINK_COUNT) creation.mutate(stop);
    else showToast(t('links.limit', { limit: MAX_STOP_LINK_COUNT }), 'error');
  }

  return (
    <Card>
      <Text variant="detail" color="textSecondary">
        {t('links.explanation')}
      </Text>
      {move.stops.flatMap((stop) =>
        listStopLinks(stop).map((link) => (
          <CustomerLinkRow
            key={link.id}
            link={link}
            stop={stop}
            url={urlsByLinkId[link.id]}
            onShare={shareUrl}
            onRevoke={() => revocation.mutate(link.id)}
          />
        )),
      )}
      <Button
        isCompact
        variant="outline"
        icon="link-variant-plus"
        label={t('links.create')}
        isLoading={creation.isPending}
        onPress={() => setIsChoosingStop(true)}
      />
      <ActionSheet
        isOpen={isChoosingStop}
        onClose={() => setIsChoosingStop(false)}
        title={t('links.chooseStop')}
        actions={listActiveStops(move).map((stop) => ({
          icon: stop.kind === 'pickup' ? 'tray-arrow-up' : 'tray-arrow-down',
          label: formatStopTitle(stop),
          description: joinDetails([t(`common:stopKind.${stop.kind}`), stop.contactName]),
          onPress: () => createLink(stop),
        }))}
      />
    </Card>
  );
}

export function CustomerLinksSection({ move }: { move: Move }) {
  const { t } = useTranslation('documents');

  // A move has no reference until it has reached the server.
  if (move.reference === null) return null;

  return (
    <>
      <SectionHeader title={t('links.title')} />
      <CustomerLinksCard move={move} />
    </>
  );
}
