import { act, renderHook } from '@testing-library/react-native';

import { useReplay } from './useReplay';

jest.useFakeTimers();

function renderReplay({ isMotionReduced = false } = {}) {
  return renderHook(() => useReplay({ stopCount: 3, isMotionReduced })).result;
}

function runNextTimer() {
  act(() => jest.runOnlyPendingTimers());
}

it('draws a leg gradually', () => {
  const replay = renderReplay();

  runNextTimer();
  runNextTimer();

  expect(replay.current).toMatchObject({ stopIndex: 1, legProgress: expect.closeTo(0.03) });
});

it('shows a leg at once with reduced motion', () => {
  const replay = renderReplay({ isMotionReduced: true });

  runNextTimer();

  expect(replay.current).toMatchObject({ stopIndex: 1, legProgress: 1 });
});

it('stays at its stop while paused', () => {
  const replay = renderReplay();

  act(() => replay.current.togglePlayback());
  runNextTimer();

  expect(replay.current).toMatchObject({ stopIndex: 0, status: 'paused' });
});

it('starts again after the last stop', () => {
  const replay = renderReplay();
  act(() => replay.current.seekToStop(2));

  act(() => replay.current.togglePlayback());

  expect(replay.current).toMatchObject({ stopIndex: 0, status: 'playing' });
});
