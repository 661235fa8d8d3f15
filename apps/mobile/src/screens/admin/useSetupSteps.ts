import { useNavigation } from '@react-navigation/native';

import { useMembers } from '@/hooks/useMembers';
import { useOrganisation } from '@/hooks/useOrganisation';

import { listSetupSteps } from './setupSteps';
import { useInvitations } from './users/useInvitations';

/** Lists an administrator's set-up steps, or none before the first pull. */
export function useSetupSteps() {
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const memberCount = useMembers().length;
  const invitationCount = useInvitations().data?.length ?? 0;
  if (!organisation) return [];

  // A sent invitation returns to Users, where the next one starts.
  function openInvitation() {
    navigation.navigate('Users');
    navigation.navigate('InviteUser');
  }

  return listSetupSteps(organisation, memberCount + invitationCount).map(
    ({ focusedField, ...step }) => ({
      ...step,
      openStep: () => {
        if (focusedField) navigation.navigate('OrganisationSettings', { focusedField });
        else openInvitation();
      },
    }),
  );
}
