import {
  listUnmetPasswordRequirements,
  MIN_DISTINCT_CHARACTER_COUNT,
  MIN_PASSWORD_LENGTH,
  PASSWORD_REQUIREMENTS,
  type PasswordRequirement,
} from '@tiedown/domain';
import type { ComponentProps } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormPasswordField } from '@/components/Form';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';

function RequirementRow({
  requirement,
  isMet,
}: {
  requirement: PasswordRequirement;
  isMet: boolean;
}) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const color = isMet ? 'success' : 'textSecondary';
  const label = t(`requirements.${requirement}`, {
    minLength: MIN_PASSWORD_LENGTH,
    distinctCount: MIN_DISTINCT_CHARACTER_COUNT,
  });

  return (
    <View
      accessible
      aria-label={t(isMet ? 'requirements.met' : 'requirements.unmet', { label })}
      style={styles.requirement}
    >
      <Icon name={isMet ? 'check-circle' : 'circle-outline'} size={18} color={color} />
      <Text variant="detail" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A form's password field. Its live requirements are above it, where no keyboard covers them. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormPasswordField<Values, Output>>,
) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const password: string = useWatch({ control: props.control, name: props.name });
  const unmetRequirements = listUnmetPasswordRequirements(password);

  return (
    <View style={styles.container}>
      <View style={styles.requirements}>
        <Text variant="label">{t('requirements.title')}</Text>
        {PASSWORD_REQUIREMENTS.map((requirement) => (
          <RequirementRow
            key={requirement}
            requirement={requirement}
            isMet={!unmetRequirements.includes(requirement)}
          />
        ))}
      </View>
      <FormPasswordField autoComplete="new-password" {...props} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { gap: SPACING.sm },
    requirements: {
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
    },
    requirement: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    label: { flex: 1 },
  });
