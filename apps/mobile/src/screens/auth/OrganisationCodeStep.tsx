import { usePreventRemove } from '@react-navigation/native';
import type { CreateOrganisationRequest } from '@tiedown/domain';

import { createOrganisation } from '@/api/authRequests';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSession } from '@/hooks/useSession';

import { CodeStep } from './CodeStep';

export type OrganisationDetails = Omit<CreateOrganisationRequest, 'code'>;

interface OrganisationCodeStepProps {
  details: OrganisationDetails;
  /** Called in place of leaving the screen. */
  onBack: () => void;
}

export function OrganisationCodeStep({ details, onBack }: OrganisationCodeStepProps) {
  const { signIn } = useSession();
  const creation = useApiMutation(createOrganisation, { onSuccess: signIn });

  usePreventRemove(true, onBack);

  return (
    <CodeStep
      email={details.email}
      isSubmitting={creation.isPending}
      error={creation.error}
      onSubmit={(code) => creation.mutate({ ...details, code })}
    />
  );
}
