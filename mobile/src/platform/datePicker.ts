import type { CalendarDate } from '../domain/time';

/** A modal calendar, open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onDismiss: () => void;
}
