import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { FieldMessageProps } from '@/components/FieldMessage';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

import { FieldFrame, useFieldValueStyle } from './FieldFrame';

interface FieldButtonProps extends FieldMessageProps {
  label: string;
  /** The chosen value in the user's words. */
  valueText: string | null | undefined;
  icon: IconName;
  /** Draws the error outline without a message. */
  isInvalid?: boolean;
  onPress: () => void;
  /** Replaces `icon` with a clear button while there is a value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function FieldButton({
  label,
  valueText,
  icon,
  isInvalid,
  onPress,
  onClear,
  ...messages
}: FieldButtonProps) {
  const { t } = useTranslation();
  const valueStyle = useFieldValueStyle();
  const clearButton =
    valueText && onClear ? (
      <IconButton
        icon="close-circle"
        color="textSecondary"
        label={t('actions.clearField', { label })}
        onPress={onClear}
      />
    ) : null;

  function openChooser() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame
      label={label}
      isLabelFloating={Boolean(valueText)}
      isInvalid={isInvalid}
      trailing={clearButton}
      {...messages}
    >
      <Touchable
        aria-label={label}
        aria-valuetext={valueText ?? t('notSelected')}
        onPress={openChooser}
        style={styles.button}
      >
        <Text style={[valueStyle, styles.value]}>{valueText}</Text>
        {!clearButton && <Icon name={icon} size={22} color="textSecondary" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  value: { flex: 1, paddingRight: SPACING.xs },
});
