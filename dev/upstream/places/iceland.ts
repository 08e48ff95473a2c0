import type { SamplePlace } from './samplePlace';

export const ICELAND_PLACES: SamplePlace[] = [
  {
    title: 'Hallgrímskirkja',
    lat: 64.1418,
    lon: -21.9267,
    address: { road: 'Hallgrímstorg', house_number: '1', postcode: '101', city: 'Reykjavík' },
    tags: {
      opening_hours: 'Mo-Su 09:00-20:00',
      charge: '1400 ISK',
      wheelchair: 'yes',
      phone: '+354 555 0106',
    },
    website: 'https://www.hallgrimskirkja.is',
    rating: 4.6,
    summary:
      'Guðjón Samúelsson shaped the wings of this concrete church after Iceland’s basalt columns. Building lasted from 1945 to 1986. A lift climbs the 74-metre tower for a view over the coloured roofs of Reykjavík and the bay.',
  },
  {
    title: 'Gullfoss',
    lat: 64.3271,
    lon: -20.1199,
    radiusMeters: 400,
    address: { road: 'Biskupstungnabraut', postcode: '846', city: 'Bláskógabyggð' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'limited' },
    website: 'https://gullfoss.is',
    rating: 4.8,
    summary:
      'The glacial river Hvítá falls 32 metres here in two steps, then disappears sideways into a narrow gorge. Sigríður Tómasdóttir, a farmer’s daughter, fought plans to dam it in the early twentieth century. It has been a nature reserve since 1979.',
  },
  {
    title: 'Skógafoss',
    lat: 63.5321,
    lon: -19.5114,
    radiusMeters: 400,
    address: { road: 'Skógafossvegur', postcode: '861', city: 'Skógar' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'limited' },
    rating: 4.8,
    summary:
      'The river Skógá drops 60 metres in one curtain over a cliff that was once the coast. Flat gravel lets visitors walk into the spray, which holds a rainbow on most sunny days. A staircase beside it begins the mountain trail to Þórsmörk.',
  },
  {
    title: 'Reynisfjara',
    lat: 63.4035,
    lon: -19.048,
    radiusMeters: 800,
    address: { road: 'Reynishverfisvegur', postcode: '871', city: 'Vík' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'no' },
    rating: 4.7,
    summary:
      'This beach of black volcanic pebbles lies below a wall of basalt columns, with the Reynisdrangar sea stacks offshore. Puffins nest on the cliffs in summer. Single waves can run far higher up the sand than the rest, so warning lights mark how close it is safe to go.',
  },
  {
    title: 'Jökulsárlón',
    lat: 64.062,
    lon: -16.2,
    radiusMeters: 2800,
    address: { road: 'Þjóðvegur', postcode: '781', city: 'Hornafjörður' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'limited' },
    website: 'https://www.vatnajokulsthjodgardur.is',
    rating: 4.9,
    summary:
      'The lagoon appeared in the 1930s as an outlet of the Vatnajökull ice cap drew back from the sea, and it is now Iceland’s deepest lake. Icebergs drift across it for months before the tide carries them out. Seals fish in the channel, and clear pieces of ice wash up on the black beach.',
  },
  {
    title: 'Goðafoss',
    lat: 65.6828,
    lon: -17.5502,
    radiusMeters: 300,
    address: { road: 'Goðafossvegur', postcode: '645', city: 'Fosshóll' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'yes' },
    rating: 4.8,
    summary:
      'The Skjálfandafljót pours 12 metres over a horseshoe of old lava beside the ring road. Tradition says that the lawspeaker Þorgeir threw his carved gods into it after Iceland adopted Christianity around the year 1000. Paths lead to viewpoints on both banks.',
  },
  {
    title: 'Kirkjufell',
    lat: 64.94,
    lon: -23.306,
    radiusMeters: 1700,
    address: { road: 'Snæfellsnesvegur', postcode: '350', city: 'Grundarfjörður' },
    tags: { wheelchair: 'limited' },
    rating: 4.6,
    summary:
      'Glaciers on either side carved this 463-metre mountain out of stacked layers of lava and sediment. From the town it is a long ridge, and from the small waterfall to its south it narrows to a spire. Its name means church mountain.',
  },
];
