import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useEffect, useRef } from 'react';

import type { DatePickerProps } from '@/device/datePicker/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({ mode, value, onConfirm, onDismiss }: DatePickerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => dialogRef.current?.showModal(), []);

  function confirmInput(form: FormData) {
    onConfirm(parse(form.get(mode) as string, INPUT_FORMATS[mode], value));
  }

  return (
    <dialog ref={dialogRef} className="controls" onCancel={onDismiss}>
      <form action={confirmInput} className="row">
        <input
          required
          type={mode}
          name={mode}
          aria-label={mode}
          defaultValue={format(value, INPUT_FORMATS[mode])}
        />
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button>OK</button>
      </form>
    </dialog>
  );
}
