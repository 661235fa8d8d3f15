import { useNavigation } from '@react-navigation/native';
import { findNextStop, isDryRun, listActiveVehicles, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { StopTimeline } from '@/components/StopTimeline';
import { SuccessMark } from '@/components/SuccessMark';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatMoveReference, formatVehicleCount } from '@/formatting';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { DropoffNeededBanner } from '../shared/DropoffNeededBanner';
import type { MoveStop } from '../shared/useDriverMove';
import { useNextStopEta } from '../shared/useNextStopEta';
import { DepartureSummaryFooter } from './DepartureSummaryFooter';
import { SyncProblemBanner } from './SyncProblemBanner';

const MAX_VISIBLE_STOP_COUNT = 3;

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
  const { t } = useTranslation(['driver', 'documents']);
  const navigation = useNavigation();

  const { isOnline } = useSyncStatus();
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
    >
      <View style={styles.content}>
        <SuccessMark />
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
        <Card style={styles.card}>
          <StopTimeline
            move={move}
            eta={isNextStopOnSite ? null : eta}
            maxStopCount={MAX_VISIBLE_STOP_COUNT}
          />
        </Card>
        <DropoffNeededBanner move={move} />
        <Button
          variant="text"
          icon="share-variant-outline"
          label={t('documents:documents.share')}
          disabledReason={isOnline ? null : t('departed.documentsOffline')}
          onPress={() => navigation.navigate('Documents', { moveId: move.id })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  card: { marginTop: SPACING.md, padding: SPACING.lg },
});
