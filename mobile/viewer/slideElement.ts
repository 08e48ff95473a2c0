import { hasLongHeading, type Slide } from '../src/domain/tv/showFormat';
import { findElement } from './dom';

/** Old TV browsers have `background-size`, but no `object-fit`. */
function setBackgroundImage(element: HTMLElement, fileName: string | null): void {
  if (fileName !== null) {
    element.style.backgroundImage = `url("${fileName}")`;
  }
}

export function createSlideElement(slide: Slide, video?: HTMLVideoElement): HTMLElement {
  const element = findElement('.template .slide').cloneNode(true) as HTMLElement;
  element.classList.add(`slide-${slide.kind}`);
  if (hasLongHeading(slide)) {
    element.classList.add('has-long-heading');
  }

  findElement('.overline', element).textContent = slide.overline;
  findElement('.heading-text', element).textContent = slide.heading;
  findElement('.heading-suffix', element).textContent = slide.headingSuffix;
  findElement('.caption', element).textContent = slide.caption;

  setBackgroundImage(findElement('.backdrop', element), slide.backdropFileName);
  if (video) {
    findElement('.media', element).appendChild(video);
  } else {
    setBackgroundImage(findElement('.media', element), slide.mediaFileName);
  }

  findElement('.sketch-image', element).setAttribute('src', slide.sketchFileName);
  const marker = findElement('.marker', element);
  marker.hidden = slide.marker === null;
  if (slide.marker) {
    marker.style.left = `${100 * slide.marker.x}%`;
    marker.style.top = `${100 * slide.marker.y}%`;
  }
  return element;
}
