import 'react-day-picker/style.css';
import './datePicker.css';

import { lightFormat, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { DayPicker } from 'react-day-picker';

import type { DatePickerProps } from '../../../mobile/src/platform/datePicker';
import { useTheme } from '../../../mobile/src/theme';
import { SystemDialog } from './SystemDialog';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, onConfirm, onDismiss } = props;
  const { scheme } = useTheme();
  const [date, setDate] = useState(value);
  const [month, setMonth] = useState(parseISO(value));

  return (
    <SystemDialog
      title={title}
      placement="center"
      testId="date-picker"
      scheme={scheme}
      onDismiss={onDismiss}>
      <form
        className="date-picker"
        onSubmit={event => {
          event.preventDefault();
          onConfirm(date);
        }}>
        <input
          type="date"
          aria-label="Date"
          required
          min="1900-01-01"
          max="2100-12-31"
          value={date}
          onChange={({ target }) => {
            setDate(target.value);
            if (target.validity.valid) setMonth(parseISO(target.value));
          }}
        />
        <DayPicker
          mode="single"
          required
          fixedWeeks
          showOutsideDays
          weekStartsOn={1}
          month={month}
          onMonthChange={setMonth}
          selected={date ? parseISO(date) : undefined}
          onSelect={day => setDate(lightFormat(day, 'yyyy-MM-dd'))}
        />
        <div className="actions">
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
          <button type="submit">Done</button>
        </div>
      </form>
    </SystemDialog>
  );
}
