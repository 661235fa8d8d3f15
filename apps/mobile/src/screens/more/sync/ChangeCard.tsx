import { useNavigation } from '@react-navigation/native';
import { type OutboxItem, REJECTION_CODES } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { joinDetails } from '@/formatting';
import { useChanges } from '@/hooks/useChanges';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import type { Change } from '@/sync/changes';

import { useChangeDescription } from './useChangeDescription';

const ENTITY_ICONS: Record<OutboxItem['entity'], IconName> = {
  move: 'truck-outline',
  stop_event: 'map-marker-check-outline',
  scan: 'barcode-scan',
  condition_report: 'clipboard-check-outline',
  service_record: 'wrench-outline',
  exception: 'alert-outline',
  signature: 'draw',
  expense: 'receipt-text-outline',
  conflict: 'call-merge',
  message: 'message-text-outline',
  organisation: 'office-building-cog-outline',
};

interface ChangeCardProps {
  change: Change;
  onDiscard: () => void;
}

function FailureDetails({ change, onDiscard }: ChangeCardProps) {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const { retryChange } = useChanges();
  const handleSaveError = useSaveErrorHandler();
  const { item } = change;

  const rejectionCode = REJECTION_CODES.find((code) => code === change.error?.code);
  const cause = rejectionCode ? t(`common:rejection.${rejectionCode}`) : t('refusedChange');
  // The server would refuse the same plan again, so it is reopened in the form with its typed values.
  const isMovePlan = item.entity === 'move' && item.op !== 'delete';

  return (
    <>
      <Banner isInline tone="danger" message={cause} />
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          label={t('common:actions.discard')}
          onPress={onDiscard}
        />
        {isMovePlan ? (
          <Button
            isCompact
            label={t('review')}
            onPress={() => navigation.navigate('MoveForm', { failedItemId: item.id })}
          />
        ) : (
          <Button
            isCompact
            label={t('common:actions.retry')}
            onPress={() => retryChange(change).catch(handleSaveError)}
          />
        )}
      </ButtonRow>
    </>
  );
}

export function ChangeCard({ change, onDiscard }: ChangeCardProps) {
  const { t } = useTranslation('sync');
  const { title, subject, origin } = useChangeDescription(change);
  const { pendingFileCount } = change;

  return (
    <Card>
      <View style={styles.summary}>
        <IconTile icon={ENTITY_ICONS[change.item.entity]} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {subject ? (
            <Text variant="detail" numberOfLines={2}>
              {subject}
            </Text>
          ) : null}
          <Text variant="detail" color="textSecondary">
            {joinDetails([
              origin,
              pendingFileCount > 0 && t('pendingFiles', { count: pendingFileCount }),
            ])}
          </Text>
        </View>
      </View>
      {change.status === 'failed' && <FailureDetails change={change} onDiscard={onDiscard} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
