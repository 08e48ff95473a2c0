import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<IosDatePicker title="Start date" value="2026-05-09" {...callbacks} />);
  return callbacks;
}

function selectDate(date: Date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

it('confirms the selected day on Done', () => {
  const { onConfirm } = renderPicker();

  selectDate(new Date(2026, 4, 16, 23, 30));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['2026-05-16']]);
});

it('discards the selected day on Cancel', () => {
  const { onConfirm, onDismiss } = renderPicker();

  selectDate(new Date(2026, 4, 16));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
