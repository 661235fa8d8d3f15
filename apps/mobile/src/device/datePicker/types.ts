/** The system picker, which is open while it is mounted. Unmount it in either callback. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** Its local fields are the initial selection. */
  value: Date;
  onConfirm: (date: Date) => void;
  onDismiss: () => void;
}
