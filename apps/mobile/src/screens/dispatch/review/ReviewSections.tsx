import type { Move } from '@tiedown/domain';
import { StyleSheet, View } from 'react-native';

import { MoveStats } from '@/components/MoveStats';
import { RouteMap } from '@/components/RouteMap';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';
import { CustomerLinksSection } from '@/screens/documents/CustomerLinksSection';
import { DocumentsSection } from '@/screens/documents/DocumentsSection';

import { ConflictCards } from './ConflictCards';
import { ExceptionsSection } from './ExceptionsSection';
import { ExpensesSection } from './ExpensesSection';
import { FailedEditBanner } from './FailedEditBanner';
import { MoveSummary } from './MoveSummary';
import { StopsSection } from './StopsSection';
import { UndeliveredVehicles } from './UndeliveredVehicles';
import { VehiclesSection } from './VehiclesSection';

const MAP_HEIGHT = 180;

/** The summary and what awaits a decision, then the stops and vehicles: beside them if `hasColumns`. */
export function ReviewSections({ move, hasColumns }: { move: Move; hasColumns: boolean }) {
  const styles = useStyles(createStyles);
  const sharingSections = (
    <>
      <DocumentsSection move={move} />
      <CustomerLinksSection move={move} />
    </>
  );

  return (
    <View style={hasColumns && styles.columns}>
      <View style={hasColumns && styles.column}>
        <View style={hasColumns && styles.routeCard}>
          <RouteMap move={move} height={MAP_HEIGHT} />
          <MoveStats move={move} />
        </View>
        <View style={styles.sections}>
          <FailedEditBanner moveId={move.id} />
          <MoveSummary move={move} />
          <ConflictCards move={move} />
          <UndeliveredVehicles move={move} />
          <ExceptionsSection move={move} />
          <ExpensesSection move={move} />
          {hasColumns && sharingSections}
        </View>
      </View>
      <View style={hasColumns && styles.column}>
        <View style={styles.sections}>
          <StopsSection move={move} />
          {!hasColumns && sharingSections}
          <VehiclesSection move={move} />
        </View>
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    columns: { flexDirection: 'row', padding: SPACING.sm },
    column: { flex: 1 },
    routeCard: {
      overflow: 'hidden',
      marginHorizontal: SPACING.lg,
      marginVertical: SPACING.md,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.card,
    },
    sections: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.md,
    },
  });
