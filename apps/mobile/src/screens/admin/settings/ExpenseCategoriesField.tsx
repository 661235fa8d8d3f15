import { MAX_EXPENSE_CATEGORY_COUNT, MAX_NAME_LENGTH } from '@tiedown/domain';
import without from 'lodash/without';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/FieldMessage';
import { FormTextField } from '@/components/Form';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SIZE, SPACING, useStyles } from '@/constants/theme';
import { formatExpenseCategory } from '@/formatting';

import { appendCategory, type SettingsFormValues } from './settingsForm';

function CategoryChip({ category, onRemove }: { category: string; onRemove: () => void }) {
  const { t } = useTranslation('admin');
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={t('settings.expenses.remove', { category })}
      style={styles.touchTarget}
      onPress={onRemove}
    >
      <View style={styles.chip}>
        <Text variant="label" style={styles.chipLabel}>
          {category}
        </Text>
        <Icon name="close" size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

export function ExpenseCategoriesField() {
  const { t } = useTranslation(['admin', 'validation']);
  const styles = useStyles(createStyles);
  const { control, getValues, resetField } = useFormContext<SettingsFormValues>();
  const { field, fieldState } = useController({ control, name: 'expenseCategories' });
  const { value: categories, onChange: setCategories } = field;

  function addCategory() {
    setCategories(appendCategory(categories, getValues('newCategory')));
    resetField('newCategory');
  }

  return (
    <>
      <View>
        <View style={styles.chips}>
          {categories.map((category) => (
            <CategoryChip
              key={category}
              category={formatExpenseCategory(category)}
              onRemove={() => setCategories(without(categories, category))}
            />
          ))}
        </View>
        <FieldMessage error={fieldState.error?.message} />
      </View>
      {categories.length < MAX_EXPENSE_CATEGORY_COUNT ? (
        <FormTextField
          control={control}
          name="newCategory"
          label={t('settings.expenses.newCategory')}
          maxLength={MAX_NAME_LENGTH}
          submitBehavior="submit"
          onSubmitEditing={addCategory}
          trailing={
            <IconButton
              icon="plus"
              color="primary"
              label={t('settings.expenses.add')}
              onPress={addCategory}
            />
          }
        />
      ) : (
        <FieldMessage hint={t('validation:maxCount', { limit: MAX_EXPENSE_CATEGORY_COUNT })} />
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    touchTarget: {
      maxWidth: '100%',
      minHeight: SIZE.touchTarget,
      justifyContent: 'center',
      paddingVertical: SPACING.xs,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.neutralContainer,
    },
    chipLabel: { flexShrink: 1 },
  });
