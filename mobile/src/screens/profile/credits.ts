export interface Credit {
  name: string;
  purpose: string;
  license: string;
  url: string;
}

export const BUNDLED_DATA_CREDITS: Credit[] = [
  {
    name: 'GeoNames',
    purpose: 'Towns and districts, selected and repacked',
    license: 'CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    name: 'Natural Earth',
    purpose: 'The base map, through World Atlas (ISC)',
    license: 'Public domain',
    url: 'https://www.naturalearthdata.com/about/terms-of-use/',
  },
  {
    name: 'geo-maps',
    purpose: 'Country borders, © OpenStreetMap contributors',
    license: 'ODbL',
    url: 'https://github.com/simonepri/geo-maps',
  },
  {
    name: 'Country Coder',
    purpose: 'Country names and codes',
    license: 'ISC',
    url: 'https://github.com/rapideditor/country-coder',
  },
  {
    name: 'Timezone Boundary Builder',
    purpose: 'Time zones, © OpenStreetMap contributors, through tz-lookup (CC0)',
    license: 'ODbL',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  {
    name: 'Wikidata',
    purpose: 'Place details, and checks of our landmarks',
    license: 'CC0',
    url: 'https://www.wikidata.org/wiki/Wikidata:Licensing',
  },
];

export const ONLINE_DATA_CREDITS: Credit[] = [
  {
    name: '© OpenStreetMap contributors',
    purpose: 'Addresses, opening hours and street maps',
    license: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'Wikipedia',
    purpose: 'Articles about places',
    license: 'CC BY-SA 4.0',
    url: 'https://en.wikipedia.org/wiki/Wikipedia:Copyrights',
  },
  {
    name: 'Mangrove Reviews',
    purpose: 'Ratings. Some reviews are CC BY-SA 4.0',
    license: 'CC BY 4.0',
    url: 'https://mangrove.reviews/terms',
  },
  {
    name: 'Open-Meteo',
    purpose: 'Weather',
    license: 'CC BY 4.0',
    url: 'https://open-meteo.com',
  },
];

export const DESIGN_CREDITS: Credit[] = [
  {
    name: 'Bricolage Grotesque',
    purpose: 'Typeface',
    license: 'OFL 1.1',
    url: 'https://github.com/ateliertriay/bricolage',
  },
  {
    name: 'JetBrains Mono',
    purpose: 'Typeface',
    license: 'OFL 1.1',
    url: 'https://github.com/JetBrains/JetBrainsMono',
  },
  {
    name: 'Lucide',
    purpose: 'Icons, some from Feather (MIT)',
    license: 'ISC',
    url: 'https://lucide.dev/license',
  },
  {
    name: 'Circle Flags',
    purpose: 'Flags',
    license: 'MIT',
    url: 'https://github.com/HatScripts/circle-flags',
  },
  {
    name: 'MapLibre',
    purpose: 'Map drawing',
    license: 'BSD 2-Clause, MIT',
    url: 'https://maplibre.org',
  },
];
