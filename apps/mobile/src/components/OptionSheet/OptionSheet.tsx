import { BottomSheet } from '@/components/BottomSheet';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface OptionListProps<Value> {
  label: string;
  value: Value | null | undefined;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  isOpen: boolean;
  onClose: () => void;
}

/** A choice among `options`. Choosing one closes the sheet. */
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
