import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { PressHandler } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

import { hasSignatureInk, type SignatureControl } from './signatureForm';

interface SignatureButtonsProps {
  control: SignatureControl;
  onClear: () => void;
  onSave: PressHandler;
}

export function SignatureButtons({ control, onClear, onSave }: SignatureButtonsProps) {
  const { t } = useTranslation(['capture', 'common']);
  const hasInk = useWatch({ control, name: 'strokes', compute: hasSignatureInk });
  const { isSubmitting } = useFormState({ control });

  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        label={t('common:actions.clear')}
        isDisabled={isSubmitting}
        onPress={onClear}
        style={styles.clear}
      />
      <Button
        label={t('common:actions.save')}
        disabledReason={hasInk ? null : t('signature.emptyPad')}
        isLoading={isSubmitting}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  clear: { flex: 1 },
  save: { flex: 2 },
});
