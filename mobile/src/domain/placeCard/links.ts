const WEB_URL = /^https?:\/\/(?:[^\s/\\?#]*@)?(?:www\.)?([^\s/\\?#:]+)/i;

/** "colosseo.it". Null unless the scheme of `url` is http or https. */
export function getWebsiteHost(url: string): string | null {
  return WEB_URL.exec(url)?.[1].toLowerCase() ?? null;
}

/** Dials the first number of a list. Null when that has no digit. */
export function createPhoneUrl(phoneNumbers: string): string | null {
  const [phoneNumber] = phoneNumbers.split(/[;,]/);
  return /\d/.test(phoneNumber) ? `tel:${phoneNumber.replace(/[^\d+]/g, '')}` : null;
}

/** Links come from public directories, and any other scheme could start an arbitrary app. */
export function isAllowedUrl(url: string): boolean {
  return getWebsiteHost(url) !== null || url === createPhoneUrl(url);
}
