import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { openSqlite } from '@/device/native/openSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@/device/native/fileStore', () => ({ fileStore: {}, prepareLibraryDirectory: jest.fn() }));

/** Each statement returns its parameters as rows. `calls` lists the calls that reach SQLite. */
async function openConnection() {
  const calls: string[] = [];
  const database = {
    async prepareAsync() {
      calls.push('prepare');
      return {
        executeAsync: async (rows: unknown[]) => ({ changes: 2, lastInsertRowId: 7, getAllAsync: async () => rows }),
        finalizeAsync: async () => calls.push('finalize'),
      };
    },
    closeAsync: async () => calls.push('close'),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValueOnce(database as unknown as SQLiteDatabase);
  return { calls, connection: await openSqlite() };
}

it('binds new parameters to a statement that it has prepared before', async () => {
  const { calls, connection } = await openConnection();
  await connection.getRows('SELECT ?', [1]);

  expect(await connection.getRows('SELECT ?', [2])).toEqual([2]);
  expect(calls).toEqual(['prepare']);
});

it('reports the changes of a write', async () => {
  const { connection } = await openConnection();

  expect(await connection.run('DELETE FROM record')).toEqual({ changeCount: 2, lastRowId: 7 });
});

it('finalizes its statements before it closes', async () => {
  const { calls, connection } = await openConnection();
  await connection.getRows('SELECT 1');

  await connection.close();

  expect(calls).toEqual(['prepare', 'finalize', 'close']);
});
