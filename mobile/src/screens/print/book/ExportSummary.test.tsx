import { render, screen } from '@testing-library/react-native';

import { ExportSummary } from './ExportSummary';

it('names four skipped photos and counts the others', () => {
  const skippedPhotoNames = ['A', 'B', 'C', 'D', 'E', 'F'];

  render(
    <ExportSummary book={{ path: 'book.pdf', pageCount: 2, sizeBytes: 1, skippedPhotoNames }} />,
  );

  expect(screen.getByText('A B C D and 2 more')).toBeOnTheScreen();
});
