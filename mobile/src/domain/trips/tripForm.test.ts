import { getValidationMessage } from '../validation';
import { tripDatesSchema, tripTitleSchema } from './tripForm';

it('accepts a title of 80 characters', () => {
  expect(getValidationMessage(tripTitleSchema, 'x'.repeat(80))).toBeUndefined();
});

it('refuses a title of 81 characters', () => {
  expect(getValidationMessage(tripTitleSchema, 'x'.repeat(81))).toBe(
    'A title can have up to 80 characters.',
  );
});

it('accepts a trip of 365 days', () => {
  const dates = { startDate: '2026-01-01', endDate: '2026-12-31' };

  expect(getValidationMessage(tripDatesSchema, dates)).toBeUndefined();
});

it('refuses a trip of 366 days', () => {
  const dates = { startDate: '2026-01-01', endDate: '2027-01-01' };

  expect(getValidationMessage(tripDatesSchema, dates)).toBe('A trip can last up to 365 days.');
});

it('refuses an end date before the start date', () => {
  const dates = { startDate: '2026-05-10', endDate: '2026-05-09' };

  expect(getValidationMessage(tripDatesSchema, dates)).toBe(
    'The end date can’t be before the start.',
  );
});
