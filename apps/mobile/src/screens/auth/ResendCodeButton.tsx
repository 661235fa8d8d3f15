import { useTranslation } from 'react-i18next';

import { requestCode } from '@/api/authRequests';
import { Button } from '@/components/Button';
import { showRequestError } from '@/components/RequestError';
import { showToast } from '@/components/Toast';
import { useApiMutation } from '@/hooks/useApiMutation';

import { useCountdown } from './useCountdown';

const RESEND_DELAY_S = 45;

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation('auth');
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);

  const codeRequest = useApiMutation(requestCode, {
    onSuccess() {
      restartCountdown();
      onResent();
      showToast(t('code.resent'));
    },
    onError: showRequestError,
  });

  return (
    <Button
      variant="text"
      isCompact
      label={remainingS > 0 ? t('code.resendLater', { remainingS }) : t('code.resend')}
      isDisabled={remainingS > 0}
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate({ email })}
    />
  );
}
