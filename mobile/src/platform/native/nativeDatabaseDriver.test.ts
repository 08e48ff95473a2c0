import { open } from '@op-engineering/op-sqlite';

import { createNativeDatabaseDriver } from './nativeDatabaseDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const openConnection = open as jest.Mock;
const connection = { execute: jest.fn(), executeSync: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  openConnection.mockReturnValue(connection);
  connection.execute.mockResolvedValue({ rowsAffected: 0, rows: [{ tripCount: 2 }] });
});

it('resolves with the rows of a statement', async () => {
  const rows = await createNativeDatabaseDriver().executeSql('SELECT ? AS tripCount', [2]);

  expect(connection.execute).toHaveBeenCalledWith('SELECT ? AS tripCount', [2]);
  expect(rows).toEqual([{ tripCount: 2 }]);
});

it('enables write-ahead logging', async () => {
  await createNativeDatabaseDriver().executeSql('SELECT 1', []);

  expect(connection.executeSync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

it('keeps temporary tables in memory', async () => {
  await createNativeDatabaseDriver().executeSql('SELECT 1', []);

  expect(connection.executeSync).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY');
});

it('runs every statement on one connection', async () => {
  const driver = createNativeDatabaseDriver();

  await driver.executeSql('BEGIN', []);
  await driver.executeSql('COMMIT', []);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

it('opens the database again after a failure', async () => {
  const driver = createNativeDatabaseDriver();
  openConnection.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(driver.executeSql('SELECT 1', [])).rejects.toThrow('unable to open');
  await expect(driver.executeSql('SELECT 1', [])).resolves.toHaveLength(1);
});
