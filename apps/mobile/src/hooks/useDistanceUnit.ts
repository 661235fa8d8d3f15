import { DEFAULT_ORGANISATION_SETTINGS, type Organisation } from '@tiedown/domain';

import { useOrganisation } from './useOrganisation';

export function useDistanceUnit(): Organisation['distanceUnit'] {
  return (useOrganisation() ?? DEFAULT_ORGANISATION_SETTINGS).distanceUnit;
}
