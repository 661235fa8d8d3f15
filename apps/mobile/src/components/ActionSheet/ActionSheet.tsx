import { BottomSheet, type BottomSheetProps } from '@/components/BottomSheet';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { PressHandler } from '@/components/Touchable';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  /** Called after the sheet's `onClose`. */
  onPress: PressHandler;
  isDestructive?: boolean;
}

interface ActionSheetProps extends BottomSheetProps {
  actions: SheetAction[];
}

/** A menu of actions. Its `children` go above them. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps} isPadded={false}>
      {children}
      {actions.map((action, index) => (
        <ListRow
          key={index}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          tone={action.isDestructive ? 'danger' : 'primary'}
          hasIconTile
          onPress={() => runAction(action)}
        />
      ))}
    </BottomSheet>
  );
}
