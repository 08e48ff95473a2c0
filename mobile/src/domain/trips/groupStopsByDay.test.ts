import { createTestStop } from '../../../../dev/testing/testRecords';
import type { Stop } from '../records';
import { getStopListItems } from './groupStopsByDay';

function getHeadings(...stops: Partial<Stop>[]) {
  return getStopListItems(stops.map(createTestStop), '2026-05-09').map(item => item.heading);
}

describe('getStopListItems', () => {
  it('puts one heading above the stops of one day in one city', () => {
    expect(getHeadings({}, {})).toEqual(['day 2 · sun 10 may · Rome', null]);
  });

  it('starts a group in another city on the same day', () => {
    expect(getHeadings({}, { city: 'Florence' })[1]).toBe('day 2 · sun 10 may · Florence');
  });

  it('starts a group at local midnight', () => {
    const arrivedAt = Date.parse('2026-05-10T22:00:00Z');

    expect(getHeadings({}, { arrivedAt })[1]).toBe('day 3 · mon 11 may · Rome');
  });

  it('names no city for a stop outside it', () => {
    expect(getHeadings({ isInCity: false })).toEqual(['day 2 · sun 10 may']);
  });

  it('counts a stop that began before the start date as day 1', () => {
    expect(getHeadings({ arrivedAt: Date.parse('2026-05-08T21:00:00Z') })[0]).toMatch(/^day 1 /);
  });
});
