import { useNavigation } from '@react-navigation/native';
import { canCancelMove, isMoveOpen, type Move } from '@tiedown/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';

import { useMessageDriverAction } from '../shared/useMessageDriverAction';

interface MoveActionSheetProps {
  move: Move;
  isOpen: boolean;
  onClose: () => void;
  onAssign: () => void;
  onCancelMove: () => void;
}

export function MoveActionSheet({
  move,
  onAssign,
  onCancelMove,
  ...sheetProps
}: MoveActionSheetProps) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const messageAction = useMessageDriverAction(move);

  const actions = compact<SheetAction>([
    isMoveOpen(move) && {
      icon: 'pencil-outline',
      label: t('actions.edit'),
      onPress: () => navigation.navigate('MoveForm', { moveId: move.id }),
    },
    isMoveOpen(move) && {
      icon: 'account-switch-outline',
      label: t(move.driverId ? 'actions.reassign' : 'actions.assign'),
      onPress: onAssign,
    },
    messageAction,
    {
      icon: 'content-copy',
      label: t('actions.duplicate'),
      description: t('actions.duplicateHint'),
      onPress: () => navigation.navigate('MoveForm', { duplicateOfMoveId: move.id }),
    },
    canCancelMove(move) && {
      icon: 'cancel',
      label: t('cancel.action'),
      isDestructive: true,
      onPress: onCancelMove,
    },
  ]);

  return <ActionSheet {...sheetProps} actions={actions} />;
}
