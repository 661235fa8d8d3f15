import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import { useFailedEmails } from './useFailedEmails';

export function FailedEmailBanner({ moveId }: { moveId: string }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const hasFailedEmail = useFailedEmails()?.some((email) => email.moveId === moveId);

  return hasFailedEmail ? (
    <Banner
      isInline
      tone="warning"
      icon="email-alert-outline"
      message={t('email.failedNotice')}
      onPress={() => navigation.navigate('Documents', { moveId })}
    />
  ) : null;
}
