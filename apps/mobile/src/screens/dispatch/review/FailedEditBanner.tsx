import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useChanges } from '@/hooks/useChanges';
import { isMoveEdit } from '@/sync/outboxEntry';

/** Leads back to the form with the typed values of an edit that the server refused. */
export function FailedEditBanner({ moveId }: { moveId: string }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const failedEdit = useChanges(moveId).failedChanges.find(({ item }) => isMoveEdit(item));
  if (!failedEdit) return null;

  return (
    <Banner
      isInline
      tone="danger"
      message={t('failedEdit')}
      onPress={() => navigation.navigate('MoveForm', { failedItemId: failedEdit.item.id })}
    />
  );
}
