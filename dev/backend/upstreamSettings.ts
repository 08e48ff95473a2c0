import type { Environment } from './environment';

/** Points each upstream that `environment` leaves unset at the fake server. */
export function getUpstreamSettings(fakeUrl: string, environment: Environment): Environment {
  const urls = {
    MANGROVE_URL: `${fakeUrl}/mangrove`,
    NOMINATIM_URL: `${fakeUrl}/nominatim`,
    OPEN_METEO_URL: `${fakeUrl}/open-meteo`,
    WIKIDATA_URL: `${fakeUrl}/wikidata`,
    WIKIPEDIA_URL: `${fakeUrl}/wikipedia`,
  };
  // A real service keeps its rate limit and needs the developer's own UPSTREAM_CONTACT.
  const hasRealUpstream = Object.keys(urls).some(name => environment[name]);
  if (hasRealUpstream) {
    return urls;
  }
  return {
    ...urls,
    UPSTREAM_CONTACT: 'development@wayprint.invalid',
    MANGROVE_INTERVAL_SECONDS: '0',
    NOMINATIM_INTERVAL_SECONDS: '0',
    OPEN_METEO_INTERVAL_SECONDS: '0',
    WIKIMEDIA_INTERVAL_SECONDS: '0',
  };
}
