import { useNavigation } from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy';
import { useTranslation } from 'react-i18next';

import { useChanges } from '@/hooks/useChanges';
import { useDataState } from '@/hooks/useDataState';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useDamageExceptionDraft } from '@/screens/driver/drafts/useDamageExceptionDraft';
import type { Change } from '@/sync/changes';

import { listItemDetails } from './listItemDetails';

/** Returns Retry for a failed change, or a form with its content if the server would refuse it again. */
export function useRecoveryAction(change: Change) {
  const { t } = useTranslation(['sync', 'capture', 'common']);
  const navigation = useNavigation();
  const { retryChange, discardChange } = useChanges();
  const openAsException = useDamageExceptionDraft();
  const handleSaveError = useSaveErrorHandler();
  const serverMove = useDataState(({ replica }) => replica.moves.get(change.moveId ?? '')?.move);
  const { item } = change;

  if (item.entity === 'move' && item.op !== 'delete') {
    return {
      label: t('review'),
      onPress: () => navigation.navigate('MoveForm', { failedItemId: item.id }),
    };
  }

  if (item.entity === 'condition_report' && change.error?.code === 'report_locked') {
    const { moveId, stopId, vehicleId, photos } = item.payload;
    const report = {
      moveId,
      stopId,
      vehicleId,
      lines: listItemDetails(item),
      photos: differenceBy(photos, serverMove?.photos ?? [], 'id'),
      deleteSource: () => discardChange(change),
    };

    return {
      label: t('capture:exception.title'),
      onPress: () => openAsException(report).catch(handleSaveError),
    };
  }

  return {
    label: t('common:actions.retry'),
    onPress: () => retryChange(change).catch(handleSaveError),
  };
}
