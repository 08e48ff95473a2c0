import type { SamplePlace } from './samplePlace';

export const ITALY_PLACES: SamplePlace[] = [
  {
    title: 'Colosseum',
    lat: 41.8902,
    lon: 12.4922,
    address: { road: 'Piazza del Colosseo', house_number: '1', postcode: '00184', city: 'Rome' },
    tags: {
      opening_hours: 'Mo-Su 08:30-19:15',
      charge: '18 EUR',
      wheelchair: 'yes',
      phone: '+39 06 5550 0101',
    },
    website: 'https://colosseo.it',
    rating: 4.8,
    summary:
      'The Flavian emperors raised this oval arena on the drained lake of Nero’s palace and opened it in AD 80 with a hundred days of games. Some 50,000 spectators found their seats through numbered arches, while lifts brought animals and scenery up from two storeys of tunnels. Earthquakes and stone robbers later took the southern half of the outer wall.',
  },
  {
    title: 'Roman Forum',
    lat: 41.8922,
    lon: 12.4852,
    radiusMeters: 200,
    address: {
      road: 'Via della Salara Vecchia',
      house_number: '5',
      postcode: '00186',
      city: 'Rome',
    },
    tags: {
      opening_hours: 'Mo-Su 09:00-19:15',
      charge: '18 EUR',
      wheelchair: 'limited',
      phone: '+39 06 5550 0101',
    },
    website: 'https://colosseo.it',
    rating: 4.7,
    summary:
      'For about a thousand years Romans came to this valley below the Palatine to vote, trade, plead cases and watch triumphs pass. The Senate house, the Temple of Saturn and the arches of Titus and Septimius Severus still line the Sacred Way. Before the excavations of the nineteenth century, cattle grazed among the half-buried columns.',
  },
  {
    title: 'Trevi Fountain',
    lat: 41.9009,
    lon: 12.4833,
    address: { road: 'Piazza di Trevi', postcode: '00187', city: 'Rome' },
    tags: { opening_hours: 'Mo-Su 09:00-22:00', charge: '2 EUR', wheelchair: 'limited' },
    rating: 4.7,
    summary:
      'Nicola Salvi turned the whole side of a palace into a travertine cliff, from which Oceanus rides out behind two sea horses. The fountain was finished in 1762 and is still fed by an aqueduct of 19 BC. A coin thrown over the shoulder is said to bring a return to Rome, and the coins go to charity.',
  },
  {
    title: 'Pantheon, Rome',
    lat: 41.8986,
    lon: 12.4769,
    address: { road: 'Piazza della Rotonda', postcode: '00186', city: 'Rome' },
    tags: {
      opening_hours: 'Mo-Su 09:00-19:00',
      charge: '5 EUR',
      wheelchair: 'yes',
      phone: '+39 06 5550 0102',
    },
    website: 'https://www.pantheonroma.com',
    rating: 4.8,
    summary:
      'Completed under Hadrian around AD 125, this temple survived almost whole because it became a church in 609. Its concrete dome spans 43 metres without reinforcement and is exactly as high as it is wide. Daylight, and rain, enter through one round opening at the top.',
  },
  {
    title: "St. Peter's Basilica",
    lat: 41.9022,
    lon: 12.4534,
    radiusMeters: 200,
    address: { road: 'Piazza San Pietro', postcode: '00120', city: 'Vatican' },
    tags: {
      opening_hours: 'Mo-Su 07:00-19:00',
      fee: 'no',
      wheelchair: 'yes',
      phone: '+39 06 5550 0103',
    },
    website: 'https://www.basilicasanpietro.va',
    rating: 4.9,
    summary:
      'The church above the traditional grave of the apostle Peter took 120 years to build and was consecrated in 1626. Bramante began it, Michelangelo designed the dome, and Bernini added the bronze canopy and the colonnades of the square. A climb of 551 steps leads to the lantern and a view across Rome.',
  },
  {
    title: 'Florence Cathedral',
    lat: 43.7731,
    lon: 11.256,
    radiusMeters: 90,
    address: { road: 'Piazza del Duomo', postcode: '50122', city: 'Florence' },
    tags: {
      opening_hours: 'Mo-Sa 10:15-15:45; Su off',
      fee: 'no',
      wheelchair: 'yes',
      phone: '+39 055 555 0104',
    },
    website: 'https://duomo.firenze.it',
    rating: 4.8,
    summary:
      'Florence began Santa Maria del Fiore in 1296, long before anyone knew how to roof its crossing. Filippo Brunelleschi closed the gap in 1436 with two nested shells of brick, built without a supporting frame. Giotto’s bell tower stands beside it in the same white, green and pink marble.',
  },
  {
    title: 'Ponte Vecchio',
    lat: 43.768,
    lon: 11.2531,
    address: { road: 'Ponte Vecchio', postcode: '50125', city: 'Florence' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'yes' },
    rating: 4.6,
    summary:
      'Shops have hung over the Arno from these three arches since 1345. Butchers held them until a grand duke, whose private corridor runs above, replaced them with goldsmiths. It was the only bridge in Florence left standing in August 1944.',
  },
  {
    title: 'Leaning Tower of Pisa',
    lat: 43.723,
    lon: 10.3966,
    radiusMeters: 100,
    address: { road: 'Piazza del Duomo', postcode: '56126', city: 'Pisa' },
    tags: {
      opening_hours: 'Mo-Su 09:00-20:00',
      charge: '20 EUR',
      wheelchair: 'no',
      phone: '+39 050 555 0105',
    },
    website: 'https://www.opapisa.it',
    rating: 4.6,
    summary:
      'The bell tower of Pisa’s cathedral began to sink into soft ground a few years after work started in 1173. Later builders made the upper floors taller on one side, which gave it a slight curve. Engineers eased the tilt back to about four degrees by removing soil, and it reopened in 2001.',
  },
  {
    title: 'Rialto Bridge',
    lat: 45.438,
    lon: 12.3359,
    address: { road: 'Sestiere San Polo', postcode: '30125', city: 'Venice' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'no' },
    rating: 4.6,
    summary:
      'After its wooden predecessors burned or collapsed, Venice crossed the Grand Canal in stone in 1591. Antonio da Ponte’s single arch rests on thousands of timber piles and carries two rows of shops. Until 1854 it was the only way over the canal on foot.',
  },
  {
    title: 'Piazza San Marco',
    lat: 45.434,
    lon: 12.3384,
    radiusMeters: 80,
    address: { road: 'Piazza San Marco', postcode: '30124', city: 'Venice' },
    tags: { opening_hours: '24/7', fee: 'no', wheelchair: 'yes' },
    rating: 4.7,
    summary:
      'The only square in Venice that is called a piazza was the ceremonial centre of the republic. Long arcades lead to the mosaics of St Mark’s Basilica and a bell tower that was rebuilt after it fell in 1902. It lies so low that high tides reach it first.',
  },
];
