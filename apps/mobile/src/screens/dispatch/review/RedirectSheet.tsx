import { useNavigation } from '@react-navigation/native';
import {
  buildRedirectPlan,
  findRedirectTargets,
  type Move,
  type StopPlan,
  toStopPlan,
} from '@tiedown/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { formatStopTitle } from '@/formatting';
import { useSubmit } from '@/hooks/useSubmit';

import { buildReturnStop } from '../form/stopPlans';
import { useDecision } from '../shared/useDecision';

interface RedirectSheetProps {
  move: Move;
  isOpen: boolean;
  onClose: () => void;
}

/** Asks where the vehicles that need a drop-off go. Only a new address needs the move form. */
export function RedirectSheet({ move, ...sheetProps }: RedirectSheetProps) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { createId } = useSubmit();
  const saveDecision = useDecision();
  const { plannedStops, origin } = findRedirectTargets(move);

  function redirectVehicles(stop: StopPlan) {
    return saveDecision(
      { entity: 'move', op: 'update', payload: buildRedirectPlan(move, stop) },
      t('dropoff.done', { stop: formatStopTitle(stop) }),
    );
  }

  const plannedStopActions = plannedStops.map((stop): SheetAction => ({
    icon: 'tray-arrow-down',
    label: formatStopTitle(stop),
    description: t('dropoff.plannedStop'),
    onPress: () => redirectVehicles(stop),
  }));
  const newStopActions = compact<SheetAction>([
    origin && {
      icon: 'arrow-u-left-top',
      label: t('dropoff.returnTo', { stop: formatStopTitle(origin) }),
      description: t('dropoff.returnHint'),
      onPress: () => redirectVehicles(buildReturnStop(toStopPlan(origin), createId())),
    },
    {
      icon: 'map-marker-plus-outline',
      label: t('dropoff.other'),
      onPress: () => navigation.navigate('MoveForm', { moveId: move.id, isRedirect: true }),
    },
  ]);

  return (
    <ActionSheet
      {...sheetProps}
      title={t('dropoff.question')}
      actions={[...plannedStopActions, ...newStopActions]}
    />
  );
}
