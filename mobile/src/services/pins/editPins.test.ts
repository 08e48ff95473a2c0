import { createTestContext } from '../../../../dev/testing/testContext';
import { getPins } from '../../database/pins';
import { deletePin, savePin } from './editPins';

const DRAFT = { lat: 41.9, lon: 12.5, name: 'Gelato', note: 'Pistachio' };

it('saves a pin with its text trimmed', async () => {
  const { database } = await createTestContext();

  const id = await savePin(database, { ...DRAFT, name: ' Gelato ', note: 'Pistachio\n' });

  expect(await getPins(database)).toEqual([{ ...DRAFT, id }]);
});

it('replaces the pin with the same id', async () => {
  const { database } = await createTestContext();
  const id = await savePin(database, DRAFT);

  await savePin(database, { ...DRAFT, id, name: 'Espresso' });

  expect(await getPins(database)).toEqual([{ ...DRAFT, id, name: 'Espresso' }]);
});

it('wraps a longitude beyond the antimeridian', async () => {
  const { database } = await createTestContext();

  await savePin(database, { ...DRAFT, lon: 188 });

  expect(await getPins(database)).toMatchObject([{ lon: -172 }]);
});

it.each([
  ['a blank name', { name: '  ' }, 'Give your pin a name.'],
  ['a long name', { name: 'x'.repeat(61) }, 'A name can have up to 60 characters.'],
  ['a long note', { note: 'x'.repeat(501) }, 'A note can have up to 500 characters.'],
])('refuses %s', async (_description, changes, expectedMessage) => {
  const { database } = await createTestContext();

  await expect(savePin(database, { ...DRAFT, ...changes })).rejects.toThrow(expectedMessage);
});

it('deletes a pin', async () => {
  const { database } = await createTestContext();

  await deletePin(database, await savePin(database, DRAFT));

  expect(await getPins(database)).toEqual([]);
});

it('restores a deleted pin under its id', async () => {
  const { database } = await createTestContext();
  const id = await savePin(database, DRAFT);
  await deletePin(database, id);

  await savePin(database, { ...DRAFT, id });

  expect(await getPins(database)).toEqual([{ ...DRAFT, id }]);
});
