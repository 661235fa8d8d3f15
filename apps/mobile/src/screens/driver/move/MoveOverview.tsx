import { findNextStop, isMoveOpen, type Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { MoveStats } from '@/components/MoveStats';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { formatMoveReference } from '@/formatting';

import { DriverRouteMap } from '../shared/DriverRouteMap';
import { ShareDocumentsButton } from '../shared/ShareDocumentsButton';
import { MoveFooter } from './MoveFooter';
import { MoveMenu } from './MoveMenu';
import { MovePanes } from './MovePanes';
import { MoveTabs } from './MoveTabs';

function renderFooter(move: Move) {
  if (move.status === 'completed')
    return <ShareDocumentsButton moveId={move.id} variant="primary" />;

  const nextStop = isMoveOpen(move) ? findNextStop(move) : undefined;

  return nextStop && <MoveFooter move={move} stop={nextStop} />;
}

/** Both Move detail and the Active move tab. */
export function MoveOverview({ move }: { move: Move }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const header = (
    <Header
      title={formatMoveReference(move)}
      subtitle={move.customerName}
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('actions.moreOptions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
    />
  );

  return (
    <Screen
      header={header}
      banner={<SyncBanner />}
      footer={renderFooter(move)}
      isScrollable={false}
      isFullWidth
    >
      <MovePanes renderMap={(height) => <DriverRouteMap move={move} height={height} />}>
        <MoveStats move={move} />
        <MoveTabs move={move} />
      </MovePanes>
      <MoveMenu move={move} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}
