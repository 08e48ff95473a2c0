import type { SamplePlace } from './samplePlace';

export const JAPAN_PLACES: SamplePlace[] = [
  {
    title: 'Tokyo Tower',
    lat: 35.6586,
    lon: 139.7454,
    radiusMeters: 100,
    address: { road: 'Shibakōen', house_number: '4-2-8', postcode: '105-0011', city: 'Tokyo' },
    tags: {
      opening_hours: 'Mo-Su 09:00-23:00',
      charge: '1500 JPY',
      wheelchair: 'yes',
      phone: '+81 3 5550 0107',
    },
    website: 'https://www.tokyotower.co.jp',
    rating: 4.5,
    summary:
      'This 333-metre lattice tower opened in 1958 to broadcast television across the Kantō plain, and became an emblem of Japan’s recovery. Aviation rules gave it its orange and white bands. On clear days both observation decks look as far as Mount Fuji.',
  },
  {
    title: 'Sensō-ji',
    lat: 35.714,
    lon: 139.7966,
    radiusMeters: 220,
    address: { road: 'Asakusa', house_number: '2-3-1', postcode: '111-0032', city: 'Tokyo' },
    tags: {
      opening_hours: 'Mo-Su 06:00-17:00',
      fee: 'no',
      wheelchair: 'yes',
      phone: '+81 3 5550 0108',
    },
    website: 'https://www.senso-ji.jp',
    rating: 4.6,
    summary:
      'Tokyo’s oldest temple honours a figure of Kannon that two fishermen are said to have netted in the Sumida River in 628. Visitors pass under the great lantern of the Thunder Gate and along a street of snack and craft stalls. The main hall was rebuilt after the air raids of 1945.',
  },
  {
    title: 'Arakurayama Sengen Park',
    lat: 35.5013,
    lon: 138.8014,
    radiusMeters: 200,
    address: { road: 'Asama', house_number: '2-4-1', postcode: '403-0011', city: 'Fujiyoshida' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'no' },
    rating: 4.7,
    summary:
      'Nearly 400 steps climb from a shrine to the five-storey Chureito Pagoda, a memorial to the town’s war dead. From the terrace behind it, the red roofs line up with Mount Fuji. Hundreds of cherry trees flower on the slope in April.',
  },
  {
    title: 'Fushimi Inari-taisha',
    lat: 34.9675,
    lon: 135.779,
    radiusMeters: 750,
    address: {
      road: 'Fukakusa Yabunouchichō',
      house_number: '68',
      postcode: '612-0882',
      city: 'Kyoto',
    },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'limited', phone: '+81 75 555 0109' },
    website: 'https://inari.jp',
    rating: 4.8,
    summary:
      'The head shrine of Inari, the deity of rice and trade, dates its founding to 711. Thousands of vermilion gates, each given by a business or family, form tunnels up the wooded mountain behind it. Stone foxes guard a circuit that takes two to three hours.',
  },
  {
    title: 'Kinkaku-ji',
    lat: 35.0394,
    lon: 135.7292,
    radiusMeters: 150,
    address: { road: 'Kinkakujichō', house_number: '1', postcode: '603-8361', city: 'Kyoto' },
    tags: {
      opening_hours: 'Mo-Su 09:00-17:00',
      charge: '500 JPY',
      wheelchair: 'limited',
      phone: '+81 75 555 0110',
    },
    website: 'https://www.shokoku-ji.jp/kinkakuji/',
    rating: 4.6,
    summary:
      'The shogun Ashikaga Yoshimitsu began this villa in 1397 and left it to become a Zen temple. Gold leaf covers the two upper floors of the pavilion, which is mirrored in a pond set with pine islands. The present building dates from 1955, five years after a novice burned the original.',
  },
  {
    title: 'Arashiyama',
    lat: 35.015,
    lon: 135.6735,
    radiusMeters: 700,
    address: { road: 'Saga Tenryūji', postcode: '616-8385', city: 'Kyoto' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'yes' },
    rating: 4.5,
    summary:
      'Courtiers were already boating beneath these hills on the western edge of Kyoto a thousand years ago. The district gathers around the long Togetsukyō bridge and the garden of Tenryū-ji. Behind the temple, a path runs through a grove of tall bamboo.',
  },
  {
    title: 'Itsukushima Shrine',
    lat: 34.2965,
    lon: 132.3192,
    radiusMeters: 250,
    address: {
      road: 'Miyajimachō',
      house_number: '1-1',
      postcode: '739-0588',
      city: 'Hatsukaichi',
    },
    tags: {
      opening_hours: 'Mo-Su 06:30-18:00',
      charge: '300 JPY',
      wheelchair: 'yes',
      phone: '+81 829 55 0111',
    },
    website: 'https://www.itsukushimajinja.jp',
    rating: 4.7,
    summary:
      'The halls and walkways of this shrine stand on piles in a cove of the sacred island of Miyajima. Taira no Kiyomori gave them their layout in the twelfth century. The great gate seems to float at high tide and can be reached on foot at low tide.',
  },
];
