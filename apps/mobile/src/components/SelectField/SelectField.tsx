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

  function selectOption(option: Option<Value>) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <FieldButton
        label={label}
        valueText={selectedOption?.label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        {...messages}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label} isPadded={false}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isTinted={option === selectedOption}
            isSelected={option === selectedOption}
            trailing={option === selectedOption && <Icon name="check" color="primary" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
