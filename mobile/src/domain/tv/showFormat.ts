export const MANIFEST_FILE_NAME = 'show.json';
export const STATE_FILE_NAME = 'state.json';
const MAX_SHORT_HEADING_LENGTH = 26;

export type SlideKind = 'title' | 'photo' | 'video' | 'closing';

/** File names are relative to the viewer page. */
export interface Slide {
  kind: SlideKind;
  overline: string;
  heading: string;
  /** The green full stop after `heading`, or empty when that ends in punctuation. */
  headingSuffix: string;
  caption: string;
  mediaFileName: string | null;
  backdropFileName: string | null;
  sketchFileName: string;
  /** The current stop, in fractions of the sketch's width and height. */
  marker: { x: number; y: number } | null;
}

/** Is written once. `slides` begins with the title slide and ends with the closing slide. */
export interface ShowManifest {
  title: string;
  slides: Slide[];
}

export interface PlaybackSettings {
  secondsPerSlide: number;
  isAutoplayEnabled: boolean;
}

/** Is rewritten whenever it changes, and polled by the viewer. */
export interface ShowState extends PlaybackSettings {
  /** The indexes in `slides` whose files exist, ascending. It only grows. */
  readyIndexes: number[];
}

/** The viewer page, by file name. */
export type ViewerFiles = Record<'index.html' | 'viewer.css' | 'viewer.js', string>;

/** Such a heading is set smaller, so that it leaves the photo visible. */
export function hasLongHeading(slide: Slide): boolean {
  return slide.heading.length > MAX_SHORT_HEADING_LENGTH;
}
