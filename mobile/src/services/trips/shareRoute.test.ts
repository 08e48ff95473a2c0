import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { existsSync } from 'node:fs';

import { createTestPage, createTestSource } from '../../../../dev/testing/printFixtures';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../../dev/testing/testContext';
import { getVisiblePhotos } from '../../database/photos';
import { setPhotosHidden } from '../photos/editPhotos';
import { exportBook } from '../print/exportBook';
import { shareRoute } from './shareRoute';

async function exportAndParse(context: TestContext, tripId: string) {
  await shareRoute(context, tripId);
  const xml = Buffer.from(context.device.shareSheet.shares[0].files[0].bytes).toString();
  const [track, ...waypoints] = gpx(new DOMParser().parseFromString(xml, 'text/xml')).features;
  return { track, waypoints };
}

it('exports each stop as a named, timed waypoint', async () => {
  const context = await createTestContext();

  const { waypoints } = await exportAndParse(context, await createTestTrip(context));

  expect(waypoints.map(waypoint => waypoint.properties)).toMatchObject([
    { name: 'Eiffel Tower', time: '2026-05-10T08:00:00.000Z' },
    { name: 'Colosseum', time: '2026-05-13T08:00:00.000Z' },
    { name: 'Trevi Fountain', time: '2026-05-14T16:00:00.000Z' },
  ]);
});

it('exports a track through the stops', async () => {
  const context = await createTestContext();

  const { track } = await exportAndParse(context, await createTestTrip(context));

  expect(track.geometry).toEqual({
    type: 'LineString',
    coordinates: [
      [2.2945, 48.8584],
      [12.4922, 41.8902],
      [12.4833, 41.9009],
    ],
  });
});

it('leaves out a hidden stop', async () => {
  const context = await createTestContext();
  const tripId = await createTestTrip(context);
  const treviPhoto = (await getVisiblePhotos(context.database, tripId))[5];
  await setPhotosHidden(context.database, { tripId, photoIds: [treviPhoto.id], hidden: true });

  const { waypoints } = await exportAndParse(context, tripId);

  expect(waypoints.map(waypoint => waypoint.properties?.name)).toEqual([
    'Eiffel Tower',
    'Colosseum',
  ]);
});

it.each([
  ['markup', '<b>Tom & "Łódź"</b> 🏔️', '<b>Tom & "Łódź"</b> 🏔️'],
  ['a control character', 'Paris\u0007Rome', 'Paris Rome'],
])('writes a title with %s as text', async (_description, title, expectedName) => {
  const context = await createTestContext();

  const { track } = await exportAndParse(context, await createTestTrip(context, { title }));

  expect(track.properties?.name).toBe(expectedName);
});

it('keeps an exported PDF, which another app can still be reading', async () => {
  const context = await createTestContext();
  const request = {
    source: createTestSource([]),
    pages: [createTestPage('map', [])],
    distanceUnit: 'km' as const,
    isForPrintShop: false,
  };
  const { path } = await exportBook(context.device, request);

  await shareRoute(context, await createTestTrip(context));

  expect(existsSync(path)).toBe(true);
});
