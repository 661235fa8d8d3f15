import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

/** Returns the props that connect a text input to the form field `name`. */
export function useTextBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });

  return {
    ref: field.ref,
    // TypeScript cannot resolve the value type of a generic path. The schema validates the value.
    value: field.value as never,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}
