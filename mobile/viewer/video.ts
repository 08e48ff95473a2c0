import type { VideoPlayback } from '../src/domain/tv/SlidePlayer';
import { waitForLoad } from './dom';

const STALL_TIMEOUT_MS = 15000;

/** Frees the decoder, of which a TV has few, and ends the download. */
export function releaseVideo(video: HTMLVideoElement): void {
  video.removeAttribute('src');
  video.load();
}

/** Calls `onSettled` with null for a video that this browser cannot play. */
export function loadVideo(
  fileName: string,
  onSettled: (video: HTMLVideoElement | null) => void,
): void {
  const video = document.createElement('video');
  waitForLoad(video, 'loadedmetadata', isLoaded => {
    // A browser without the codec, often HEVC, loads the sound alone and reports a width of 0.
    if (isLoaded && video.videoWidth > 0) {
      onSettled(video);
    } else {
      releaseVideo(video);
      onSettled(null);
    }
  });
  video.setAttribute('playsinline', '');
  video.preload = 'auto';
  video.src = fileName;
}

function startVideo(video: HTMLVideoElement): void {
  // An old browser returns no promise.
  const playback = video.play() as Promise<void> | undefined;
  playback?.catch((error: Error) => {
    // A browser refuses sound until someone has clicked or pressed a key on the page.
    if (error.name === 'NotAllowedError' && !video.muted) {
      video.muted = true;
      startVideo(video);
    }
  });
}

export function createVideoPlayback(video: HTMLVideoElement): VideoPlayback {
  let shouldPlay = false;
  let lastActivityTime = Date.now();
  video.addEventListener('timeupdate', () => {
    lastActivityTime = Date.now();
  });

  return {
    setPlaying(isPlaying) {
      shouldPlay = isPlaying;
      lastActivityTime = Date.now();
      if (isPlaying && !video.ended) {
        video.muted = false;
        startVideo(video);
      } else {
        video.pause();
      }
    },
    getProgress() {
      const hasStalled = shouldPlay && Date.now() - lastActivityTime > STALL_TIMEOUT_MS;
      return video.ended || video.error || hasStalled ? 1 : video.currentTime / video.duration;
    },
  };
}
