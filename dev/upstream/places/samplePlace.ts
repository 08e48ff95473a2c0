/** Hours, fees, phone numbers and ratings are plausible sample values, not current facts. */
export interface SamplePlace {
  /** The title of the English Wikipedia article. */
  title: string;
  lat: number;
  lon: number;
  /** How far from its coordinates a large site extends. */
  radiusMeters?: number;
  address: { road: string; house_number?: string; postcode: string; city: string };
  /** OpenStreetMap tags. */
  tags: Record<string, string>;
  website?: string;
  /** From 4 to 5. */
  rating: number;
  summary: string;
}
