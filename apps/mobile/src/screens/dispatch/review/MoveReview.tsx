import { useNavigation } from '@react-navigation/native';
import { isDriverUnavailable, type Move } from '@tiedown/domain';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useHasColumns } from '@/components/Columns';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { formatMoveReference } from '@/formatting';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { CancelMoveSheet } from '../shared/CancelMoveSheet';
import { useMoveDriver } from '../shared/useMoveDriver';
import { AssignDriverSheet } from './AssignDriverSheet';
import { MoveActionSheet } from './MoveActionSheet';
import { ReviewSections } from './ReviewSections';

interface MoveReviewProps {
  move: Move;
  /** Present when the review is a pane beside the Board. */
  onClosePane?: () => void;
}

/** Everything on a move, with what awaits the dispatcher's decision first. */
export function MoveReview({ move, onClosePane }: MoveReviewProps) {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  const hasColumns = useHasColumns() && !onClosePane;
  const { syncNow } = useSyncStatus();
  const driver = useMoveDriver(move);
  const [openSheet, setOpenSheet] = useState<'actions' | 'assign' | 'cancel' | null>(null);

  function expandPane() {
    onClosePane?.();
    navigation.navigate('MoveReview', { moveId: move.id });
  }

  // One sheet opens the next, so a late dismissal must close only its own.
  const buildSheetProps = (sheet: typeof openSheet) => ({
    isOpen: openSheet === sheet,
    onClose: () => setOpenSheet((current) => (current === sheet ? null : current)),
  });

  const header = (
    <Header
      title={formatMoveReference(move)}
      subtitle={move.customerName}
      actions={compact([
        onClosePane && {
          icon: 'arrow-expand-horizontal',
          label: t('actions.expand'),
          onPress: expandPane,
        },
        {
          icon: 'dots-horizontal',
          label: t('common:actions.moreOptions'),
          onPress: () => setOpenSheet('actions'),
        },
      ])}
    />
  );

  return (
    <Screen
      header={header}
      banner={!onClosePane && <SyncBanner />}
      footer={
        (move.status === 'draft' || isDriverUnavailable(move, driver)) && (
          <Button
            icon="account-plus-outline"
            label={t(driver ? 'actions.reassign' : 'actions.assign')}
            onPress={() => setOpenSheet('assign')}
          />
        )
      }
      isScrollable={!hasColumns}
      isPadded={false}
      isFullWidth={hasColumns}
      onRefresh={syncNow}
    >
      <ReviewSections move={move} hasColumns={hasColumns} />
      <MoveActionSheet
        {...buildSheetProps('actions')}
        move={move}
        onAssign={() => setOpenSheet('assign')}
        onCancelMove={() => setOpenSheet('cancel')}
      />
      <AssignDriverSheet {...buildSheetProps('assign')} move={move} />
      <CancelMoveSheet {...buildSheetProps('cancel')} moveId={move.id} />
    </Screen>
  );
}
