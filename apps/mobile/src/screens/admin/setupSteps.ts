import type { Organisation } from '@tiedown/domain';

import type { IconName } from '@/components/Icon';
import type { StackParamList } from '@/navigation/routes';

interface SetupStep {
  name: 'invite' | 'supportPhone' | 'company' | 'truck';
  icon: IconName;
  /** The setting that completes the step. */
  focusedField?: NonNullable<StackParamList['OrganisationSettings']>['focusedField'];
  isDone: boolean;
}

/** @param teamSize The number of users and invitations together. */
export function listSetupSteps(organisation: Organisation, teamSize: number): SetupStep[] {
  const { supportPhone, address, truckHeightM } = organisation;

  return [
    { name: 'invite', icon: 'account-plus-outline', isDone: teamSize > 1 },
    {
      name: 'supportPhone',
      icon: 'phone-outline',
      focusedField: 'supportPhone',
      isDone: Boolean(supportPhone),
    },
    { name: 'company', icon: 'domain', focusedField: 'address', isDone: Boolean(address) },
    {
      name: 'truck',
      icon: 'truck-flatbed',
      focusedField: 'truckHeightM',
      isDone: truckHeightM !== null,
    },
  ];
}
