import type { ShowState } from './showFormat';

export const TICK_INTERVAL_MS = 100;
/** A longer gap between ticks means that the device was suspended, and the slide was not seen. */
const MAX_TICK_GAP_MS = 2000;

export interface VideoPlayback {
  setPlaying(isPlaying: boolean): void;
  /** From 0 to 1. It is 1 once the video has ended or failed. */
  getProgress(): number;
}

export interface SlideCallbacks {
  onShown: (video?: VideoPlayback) => void;
  onFailed: () => void;
}

/** Puts the slide at `index` on the screen, then calls exactly one of `callbacks`. */
export type ShowSlide = (index: number, callbacks: SlideCallbacks) => void;

/**
 * Decides when the next slide is due, for the viewer page and for a Cast receiver. The viewer
 * bundles it, so it uses ES5 APIs only: callbacks rather than promises.
 */
export class SlidePlayer {
  private readonly slideCount: number;
  private readonly showSlide: ShowSlide;
  private state: ShowState;
  private isPaused: boolean;
  /** The offset in `state.readyIndexes` of the latest requested slide. */
  private position = -1;
  private slideStatus: 'absent' | 'loading' | 'shown' = 'absent';
  private video: VideoPlayback | undefined;
  private elapsedMs = 0;
  private lastTickTime = Date.now();

  constructor(slideCount: number, state: ShowState, showSlide: ShowSlide) {
    this.slideCount = slideCount;
    this.state = state;
    this.showSlide = showSlide;
    this.isPaused = !state.isAutoplayEnabled;
  }

  isPlaying(): boolean {
    return !this.isPaused;
  }

  setPlaying(isPlaying: boolean): void {
    this.isPaused = !isPlaying;
    this.video?.setPlaying(isPlaying);
  }

  setState(state: ShowState): void {
    if (state.isAutoplayEnabled !== this.state.isAutoplayEnabled) {
      this.setPlaying(state.isAutoplayEnabled);
    }
    this.state = state;
  }

  /** How much of the slide on the screen has played, from 0 to 1. */
  getProgress(): number {
    const durationMs = this.state.secondsPerSlide * 1000;
    return this.video ? this.video.getProgress() : Math.min(1, this.elapsedMs / durationMs);
  }

  /** Call it every `TICK_INTERVAL_MS`. */
  handleTick(): void {
    const gapMs = Math.max(0, Math.min(Date.now() - this.lastTickTime, MAX_TICK_GAP_MS));
    this.lastTickTime = Date.now();
    const isRunning = this.slideStatus === 'shown' && !this.isPaused;
    if (isRunning) {
      this.elapsedMs += gapMs;
    }
    if (this.slideStatus === 'absent' || (isRunning && this.getProgress() >= 1)) {
      this.showNextSlide();
    }
  }

  private showNextSlide(): void {
    const { readyIndexes, isAutoplayEnabled } = this.state;
    if (readyIndexes[this.position] === this.slideCount - 1) {
      this.position = -1;
      this.setPlaying(isAutoplayEnabled);
    }
    if (this.position + 1 >= readyIndexes.length) {
      return;
    }
    this.position += 1;
    this.slideStatus = 'loading';
    this.showSlide(readyIndexes[this.position], {
      onShown: video => {
        this.slideStatus = 'shown';
        this.elapsedMs = 0;
        this.video = video;
        video?.setPlaying(!this.isPaused);
      },
      onFailed: () => {
        this.slideStatus = 'absent';
      },
    });
  }
}
