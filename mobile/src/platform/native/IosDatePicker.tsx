import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { toDeviceDate } from '../../domain/time';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../datePicker';

/** iOS has no date dialog, so this shows the system's inline calendar in the app's own. */
export function IosDatePicker({
  title,
  value,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Dialog isVisible title={title} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseISO(selectedDate)}
        onValueChange={(_event, date) => setSelectedDate(toDeviceDate(date.getTime()))}
        accentColor={colors.accent}
        themeVariant={scheme}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => onConfirm(selectedDate)} />
      <Button label="Cancel" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
