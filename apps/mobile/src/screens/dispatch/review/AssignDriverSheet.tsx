import { type Move, toMoveEdit } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import { useMemberName } from '@/hooks/useMemberName';

import { useDecision } from '../shared/useDecision';
import { useDriverOptions } from '../shared/useDriverOptions';

interface AssignDriverSheetProps {
  move: Move;
  isOpen: boolean;
  onClose: () => void;
}

export function AssignDriverSheet({ move, ...sheetProps }: AssignDriverSheetProps) {
  const { t } = useTranslation('review');
  const options = useDriverOptions(move);
  const getMemberName = useMemberName();
  const saveDecision = useDecision();

  function assignDriver(driverId: string | null) {
    if (driverId === move.driverId) return;

    void saveDecision(
      { entity: 'move', op: 'update', payload: { ...toMoveEdit(move), driverId } },
      driverId ? t('drivers.assigned', { name: getMemberName(driverId) }) : t('drivers.removed'),
    );
  }

  return (
    <OptionSheet
      {...sheetProps}
      label={t('actions.assign')}
      options={options}
      value={move.driverId}
      onChange={assignDriver}
    />
  );
}
