import { isActiveDriver, type Member } from '@tiedown/domain';
import sortBy from 'lodash/sortBy';

import { useMembers } from './useMembers';

/** Lists the active users who can drive, by name. */
export function useDrivers(): Member[] {
  const drivers = useMembers().filter(isActiveDriver);

  return sortBy(drivers, 'displayName');
}
