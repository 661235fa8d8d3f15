import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { FieldButton } from '@/components/FieldFrame';
import type { FieldMessageProps } from '@/components/FieldMessage';
import { useServices } from '@/context/ServicesContext';
import { formatDate, toIsoDate } from '@/formatting';

export interface DateFieldProps extends FieldMessageProps {
  label: string;
  /** YYYY-MM-DD. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

export function DateField({ value, onChange, isClearable, ...fieldProps }: DateFieldProps) {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: Date) {
    setIsPickerOpen(false);
    onChange(toIsoDate(date));
  }

  return (
    <>
      <FieldButton
        {...fieldProps}
        valueText={value && formatDate(value)}
        icon="calendar-blank-outline"
        onPress={() => setIsPickerOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          value={parseISO(value ?? toIsoDate(new Date()))}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
