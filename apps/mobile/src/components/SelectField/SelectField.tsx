import { useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { FieldButton } from '@/components/FieldFrame';
import type { FieldMessageProps } from '@/components/FieldMessage';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface SelectFieldProps<Value> extends FieldMessageProps {
  label: string;
  value: Value | null | undefined;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
}

interface OptionSheetProps<Value> extends Omit<SelectFieldProps<Value>, keyof FieldMessageProps> {
  isOpen: boolean;
  onClose: () => void;
}

/** The sheet of a `SelectField`, for a choice that another control opens. */
export function OptionSheet<Value>({
  isOpen,
  onClose,
  label,
  value,
  options,
  onChange,
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={label} isPadded={false}>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          isTinted={option.value === value}
          isSelected={option.value === value}
          trailing={option.value === value && <Icon name="check" color="primary" />}
          onPress={() => selectOption(option)}
        />
      ))}
    </BottomSheet>
  );
}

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
