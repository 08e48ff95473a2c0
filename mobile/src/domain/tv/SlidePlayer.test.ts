import type { ShowState } from './showFormat';
import { type ShowSlide, SlidePlayer, TICK_INTERVAL_MS } from './SlidePlayer';

const SLIDE_COUNT = 4;
const STATE = { secondsPerSlide: 6, isAutoplayEnabled: true, readyIndexes: [0, 1, 2, 3] };

function startPlayer(
  changes: Partial<ShowState> = {},
  showSlide: ShowSlide = (_index, { onShown }) => onShown(),
) {
  const requestedIndexes: number[] = [];
  const player = new SlidePlayer(SLIDE_COUNT, { ...STATE, ...changes }, (index, callbacks) => {
    requestedIndexes.push(index);
    showSlide(index, callbacks);
  });
  player.handleTick();
  setInterval(() => player.handleTick(), TICK_INTERVAL_MS);
  return { player, requestedIndexes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a slide for secondsPerSlide', () => {
  const { requestedIndexes } = startPlayer();

  jest.advanceTimersByTime(5900);
  expect(requestedIndexes).toEqual([0]);

  jest.advanceTimersByTime(100);
  expect(requestedIndexes).toEqual([0, 1]);
});

it('waits on the title slide without autoplay', () => {
  const { requestedIndexes } = startPlayer({ isAutoplayEnabled: false });

  jest.advanceTimersByTime(60_000);

  expect(requestedIndexes).toEqual([0]);
});

it('keeps its progress during a pause', () => {
  const { player } = startPlayer();
  jest.advanceTimersByTime(3000);

  player.setPlaying(false);
  jest.advanceTimersByTime(60_000);

  expect(player.getProgress()).toBe(0.5);
});

it('applies a new duration to the current slide', () => {
  const { player, requestedIndexes } = startPlayer();

  player.setState({ ...STATE, secondsPerSlide: 3 });
  jest.advanceTimersByTime(3000);

  expect(requestedIndexes).toEqual([0, 1]);
});

it('plays when autoplay is turned on', () => {
  const { player } = startPlayer({ isAutoplayEnabled: false });

  player.setState(STATE);

  expect(player.isPlaying()).toBe(true);
});

it('stays paused through a state that leaves autoplay unchanged', () => {
  const { player } = startPlayer();
  player.setPlaying(false);

  player.setState(STATE);

  expect(player.isPlaying()).toBe(false);
});

it('holds a slide until the next one is ready', () => {
  const { player, requestedIndexes } = startPlayer({ readyIndexes: [0] });
  jest.advanceTimersByTime(60_000);

  player.setState({ ...STATE, readyIndexes: [0, 2] });
  jest.advanceTimersByTime(TICK_INTERVAL_MS);

  expect(requestedIndexes).toEqual([0, 2]);
});

it('skips a slide that fails', () => {
  const { requestedIndexes } = startPlayer({}, (index, { onShown, onFailed }) =>
    index === 1 ? onFailed() : onShown(),
  );

  jest.advanceTimersByTime(6000 + TICK_INTERVAL_MS);

  expect(requestedIndexes).toEqual([0, 1, 2]);
});

it('plays a video to its end, however long that takes', () => {
  const video = { setPlaying: jest.fn(), getProgress: jest.fn(() => 0.9) };
  const { requestedIndexes } = startPlayer({}, (index, { onShown }) =>
    onShown(index === 1 ? video : undefined),
  );

  jest.advanceTimersByTime(600_000);
  expect(requestedIndexes).toEqual([0, 1]);

  video.getProgress.mockReturnValue(1);
  jest.advanceTimersByTime(TICK_INTERVAL_MS);
  expect(requestedIndexes).toEqual([0, 1, 2]);
});

it('repeats the show with autoplay', () => {
  const { requestedIndexes } = startPlayer();

  jest.advanceTimersByTime(30_000);

  expect(requestedIndexes).toEqual([0, 1, 2, 3, 0, 1]);
});

it('plays the show once without autoplay', () => {
  const { player, requestedIndexes } = startPlayer({ isAutoplayEnabled: false });

  player.setPlaying(true);
  jest.advanceTimersByTime(600_000);

  expect(requestedIndexes).toEqual([0, 1, 2, 3, 0]);
});
