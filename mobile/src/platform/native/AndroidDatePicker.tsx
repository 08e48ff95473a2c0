import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';

import { toDeviceDate } from '../../domain/time';
import type { DatePickerProps } from '../datePicker';

/** The library's component resets the open dialog whenever a callback changes, so this opens it. */
export function AndroidDatePicker({ value, onConfirm, onDismiss }: DatePickerProps): null {
  const handleConfirm = useEffectEvent((date: Date) => onConfirm(toDeviceDate(date.getTime())));
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);

  return null;
}
