import type { ScreenProps } from '@/navigation/routes';

import { CodeStep } from './CodeStep';
import { InvitationChoiceStep } from './InvitationChoiceStep';
import { NoInvitationStep } from './NoInvitationStep';
import { SetPasswordStep } from './SetPasswordStep';
import { useCodeSignIn } from './useCodeSignIn';

export function CodeSignInScreen({ route }: ScreenProps<'CodeSignIn'>) {
  const { email } = route.params;
  const { step, submitCode, ...requestState } = useCodeSignIn(route.params);

  switch (step.name) {
    case 'code':
      return <CodeStep email={email} onSubmit={submitCode} {...requestState} />;
    case 'invitation_choice':
      return (
        <InvitationChoiceStep
          invitations={step.invitations}
          onSubmit={(invitationId) => submitCode(step.code, invitationId)}
          {...requestState}
        />
      );
    case 'no_invitation':
      return (
        <NoInvitationStep email={email} onRetry={() => submitCode(step.code)} {...requestState} />
      );
    case 'set_password':
      return <SetPasswordStep response={step.response} />;
  }
}
