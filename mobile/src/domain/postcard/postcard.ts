import * as z from 'zod/mini';

import { getCountryName } from '../places/countries';
import type { PrintPhoto } from '../print/printPhoto';
import type { PhotoStyle } from '../records';

export const MAX_MESSAGE_LENGTH = 500;

export type PostcardSide = 'front' | 'back' | 'both';

export interface Postcard {
  photo: PrintPhoto;
  style: PhotoStyle;
  /** Printed over the photo, and above the message. */
  caption: string;
  message: string;
  side: PostcardSide;
}

export const postcardMessageSchema = z
  .string()
  .check(
    z.maxLength(MAX_MESSAGE_LENGTH, `A message can have up to ${MAX_MESSAGE_LENGTH} characters.`),
  );

/** "Greetings from Venice", or from the country for a photo outside cities. */
function suggestGreeting({ city, countryCode }: PrintPhoto): string {
  const placeName = city ?? (countryCode && getCountryName(countryCode));
  return placeName ? `Greetings from ${placeName}` : 'Wish you were here';
}

export function createPostcard(photo: PrintPhoto): Postcard {
  return { photo, style: 'normal', caption: suggestGreeting(photo), message: '', side: 'front' };
}
