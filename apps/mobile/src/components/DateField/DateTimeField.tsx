import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';

import { FieldButton } from '@/components/FieldFrame';
import { useServices } from '@/context/ServicesContext';
import { formatDateTime } from '@/formatting';

import type { DateFieldProps } from './DateField';
import { fromWallClock, toWallClock } from './wallClock';

export interface DateTimeFieldProps extends DateFieldProps {
  /** An ISO timestamp. */
  value: string | null | undefined;
  /** The IANA time zone in which the time is shown and chosen. The default is the phone's. */
  timeZone?: string | null;
}

interface PickerStep {
  mode: 'date' | 'time';
  wallClock: Date;
}

/** Asks for the date and then the time, because Android has no combined picker. */
export function DateTimeField({
  value,
  onChange,
  timeZone,
  isClearable,
  ...fieldProps
}: DateTimeFieldProps) {
  const { DatePicker } = useServices();
  const [step, setStep] = useState<PickerStep | null>(null);

  function openPicker() {
    const initialDate = value ? new Date(value) : startOfHour(new Date());

    setStep({ mode: 'date', wallClock: toWallClock(initialDate, timeZone) });
  }

  function confirmStep({ mode, wallClock: previous }: PickerStep, picked: Date) {
    const wallClock = new Date(previous);

    if (mode === 'date') {
      wallClock.setFullYear(picked.getFullYear(), picked.getMonth(), picked.getDate());
      setStep({ mode: 'time', wallClock });
      return;
    }

    wallClock.setHours(picked.getHours(), picked.getMinutes(), 0, 0);
    setStep(null);
    onChange(fromWallClock(wallClock, timeZone).toISOString());
  }

  return (
    <>
      <FieldButton
        {...fieldProps}
        valueText={value && formatDateTime(value, timeZone)}
        icon="clock-outline"
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {step && (
        <DatePicker
          key={step.mode}
          mode={step.mode}
          value={step.wallClock}
          onConfirm={(picked) => confirmStep(step, picked)}
          onDismiss={() => setStep(null)}
        />
      )}
    </>
  );
}
