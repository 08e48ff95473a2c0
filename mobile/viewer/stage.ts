import { type Slide, STATE_FILE_NAME } from '../src/domain/tv/showFormat';
import type { SlideCallbacks } from '../src/domain/tv/SlidePlayer';
import { fetchJson, POLL_INTERVAL_MS } from './connection';
import { findElement, waitForLoad } from './dom';
import { createSlideElement } from './slideElement';
import { createVideoPlayback, loadVideo, releaseVideo } from './video';

/** Outlasts the transition of `.slide` in slide.css. */
const FADE_DURATION_MS = 900;

function removeSlideElement(element: Element): void {
  const video = element.querySelector('video');
  if (video) {
    releaseVideo(video);
  }
  element.parentNode?.removeChild(element);
}

function fadeInSlide(element: HTMLElement): void {
  const stage = findElement('.stage');
  const previousElement = stage.lastElementChild;
  stage.appendChild(element);
  // Forces a layout, without which the transition has no starting opacity.
  element.getBoundingClientRect();
  element.classList.add('is-visible');
  findElement('.notice-loading').hidden = true;
  if (previousElement) {
    previousElement.setAttribute('aria-hidden', 'true');
    setTimeout(() => removeSlideElement(previousElement), FADE_DURATION_MS);
  }
}

function loadImage(fileName: string | null, onSettled: (isLoaded: boolean) => void): void {
  if (fileName === null) {
    onSettled(false);
    return;
  }
  const image = new Image();
  waitForLoad(image, 'load', onSettled);
  image.src = fileName;
}

function showStill(slide: Slide, { onShown, onFailed }: SlideCallbacks): void {
  loadImage(slide.backdropFileName, () =>
    loadImage(slide.mediaFileName, isLoaded => {
      // The title and the closing slide are complete without a photo.
      if (isLoaded || slide.kind !== 'photo') {
        fadeInSlide(createSlideElement(slide));
        onShown();
      } else {
        onFailed();
      }
    }),
  );
}

function showVideo(slide: Slide, fileName: string, { onShown, onFailed }: SlideCallbacks): void {
  loadVideo(fileName, video => {
    if (video) {
      fadeInSlide(createSlideElement(slide, video));
      onShown(createVideoPlayback(video));
    } else {
      onFailed();
    }
  });
}

/** A slide fails only while the phone answers, so that a gap in the Wi-Fi skips nothing. */
export function showSlide(slide: Slide, callbacks: SlideCallbacks): void {
  function handleFailure(): void {
    fetchJson(STATE_FILE_NAME, state => {
      if (state) {
        callbacks.onFailed();
      } else {
        setTimeout(() => showSlide(slide, callbacks), POLL_INTERVAL_MS);
      }
    });
  }

  const attemptCallbacks = { onShown: callbacks.onShown, onFailed: handleFailure };
  if (slide.kind === 'video' && slide.mediaFileName !== null) {
    showVideo(slide, slide.mediaFileName, attemptCallbacks);
  } else {
    showStill(slide, attemptCallbacks);
  }
}
