import type { Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { RouteMap } from '@/components/RouteMap';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { SPACING } from '@/constants/theme';
import { formatMoveReference } from '@/formatting';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { CustomerLinksSection } from '@/screens/documents/CustomerLinksSection';
import { DocumentsSection } from '@/screens/documents/DocumentsSection';
import { MoveStats } from '@/components/MoveStats';

import { CancelMoveSheet } from '../shared/CancelMoveSheet';
import { AssignDriverSheet } from './AssignDriverSheet';
import { ConflictCards } from './ConflictCards';
import { ExceptionsSection } from './ExceptionsSection';
import { ExpensesSection } from './ExpensesSection';
import { FailedEditBanner } from './FailedEditBanner';
import { MoveActionSheet } from './MoveActionSheet';
import { MoveSummary } from './MoveSummary';
import { StopsSection } from './StopsSection';
import { UndeliveredVehicles } from './UndeliveredVehicles';
import { VehiclesSection } from './VehiclesSection';

const MAP_HEIGHT = 180;

interface MoveReviewProps {
  move: Move;
  /** Present when the review is a pane beside the Board. */
  onClosePane?: () => void;
}

/** Everything on a move, with what awaits the dispatcher's decision first. */
export function MoveReview({ move, onClosePane }: MoveReviewProps) {
  const { t } = useTranslation(['review', 'common']);
  const { syncNow } = useSyncStatus();
  const [openSheet, setOpenSheet] = useState<'actions' | 'assign' | 'cancel' | null>(null);

  // One sheet opens the next, so a late dismissal must close only its own.
  const buildSheetProps = (sheet: typeof openSheet) => ({
    isOpen: openSheet === sheet,
    onClose: () => setOpenSheet((current) => (current === sheet ? null : current)),
  });

  const header = (
    <Header
      title={formatMoveReference(move)}
      subtitle={move.customerName}
      backIcon={onClosePane ? 'close' : 'chevron-left'}
      onBack={onClosePane}
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('common:actions.moreOptions'),
          onPress: () => setOpenSheet('actions'),
        },
      ]}
    />
  );

  return (
    <Screen
      header={header}
      banner={!onClosePane && <SyncBanner />}
      footer={
        move.status === 'draft' && (
          <Button
            icon="account-plus-outline"
            label={t('actions.assign')}
            onPress={() => setOpenSheet('assign')}
          />
        )
      }
      isPadded={false}
      onRefresh={syncNow}
    >
      <RouteMap move={move} height={MAP_HEIGHT} />
      <MoveStats move={move} />
      <View style={styles.sections}>
        <FailedEditBanner moveId={move.id} />
        <MoveSummary move={move} />
        <ConflictCards move={move} />
        <UndeliveredVehicles move={move} />
        <ExceptionsSection move={move} />
        <ExpensesSection move={move} />
        <StopsSection move={move} />
        <DocumentsSection move={move} />
        <CustomerLinksSection move={move} />
        <VehiclesSection move={move} />
      </View>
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

const styles = StyleSheet.create({
  sections: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
