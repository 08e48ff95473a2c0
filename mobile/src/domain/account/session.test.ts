import { millisecondsInDay } from 'date-fns/constants';

import { getProStatus, GUEST_SESSION, type Session } from './session';

function createSession(proUntilDay: number, clockOffsetDays = 0): Session {
  const proUntil = proUntilDay * millisecondsInDay;
  return {
    status: 'signedIn',
    account: { userId: 'id', username: 'name', proUntil, proCheckedAt: 0, lastSyncAt: null },
    clockOffsetMs: clockOffsetDays * millisecondsInDay,
  };
}

it.each([
  ['a guest', GUEST_SESSION, 0, 'none'],
  ['the seventh day without the server', createSession(30), 7, 'active'],
  ['the eighth day without the server', createSession(30), 7.01, 'unconfirmed'],
  ['a clock that was set back', createSession(30), -30, 'unconfirmed'],
  ['the moment that the period ends', createSession(3), 3, 'lapsed'],
  ['a period that has ended by the server’s clock', createSession(30, 365), 0, 'lapsed'],
])('gives the Pro status for %s', (_name, session, day, expectedStatus) => {
  expect(getProStatus(session, day * millisecondsInDay)).toBe(expectedStatus);
});
