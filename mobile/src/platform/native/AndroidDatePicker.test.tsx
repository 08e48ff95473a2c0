import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;

function createPicker(onConfirm = jest.fn()) {
  return (
    <AndroidDatePicker
      title="Start date"
      value="2026-05-09"
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

it('opens on the given day in local time', () => {
  render(createPicker());

  expect(openDialog.mock.lastCall[0].value).toEqual(new Date(2026, 4, 9));
});

it('confirms the selected day', () => {
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2026, 4, 16));

  expect(onConfirm).toHaveBeenCalledWith('2026-05-16');
});

it('does not reopen the dialog when its callbacks change', () => {
  render(createPicker()).rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  render(createPicker()).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
