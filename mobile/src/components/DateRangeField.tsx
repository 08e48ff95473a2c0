import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatDate } from '../domain/format';
import type { CalendarDate, DateRange } from '../domain/time';
import { useIsCompactWidth } from '../hooks/useIsCompactWidth';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePlatform } from '../hooks/usePlatform';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Field, FieldError, useControlStyles } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DateFieldProps {
  label: string;
  pickerTitle: string;
  value: CalendarDate;
  /** The date that the calendar opens on. */
  pickerValue: CalendarDate;
  isInvalid: boolean;
  onChange: (date: CalendarDate) => void;
}

function DateField(props: DateFieldProps): ReactElement {
  const { label, pickerTitle, value, pickerValue, isInvalid, onChange } = props;
  const { DatePicker } = usePlatform().views;
  const controlStyles = useControlStyles();
  const isCompactWidth = useIsCompactWidth();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label={label} style={styles.field}>
      <Touchable
        aria-label={`${pickerTitle}, ${formatDate(value)}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={[controlStyles.frame, styles.frame, isInvalid && controlStyles.invalid]}>
        {!isCompactWidth && <Icon glyph={Calendar} size={17} />}
        <AppText style={styles.date}>{formatDate(value)}</AppText>
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={pickerTitle}
          value={pickerValue}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

interface DateRangeFieldProps {
  value: DateRange;
  error?: string;
  onChange: (dates: DateRange) => void;
}

export function DateRangeField({ value, error, onChange }: DateRangeFieldProps): ReactElement {
  const isStacked = useIsLargeText();
  const isInvalid = error !== undefined;
  return (
    <View style={styles.range}>
      <View style={[styles.fields, !isStacked && styles.inlineFields]}>
        <DateField
          label="From"
          pickerTitle="Start date"
          value={value.startDate}
          pickerValue={value.startDate}
          isInvalid={false}
          onChange={startDate => onChange({ ...value, startDate })}
        />
        <DateField
          label="To"
          pickerTitle="End date"
          value={value.endDate}
          // After the start has moved by years, nobody wants to page there a second time.
          pickerValue={isInvalid ? value.startDate : value.endDate}
          isInvalid={isInvalid}
          onChange={endDate => onChange({ ...value, endDate })}
        />
      </View>
      {isInvalid && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: 6 },
  fields: { gap: spacing.md },
  inlineFields: { flexDirection: 'row' },
  field: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  frame: { paddingRight: 0 },
  date: { flexShrink: 1 },
});
