/** The system picker, which is open while it is mounted. Unmount it in either callback. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** The initial selection, in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onDismiss: () => void;
}
