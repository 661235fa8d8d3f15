import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/FieldMessage';
import { FilterChips } from '@/components/FilterChips';
import { ValueField } from '@/components/Form';
import type { Option } from '@/components/OptionSheet';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';

interface FormChipsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: Option<string>[];
}

/** A choice that takes one tap, because all of its options are on screen. */
export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormChipsProps<Values, Output>) {
  return (
    <ValueField control={control} name={name}>
      {({ error, ...binding }) => (
        <>
          <View style={styles.header}>
            <SectionHeader title={label} />
          </View>
          <FilterChips isWrapping label={label} options={options} {...binding} />
          <FieldMessage error={error} />
        </>
      )}
    </ValueField>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.xs },
});
