import type { InvitationChoice, VerifyCodeResponse } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { findInvitationChoices, verifyCode } from '@/api/authRequests';
import { showToast } from '@/components/Toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSession } from '@/hooks/useSession';
import type { StackParamList } from '@/navigation/routes';

// Steps are not routes, so that neither the code nor the token enters the navigation state.
type Step =
  | { name: 'code' }
  | { name: 'invitation_choice'; code: string; invitations: InvitationChoice[] }
  | { name: 'no_invitation'; code: string }
  | { name: 'set_password'; response: VerifyCodeResponse };

export function useCodeSignIn({ email, isPasswordReset }: StackParamList['CodeSignIn']) {
  const { t } = useTranslation('auth');
  const { signIn } = useSession();
  const [step, setStep] = useState<Step>({ name: 'code' });
  const [error, setError] = useState<Error | null>(null);

  const verification = useApiMutation(verifyCode, {
    onMutate: () => setError(null),

    async onSuccess(response) {
      const hasJoined = response.joinedOrganisationName !== null;

      if (hasJoined || isPasswordReset) setStep({ name: 'set_password', response });
      else await signIn(response);
    },

    onError(requestError, { code }) {
      const invitations = findInvitationChoices(requestError);

      if (invitations) {
        setStep({ name: 'invitation_choice', code, invitations });
      } else if (hasErrorCode(requestError, 'no_org')) {
        if (step.name === 'no_invitation') showToast(t('noInvitation.unchanged'), 'info');
        setStep({ name: 'no_invitation', code });
      } else if (hasErrorCode(requestError, 'invalid_code') && step.name !== 'code') {
        showToast(t('code.expired'), 'error');
        setStep({ name: 'code' });
      } else {
        setError(requestError);
      }
    },
  });

  return {
    step,
    error,
    isSubmitting: verification.isPending,
    submitCode: (code: string, invitationId?: string) =>
      verification.mutate({ email, code, invitationId }),
  };
}
