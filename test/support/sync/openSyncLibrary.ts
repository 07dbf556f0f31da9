import type { RecordDetail } from '@/services/records/types';
import type { SyncStatus } from '@/services/sync/syncStatus';

import { createFakeSyncNetwork, type FakeSyncNetwork } from '../../fakes/syncServer/createFakeSyncNetwork';
import { createFakeSyncServer, type FakeSyncServer } from '../../fakes/syncServer/createFakeSyncServer';
import { createTestAdapters } from '../createTestAdapters';
import { openTestLibrary, type TestLibrary, type TestLibraryOptions } from '../openTestLibrary';
import { signIn } from './signIn';

interface SyncLibrary extends TestLibrary {
  network: FakeSyncNetwork;
}

/** Opens a library that can reach `server`. Unless `isStarted`, it syncs only when the test says so. */
export async function openSyncLibrary(server: FakeSyncServer, options: TestLibraryOptions = {}): Promise<SyncLibrary> {
  const adapters = await createTestAdapters({ syncServerUrl: server.url });
  const network = createFakeSyncNetwork(server, adapters.files, adapters.fakes.connection);
  adapters.network = network;
  return Object.assign(await openTestLibrary({ isStarted: false, ...options, adapters }), { network });
}

/** Opens two libraries that are signed in to one account of a new fake server. */
export async function openSyncPair(
  options?: TestLibraryOptions,
): Promise<{ server: FakeSyncServer; first: SyncLibrary; second: SyncLibrary }> {
  const server = createFakeSyncServer();
  const [first, second] = [await openSyncLibrary(server, options), await openSyncLibrary(server, options)];
  for (const library of [first, second]) await signIn(library.services, server);
  return { server, first, second };
}

/** Syncs the libraries one after another, and returns the status of the last. */
export async function syncInOrder(...libraries: [TestLibrary, ...TestLibrary[]]): Promise<SyncStatus> {
  for (const { services } of libraries) await services.sync.syncNow();
  return libraries.at(-1)!.services.sync.getStatus();
}

/** Includes archived records. Sorted by title. */
export async function listRecords({ services }: Pick<TestLibrary, 'services'>): Promise<RecordDetail[]> {
  const rows = await services.context.database.getRows<{ id: string }>('SELECT id FROM record ORDER BY title');
  const records = await Promise.all(rows.map(({ id }) => services.records.getRecord(id)));
  return records.filter((record) => record !== null);
}

export async function listTitles(library: Pick<TestLibrary, 'services'>): Promise<string[]> {
  return (await listRecords(library)).map(({ title, isConflictCopy }) => (isConflictCopy ? `${title} (copy)` : title));
}
