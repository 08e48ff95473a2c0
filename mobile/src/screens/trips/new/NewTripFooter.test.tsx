import { render, screen } from '@testing-library/react-native';

import { NewTripFooter } from './NewTripFooter';

function renderWhileSaving(totalCount: number) {
  render(
    <NewTripFooter
      scan={{ status: 'succeeded', result: null }}
      creation={{ status: 'running', progress: { completedCount: 20, totalCount } }}
      hasValidDates
      onScan={jest.fn()}
      onCancel={jest.fn()}
    />,
  );
}

it('shows the progress of saving a large trip', () => {
  renderWhileSaving(5000);

  expect(screen.getByText('20 of 5,000')).toBeOnTheScreen();
});

it('keeps its button while a small trip is saved', () => {
  renderWhileSaving(30);

  expect(screen.getByRole('button', { name: 'Create trip' })).toBeBusy();
});
