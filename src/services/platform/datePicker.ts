/**
 * A modal picker that opens when it is mounted. `value` is wall-clock text, "YYYY-MM-DD" for a date
 * and "HH:mm" for a time, so the device's time zone never affects it.
 */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
