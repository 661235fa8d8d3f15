import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { formatEmailAddress } from '@/formatting';

interface NoInvitationStepProps {
  email: string;
  isSubmitting: boolean;
  error: Error | null;
  onRetry: () => void;
}

export function NoInvitationStep({ email, isSubmitting, error, onRetry }: NoInvitationStepProps) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();

  return (
    <Screen
      header={<Header title={t('noInvitation.header')} />}
      footer={
        <>
          <RequestError error={error} />
          <Button label={t('noInvitation.retry')} isLoading={isSubmitting} onPress={onRetry} />
          <Button
            variant="outline"
            label={t('noInvitation.changeEmail')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        illustration="people"
        title={t('errors.no_org')}
        message={t('noInvitation.message', { email: formatEmailAddress(email) })}
      />
    </Screen>
  );
}
