import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '@/components/FieldMessage';
import { FilterChips } from '@/components/FilterChips';
import type { Option } from '@/components/OptionSheet';
import { SectionHeader } from '@/components/SectionHeader';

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
  const { field, fieldState } = useController({ control, name });

  return (
    <View>
      <SectionHeader title={label} />
      <FilterChips
        isWrapping
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}
