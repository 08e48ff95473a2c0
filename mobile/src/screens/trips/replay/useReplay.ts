import { useEffect, useState } from 'react';

export const LEG_DURATION_MS = 1100;
const FRAME_INTERVAL_MS = 33;
const STOP_DURATION_MS = 1900;

export interface ReplayPosition {
  /** The stop that the route is heading for or has reached. */
  stopIndex: number;
  /** How much of the leg to that stop is drawn, from 0 to 1. */
  legProgress: number;
}

export interface Replay extends ReplayPosition {
  status: 'playing' | 'paused' | 'finished';
  /** Pauses, resumes or, at the end, starts again. */
  togglePlayback: () => void;
  seekToStop: (stopIndex: number) => void;
}

/** With reduced motion, each leg appears at once instead of being drawn. */
export function useReplay({
  stopCount,
  isMotionReduced,
}: {
  stopCount: number;
  isMotionReduced: boolean;
}): Replay {
  const [{ stopIndex, legProgress }, setPosition] = useState({ stopIndex: 0, legProgress: 1 });
  const [isPaused, setIsPaused] = useState(false);
  const isFinished = stopIndex === stopCount - 1 && legProgress === 1;

  useEffect(() => {
    if (isPaused || isFinished) {
      return;
    }
    const scheduledAt = Date.now();
    function drawFrame(): void {
      const step = (Date.now() - scheduledAt) / LEG_DURATION_MS;
      setPosition({ stopIndex, legProgress: Math.min(1, legProgress + step) });
    }
    function startNextLeg(): void {
      setPosition({ stopIndex: stopIndex + 1, legProgress: isMotionReduced ? 1 : 0 });
    }
    const timer =
      legProgress < 1
        ? setTimeout(drawFrame, FRAME_INTERVAL_MS)
        : setTimeout(startNextLeg, STOP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stopIndex, legProgress, isPaused, isFinished, isMotionReduced]);

  function seekToStop(targetIndex: number): void {
    setPosition({ stopIndex: targetIndex, legProgress: 1 });
  }

  function togglePlayback(): void {
    if (isFinished) {
      seekToStop(0);
    }
    setIsPaused(!isPaused && !isFinished);
  }

  const activeStatus = isPaused ? 'paused' : 'playing';
  const status = isFinished ? 'finished' : activeStatus;
  return { stopIndex, legProgress, status, togglePlayback, seekToStop };
}
