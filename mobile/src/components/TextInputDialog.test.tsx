import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { TextInputDialog } from './TextInputDialog';

function renderDialog(onSave: jest.Mock, onClose = jest.fn()) {
  render(
    <TextInputDialog
      title="Rename trip"
      label="Title"
      initialValue="Rome"
      onSave={onSave}
      onClose={onClose}
    />,
  );
  return screen.getByLabelText('Title');
}

it('does not save an unchanged value', () => {
  const onSave = jest.fn();

  fireEvent(renderDialog(onSave), 'submitEditing');

  expect(onSave).not.toHaveBeenCalled();
});

it('closes on a tap outside while the value is unchanged', () => {
  const onClose = jest.fn();
  renderDialog(jest.fn(), onClose);

  fireEvent.press(screen.getByTestId('dialog-backdrop'));

  expect(onClose).toHaveBeenCalled();
});

it('keeps typed text after a tap outside', () => {
  const onClose = jest.fn();
  fireEvent.changeText(renderDialog(jest.fn(), onClose), 'Venice');

  fireEvent.press(screen.getByTestId('dialog-backdrop'));

  expect(onClose).not.toHaveBeenCalled();
});

it('ignores a second submit while it saves', () => {
  const onSave = jest.fn(() => new Promise(() => {}));
  const input = renderDialog(onSave);
  fireEvent.changeText(input, 'Venice');

  fireEvent(input, 'submitEditing');
  fireEvent(input, 'submitEditing');

  expect(onSave).toHaveBeenCalledTimes(1);
});

it('clears the error when the value changes', async () => {
  const input = renderDialog(jest.fn().mockResolvedValue({ error: { message: 'Too short.' } }));
  fireEvent.changeText(input, '');
  await act(async () => fireEvent(input, 'submitEditing'));
  const error = screen.getByText('Too short.');

  fireEvent.changeText(input, 'Venice');

  expect(error).not.toBeOnTheScreen();
});
