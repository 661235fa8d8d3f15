import { useState } from 'react';

import { FieldButton } from '@/components/FieldFrame';
import type { FieldMessageProps } from '@/components/FieldMessage';
import { type OptionListProps, OptionSheet } from '@/components/OptionSheet';

export type SelectFieldProps<Value> = OptionListProps<Value> & FieldMessageProps;

/** A choice among a few options, made in a bottom sheet. */
export function SelectField<Value>({
  label,
  value,
  options,
  onChange,
  ...messages
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <FieldButton
        label={label}
        valueText={selectedOption?.label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        {...messages}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={label}
        value={value}
        options={options}
        onChange={onChange}
      />
    </>
  );
}
