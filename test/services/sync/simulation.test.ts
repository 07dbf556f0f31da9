import { createSimulatedDevice, type StorageFault } from '../../../bench/support/sync/createSimulatedDevice';
import { hasExactFiles, readVersions, serializeVersions } from '../../../bench/support/sync/compareDevices';
import { createSeededRandom } from '../../../bench/support/sync/seededRandom';
import { simulateSync } from '../../../bench/support/sync/simulateSync';
import { saveRecord } from '../../../dev/samples/saveRecord';
import { createFakeSyncServer } from '../../fakes/syncServer/createFakeSyncServer';
import { takeConsoleProblems } from '../../support/consoleProblems';
import { createTestAdapters } from '../../support/createTestAdapters';
import { editRecord } from '../../support/sync/editRecord';
import { listTitles } from '../../support/sync/openSyncLibrary';
import { EMAIL, signIn } from '../../support/sync/signIn';
import { createTextFile } from '../../support/testFiles';

test.each([1, 2, 3, 4, 5, 6])('three devices with faults converge and lose nothing (seed %i)', async (seed) => {
  const result = await simulateSync(await createTestAdapters(), seed);
  expect(result).toMatchObject({ divergedRunCount: 0, lostEditCount: 0, spuriousCopyCount: 0 });
  expect(result.editCount).toBeGreaterThan(0);
});

test.each<StorageFault>(['kill', 'diskFull'])(
  'a sync that merges a conflict and a deletion loses nothing at any step (%s)',
  async (fault) => {
    const adapters = await createTestAdapters();
    const { createUuid } = createSeededRandom(1);

    /** Returns false when the sync has fewer writes than `writeCount`. */
    async function checkFaultAfter(writeCount: number): Promise<boolean> {
      const server = createFakeSyncServer();
      const other = await createSimulatedDevice(adapters, server, createUuid);
      const device = await createSimulatedDevice(adapters, server, createUuid);
      const lease = await saveRecord(other.services, { title: 'Lease', files: [createTextFile('old')] });
      const bill = await saveRecord(other.services, { title: 'Bill', files: [createTextFile('bill')] });
      for (const { services } of [other, device]) await signIn(services, server).then(() => services.sync.syncNow());
      await editRecord(device.services, lease.id, { title: 'Local' });
      other.system.advanceTime(1_000);
      await editRecord(other.services, lease.id, { title: 'Remote' }, ({ id, parts }) =>
        other.services.drafts.addText(id, 'new', parts[0]?.id),
      );
      await other.services.records.deleteRecord(bill.id);
      await other.services.sync.syncNow();

      const hasOccurred = await device.syncWithFault(fault, writeCount);
      await device.relaunch();
      await device.services.sync.syncNow();
      expect(await listTitles(device)).toEqual(['Local (copy)', 'Remote']);
      expect(serializeVersions(await readVersions(device))).toBe(serializeVersions(server.getVersions(EMAIL)));
      expect(await hasExactFiles(device)).toBe(true);
      await Promise.all([other.close(), device.close()]);
      return hasOccurred;
    }

    let writeCount = 0;
    while (await checkFaultAfter(writeCount)) writeCount++;
    expect(writeCount).toBeGreaterThan(30);
    for (const problem of takeConsoleProblems()) expect(problem).toContain('Purging deleted content');
  },
  180_000,
);
