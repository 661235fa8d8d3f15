import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import {
  DateField,
  type DateFieldProps,
  DateTimeField,
  type DateTimeFieldProps,
} from '@/components/DateField';
import { FieldMessage } from '@/components/FieldMessage';
import { NumberField, type NumberFieldProps } from '@/components/NumberField';
import { PasswordField } from '@/components/PasswordField';
import { PhoneField } from '@/components/PhoneField';
import { PickerField } from '@/components/PickerField';
import { SegmentedControl, type SegmentedControlProps } from '@/components/SegmentedControl';
import { SelectField, type SelectFieldProps } from '@/components/SelectField';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { Toggle, type ToggleProps } from '@/components/Toggle';

import { useTextBinding } from './useTextBinding';
import { ValueField } from './ValueField';

/** A field's own props, with `control` and `name` in place of its value, handler and error. */
type Controlled<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<TextFieldProps, Values, Output>) {
  return <TextField {...useTextBinding(control, name)} {...props} />;
}

export function FormPasswordField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<TextFieldProps, Values, Output>) {
  return <PasswordField {...useTextBinding(control, name)} {...props} />;
}

export function FormPhoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<TextFieldProps, Values, Output>) {
  return <PhoneField {...useTextBinding(control, name)} {...props} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<NumberFieldProps, Values, Output>) {
  const { onChangeText, ...binding } = useTextBinding(control, name);

  return <NumberField {...binding} onChange={onChangeText} {...props} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<SelectFieldProps<unknown>, Values, Output>) {
  return (
    <ValueField control={control} name={name}>
      {(binding) => <SelectField {...binding} {...props} />}
    </ValueField>
  );
}

export function FormPickerField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<SelectFieldProps<string>, Values, Output>) {
  return (
    <ValueField control={control} name={name}>
      {(binding) => <PickerField {...binding} {...props} />}
    </ValueField>
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<DateFieldProps, Values, Output>) {
  return (
    <ValueField control={control} name={name}>
      {(binding) => <DateField {...binding} {...props} />}
    </ValueField>
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<DateTimeFieldProps, Values, Output>) {
  return (
    <ValueField control={control} name={name}>
      {(binding) => <DateTimeField {...binding} {...props} />}
    </ValueField>
  );
}

export function FormToggle<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<ToggleProps, Values, Output>) {
  return (
    <ValueField control={control} name={name}>
      {(binding) => <Toggle {...binding} {...props} />}
    </ValueField>
  );
}

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<SegmentedControlProps<unknown>, Values, Output>) {
  return (
    <ValueField control={control} name={name}>
      {({ error, ...binding }) => (
        <>
          <SegmentedControl {...binding} {...props} />
          <FieldMessage error={error} />
        </>
      )}
    </ValueField>
  );
}
