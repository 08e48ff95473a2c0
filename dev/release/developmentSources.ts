const DEVELOPMENT_SOURCE = /^(dev|e2e)\/|(^|\/)node_modules\/react-native-web\//;

/** `sourcePath` is relative to the repository root. */
export function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_SOURCE.test(sourcePath);
}
