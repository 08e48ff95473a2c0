import { correctClockOffset } from './clockOffset';

it('keeps a right offset after a reply that was suspended for an hour', () => {
  expect(correctClockOffset(0, { sentAt: 0, serverTime: 50, receivedAt: 3_600_000 })).toBe(0);
});

it('moves a wrong offset to the nearest one that the round trip allows', () => {
  expect(correctClockOffset(0, { sentAt: 0, serverTime: 5050, receivedAt: 100 })).toBe(4950);
});
