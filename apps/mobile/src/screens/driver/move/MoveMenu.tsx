import { useNavigation } from '@react-navigation/native';
import type { Move } from '@tiedown/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { formatMoveTitle } from '@/formatting';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSupportCall } from '@/hooks/useSupportCall';

interface MoveMenuProps {
  move: Move;
  isOpen: boolean;
  onClose: () => void;
}

export function MoveMenu({ move, ...sheetProps }: MoveMenuProps) {
  const { t } = useTranslation(['driver', 'documents']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const supportCall = useSupportCall();

  const actions = compact<SheetAction>([
    {
      icon: 'alert-outline',
      label: t('move.reportException'),
      onPress: () => navigation.navigate('Exception', { moveId: move.id }),
    },
    {
      icon: 'receipt-text-plus-outline',
      label: t('move.addExpense'),
      onPress: () => navigation.navigate('Expense', { moveId: move.id }),
    },
    {
      icon: 'share-variant-outline',
      label: t('documents:documents.share'),
      onPress: () => navigation.navigate('Documents', { moveId: move.id }),
    },
    {
      icon: 'message-text-outline',
      label: t('move.messageDispatch'),
      onPress: () => navigation.navigate('Thread', { userId: user.id }),
    },
    supportCall,
  ]);

  return <ActionSheet {...sheetProps} title={formatMoveTitle(move)} actions={actions} />;
}
