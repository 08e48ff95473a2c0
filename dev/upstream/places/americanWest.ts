import type { SamplePlace } from './samplePlace';

export const AMERICAN_WEST_PLACES: SamplePlace[] = [
  {
    title: 'Golden Gate Bridge',
    lat: 37.8199,
    lon: -122.4786,
    radiusMeters: 1600,
    address: { road: 'Golden Gate Bridge', postcode: '94129', city: 'San Francisco' },
    tags: {
      opening_hours: 'Mo-Su 05:00-21:00',
      fee: 'no',
      wheelchair: 'yes',
      phone: '+1 415 555 0115',
    },
    website: 'https://www.goldengate.org',
    rating: 4.8,
    summary:
      'When it opened in 1937, the 1,280-metre span across the mouth of San Francisco Bay was the longest in the world. Its orange paint was chosen to suit the headlands and to show in fog. The walk across takes about 40 minutes.',
  },
  {
    title: 'Yosemite Valley',
    lat: 37.733,
    lon: -119.605,
    radiusMeters: 7000,
    address: {
      road: 'Village Drive',
      house_number: '9035',
      postcode: '95389',
      city: 'Yosemite Village',
    },
    tags: { opening_hours: '24/7', charge: '35 USD', wheelchair: 'yes', phone: '+1 209 555 0116' },
    website: 'https://www.nps.gov/yose/',
    rating: 4.9,
    summary:
      'Glaciers deepened this stretch of the Merced River into a flat meadow between granite walls some 900 metres high. El Capitan stands at its entrance and Half Dome at its head. The waterfalls are fullest in May, and some run dry by late summer.',
  },
  {
    title: 'Grand Canyon',
    lat: 36.097,
    lon: -112.05,
    radiusMeters: 22000,
    address: { road: 'South Entrance Road', postcode: '86023', city: 'Grand Canyon Village' },
    tags: {
      opening_hours: '24/7',
      charge: '35 USD',
      wheelchair: 'limited',
      phone: '+1 928 555 0117',
    },
    website: 'https://www.nps.gov/grca/',
    rating: 4.9,
    summary:
      'The Colorado River has cut 446 kilometres of canyon, in places more than 1,800 metres deep, through the plateau of northern Arizona. The rock at the bottom is nearly two billion years old. It is a homeland of several Native nations and has been a national park since 1919.',
  },
  {
    title: 'Monument Valley',
    lat: 36.983,
    lon: -110.1,
    radiusMeters: 9000,
    address: { road: 'Monument Valley Road', postcode: '84536', city: 'Oljato-Monument Valley' },
    tags: {
      opening_hours: 'Mo-Su 07:00-19:00',
      charge: '8 USD',
      wheelchair: 'limited',
      phone: '+1 435 555 0118',
    },
    website: 'https://navajonationparks.org',
    rating: 4.8,
    summary:
      'Red sandstone buttes rise as much as 300 metres from the desert where Arizona meets Utah. The Navajo Nation runs the valley as a tribal park, with a dirt road that loops past the Mittens. John Ford’s westerns made its skyline known around the world.',
  },
];
