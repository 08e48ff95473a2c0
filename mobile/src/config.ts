/** The app's settings, which the entry point hands to `App`. */
export interface AppConfig {
  apiUrl: string;
  /** The link that ends a shared blog. */
  storeUrl: string;
  /** A MapLibre style. Without one, the app draws its bundled base map. */
  mapStyleUrl?: string;
  mapStyleDarkUrl?: string;
}
