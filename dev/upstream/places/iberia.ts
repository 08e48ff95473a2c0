import type { SamplePlace } from './samplePlace';

export const IBERIA_PLACES: SamplePlace[] = [
  {
    title: 'Belém Tower',
    lat: 38.6916,
    lon: -9.216,
    radiusMeters: 100,
    address: { road: 'Avenida Brasília', postcode: '1400-038', city: 'Lisbon' },
    tags: {
      opening_hours: 'Tu-Su 09:30-17:30; Mo off',
      charge: '15 EUR',
      wheelchair: 'no',
      phone: '+351 21 555 0112',
    },
    rating: 4.5,
    summary:
      'King Manuel I had this limestone fort built in the Tagus between 1514 and 1519 to guard the approach to Lisbon. Carved ropes, armillary spheres and a small rhinoceros decorate its walls. It later served as a prison and a customs post.',
  },
  {
    title: 'Pena Palace',
    lat: 38.7876,
    lon: -9.3906,
    radiusMeters: 200,
    address: { road: 'Estrada da Pena', postcode: '2710-609', city: 'Sintra' },
    tags: {
      opening_hours: 'Mo-Su 09:30-18:30',
      charge: '20 EUR',
      wheelchair: 'limited',
      phone: '+351 21 555 0113',
    },
    website: 'https://www.parquesdesintra.pt',
    rating: 4.5,
    summary:
      'Ferdinand II bought a ruined monastery above Sintra in 1838 and grew it into a red and yellow summer palace. Gothic, Moorish and Manueline details meet on its gates and terraces. The park around it holds trees from several continents.',
  },
  {
    title: 'Dom Luís I Bridge',
    lat: 41.1399,
    lon: -8.6094,
    radiusMeters: 150,
    address: { road: 'Ponte Luís I', postcode: '4000-098', city: 'Porto' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'yes' },
    rating: 4.8,
    summary:
      'One iron arch of 172 metres carries two decks over the Douro, between Porto and the wine lodges of Gaia. Théophile Seyrig, a former partner of Gustave Eiffel, designed it, and it opened in 1886. Pedestrians share the upper deck with the metro.',
  },
  {
    title: 'Plaza de España, Seville',
    lat: 37.3772,
    lon: -5.9869,
    radiusMeters: 170,
    address: { road: 'Avenida de Isabel la Católica', postcode: '41013', city: 'Seville' },
    tags: { opening_hours: 'Mo-Su 08:00-22:00', fee: 'no', wheelchair: 'yes' },
    rating: 4.8,
    summary:
      'Aníbal González designed this half circle of brick and painted tile for the Ibero-American Exposition of 1929. Four bridges, one for each old kingdom of Spain, cross its canal. Tiled alcoves along the wall show scenes from the country’s provinces.',
  },
  {
    title: 'Alhambra',
    lat: 37.1765,
    lon: -3.5885,
    radiusMeters: 600,
    address: { road: 'Calle Real de la Alhambra', postcode: '18009', city: 'Granada' },
    tags: {
      opening_hours: 'Mo-Su 08:30-20:00',
      charge: '21 EUR',
      wheelchair: 'limited',
      phone: '+34 958 55 01 14',
    },
    website: 'https://www.alhambra-patronato.es',
    rating: 4.8,
    summary:
      'The Nasrid sultans of Granada ruled from this walled hill from the thirteenth century until 1492. Behind plain red walls, carved plaster and tile surround courts of still and running water. The gardens of the Generalife climb the next slope, with the Sierra Nevada beyond.',
  },
];
