import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface ShareDocumentsButtonProps {
  moveId: string;
  variant: 'primary' | 'text';
}

export function ShareDocumentsButton({ moveId, variant }: ShareDocumentsButtonProps) {
  const { t } = useTranslation(['driver', 'documents']);
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();

  return (
    <Button
      variant={variant}
      icon="share-variant-outline"
      label={t('documents:documents.share')}
      disabledReason={isOnline ? null : t('departed.documentsOffline')}
      onPress={() => navigation.navigate('Documents', { moveId })}
    />
  );
}
