import { isActiveDriver, isMoveOpen, type Move } from '@tiedown/domain';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/OptionSheet';
import { joinDetails } from '@/formatting';
import { useDrivers } from '@/hooks/useDrivers';
import { useMoves } from '@/hooks/useMoves';

import { useMoveDriver } from './useMoveDriver';

/** Lists the users whom `move` can be assigned to, each with their current workload. */
export function useDriverOptions(move: Move | undefined): Option<string | null>[] {
  const { t } = useTranslation('review');
  const drivers = useDrivers();
  const currentDriver = useMoveDriver(move);
  const openMovesByDriverId = groupBy(useMoves().filter(isMoveOpen), 'driverId');

  function describeWorkload(openMoves: Move[] = []): string {
    if (openMoves.length === 0) return t('drivers.free');

    return joinDetails([
      openMoves.some(({ status }) => status === 'in_progress') && t('drivers.onTheRoad'),
      t('drivers.openMoves', { count: openMoves.length }),
    ]);
  }

  const options = drivers.map(({ id, displayName }): Option<string> => ({
    value: id,
    label: displayName,
    description: describeWorkload(openMovesByDriverId[id]),
    icon: 'account-outline',
  }));
  if (currentDriver && !isActiveDriver(currentDriver)) {
    options.unshift({
      value: currentDriver.id,
      label: currentDriver.displayName,
      description: t('drivers.unavailable'),
      icon: 'account-off-outline',
    });
  }
  if (move?.status === 'in_progress') return options;

  return [
    ...options,
    {
      value: null,
      label: t('drivers.none'),
      description: t('drivers.noneHint'),
      icon: 'account-off-outline',
    },
  ];
}
