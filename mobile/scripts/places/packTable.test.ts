import { range } from 'es-toolkit';

import { readValue } from '../../src/domain/places/packedTable';
import { packTable } from './packTable';

const KEYS = range(20, 0, -2);
const createValue = (key: number) => [key, 'Þingvellir'.repeat(10_000)];
const TABLE = packTable(KEYS.map(key => [key, createValue(key)]));

it('splits a large table into chunks', () => {
  expect(TABLE.length).toBeGreaterThan(1);
});

it('keeps the value of each key', () => {
  expect(KEYS.map(key => readValue(TABLE, key))).toEqual(KEYS.map(createValue));
});

it.each([1, 9, 21])('has no value for the missing key %i', key => {
  expect(readValue(TABLE, key)).toBeUndefined();
});
