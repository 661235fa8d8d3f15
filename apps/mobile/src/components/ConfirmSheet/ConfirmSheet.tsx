import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';

interface ConfirmSheetProps extends BottomSheetProps {
  /** The question. */
  title: string;
  /** The consequence of confirming. */
  message?: string;
  /** Names the action, such as "Sign out". */
  confirmLabel: string;
  /** The default is "Cancel". */
  cancelLabel?: string;
  /** Called after `onClose`. */
  onConfirm: PressHandler;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function confirmAction() {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <BottomSheet {...sheetProps}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={confirmAction}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="outline"
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
