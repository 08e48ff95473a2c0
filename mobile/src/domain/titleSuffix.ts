const ENDS_IN_PUNCTUATION = /[.!?…。]$/;

/** The app's green full stop, unless `title` already ends in punctuation. */
export function getTitleSuffix(title: string): string {
  return ENDS_IN_PUNCTUATION.test(title) ? '' : '.';
}
