import type { Organisation } from '@tiedown/domain';

import type { IconName } from '@/components/Icon';

interface SetupStep {
  name: 'invite' | 'supportPhone' | 'company' | 'truck';
  icon: IconName;
  routeName: 'InviteUser' | 'OrganisationSettings';
  isDone: boolean;
}

/** @param teamSize The number of users and invitations together. */
export function listSetupSteps(organisation: Organisation, teamSize: number): SetupStep[] {
  const { supportPhone, address, truckHeightM } = organisation;
  const routeName = 'OrganisationSettings';

  return [
    { name: 'invite', icon: 'account-plus-outline', routeName: 'InviteUser', isDone: teamSize > 1 },
    { name: 'supportPhone', icon: 'phone-outline', routeName, isDone: Boolean(supportPhone) },
    { name: 'company', icon: 'domain', routeName, isDone: Boolean(address) },
    { name: 'truck', icon: 'truck-flatbed', routeName, isDone: truckHeightM !== null },
  ];
}
