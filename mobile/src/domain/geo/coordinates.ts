/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}
