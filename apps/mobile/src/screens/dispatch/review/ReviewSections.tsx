import { findDryRunStop, type Move } from '@tiedown/domain';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { CustomerLinksSection } from '@/screens/documents/CustomerLinksSection';
import { DocumentsSection } from '@/screens/documents/DocumentsSection';
import { FailedEmailBanner } from '@/screens/documents/FailedEmailBanner';

import { ConflictCards } from './ConflictCards';
import { EmptyMoveCard } from './EmptyMoveCard';
import { ExceptionsSection } from './ExceptionsSection';
import { ExpensesSection } from './ExpensesSection';
import { FailedEditBanner } from './FailedEditBanner';
import { MoveHeading } from './MoveHeading';
import { MoveSummary } from './MoveSummary';
import { ReviewRoute } from './ReviewRoute';
import { ScrollingColumn } from './ScrollingColumn';
import { StopsSection } from './StopsSection';
import { UndeliveredVehicles } from './UndeliveredVehicles';
import { VehiclesSection } from './VehiclesSection';

/** What awaits a decision and the summary, then the stops and vehicles: beside them if `hasColumns`. */
export function ReviewSections({ move, hasColumns }: { move: Move; hasColumns: boolean }) {
  const dryRunStop = findDryRunStop(move);

  const overview = (
    <>
      <FailedEditBanner moveId={move.id} />
      <MoveHeading move={move} />
      <FailedEmailBanner moveId={move.id} />
      <ConflictCards move={move} />
      {dryRunStop && <EmptyMoveCard stop={dryRunStop} />}
      <UndeliveredVehicles move={move} />
      <ExceptionsSection move={move} />
      <MoveSummary move={move} />
      <ExpensesSection move={move} />
    </>
  );
  const sharing = (
    <>
      <DocumentsSection move={move} />
      <CustomerLinksSection move={move} />
    </>
  );

  if (hasColumns) {
    return (
      <View style={styles.columns}>
        <ScrollingColumn>
          <Card isPadded={false}>
            <ReviewRoute move={move} />
          </Card>
          {overview}
          {sharing}
        </ScrollingColumn>
        <ScrollingColumn>
          <StopsSection move={move} />
          <VehiclesSection move={move} />
        </ScrollingColumn>
      </View>
    );
  }

  return (
    <>
      <ReviewRoute move={move} />
      <View style={styles.sections}>
        {overview}
        <StopsSection move={move} />
        {sharing}
        <VehiclesSection move={move} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: SPACING.md },
  sections: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
