import { findNextStop, isDryRun, listActiveVehicles, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useHasColumns } from '@/components/Columns';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { StopTimeline } from '@/components/StopTimeline';
import { SuccessMark } from '@/components/SuccessMark';
import { Text } from '@/components/Text';
import { SPACING, useIsNarrow } from '@/constants/theme';
import { formatMoveReference, formatVehicleCount } from '@/formatting';

import { DriverRouteMap } from '../shared/DriverRouteMap';
import { DropoffNeededBanner } from '../shared/DropoffNeededBanner';
import { ShareDocumentsButton } from '../shared/ShareDocumentsButton';
import type { MoveStop } from '../shared/useDriverMove';
import { useNextStopEta } from '../shared/useNextStopEta';
import { DepartureSummaryFooter } from './DepartureSummaryFooter';
import { SyncProblemBanner } from './SyncProblemBanner';

const MAX_VISIBLE_STOP_COUNT = 3;
const NARROW_MARK_SIZE = 64;

function useOutcome(move: Move, isNextStopOnSite: boolean): { title: string; message?: string } {
  const { t } = useTranslation(['driver', 'common']);

  if (isNextStopOnSite)
    return { title: t('departed.stopCompleted'), message: t('departed.sameSiteMessage') };
  if (findNextStop(move)) return { title: t('departed.title') };
  if (move.status !== 'completed') return { title: t('departed.stopCompleted') };
  if (isDryRun(move)) return { title: t('common:dryRun'), message: t('departed.dryRunMessage') };

  const vehicles = formatVehicleCount(listActiveVehicles(move));

  return {
    title: t('departed.completed'),
    message: t('departed.completedMessage', { vehicles, customer: move.customerName }),
  };
}

/** Confirms a departure, and shows what follows it. */
export function DepartureSummary({ move, stop }: MoveStop) {
  const hasColumns = useHasColumns();
  const isNarrow = useIsNarrow();
  const eta = useNextStopEta(move);
  const nextStop = findNextStop(move);
  // A dealer swap drops off and picks up at one address.
  const isNextStopOnSite = nextStop?.address === stop.address && nextStop.name === stop.name;
  const { title, message } = useOutcome(move, isNextStopOnSite);

  return (
    <Screen
      header={
        <Header title={formatMoveReference(move)} subtitle={move.customerName} backIcon="close" />
      }
      banner={<SyncProblemBanner />}
      footer={
        <DepartureSummaryFooter
          move={move}
          nextStop={nextStop}
          isNextStopOnSite={isNextStopOnSite}
        />
      }
      isFullWidth={hasColumns}
    >
      <View style={styles.panes}>
        {hasColumns && (
          <Card isPadded={false} style={styles.map}>
            <DriverRouteMap move={move} height="fill" />
          </Card>
        )}
        <View style={styles.content}>
          <SuccessMark size={isNarrow ? NARROW_MARK_SIZE : undefined} />
          <View style={styles.texts}>
            <Text role="heading" variant="display" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
          </View>
          <Card style={styles.card}>
            <StopTimeline
              move={move}
              eta={isNextStopOnSite ? null : eta}
              maxStopCount={MAX_VISIBLE_STOP_COUNT}
            />
          </Card>
          <DropoffNeededBanner move={move} />
          <ShareDocumentsButton moveId={move.id} variant="text" />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xl },
  map: { flex: 1 },
  content: { flex: 1, justifyContent: 'center', gap: SPACING.md },
  texts: { gap: SPACING.xs },
  card: { marginTop: SPACING.xs, padding: SPACING.lg },
});
