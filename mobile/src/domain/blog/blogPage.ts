import type { Stop } from '../records';
import type { Photo } from '../trips/tripSummary';

export const BLOG_PAGE_SIZE = 50;

export interface BlogPhoto extends Photo {
  stop: Stop;
}

/** A run of consecutive photos. The blog never loads a whole trip. */
export interface BlogPage {
  /** The index of `photos[0]` among the trip's visible photos. */
  firstIndex: number;
  photos: BlogPhoto[];
}

/** The `firstIndex` of the page that holds the photo at `index`. */
export function getPageFirstIndex(index: number): number {
  return index - (index % BLOG_PAGE_SIZE);
}
