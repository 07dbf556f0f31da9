import { injectFaults } from '../../bench/support/faults/injectFaults';
import { SCENARIOS } from '../../bench/support/faults/scenarios';
import { takeConsoleProblems } from '../support/consoleProblems';

// `npm run evaluate -- faults` also covers the slower operations.
test.each(['import', 'save', 'edit', 'delete'])(
  'a kill or a full disk at any step of %s loses nothing',
  async (name) => {
    const { killCount, fullDiskCount, ...faultCounts } = await injectFaults(SCENARIOS[name]!);
    takeConsoleProblems();

    expect(Math.min(killCount, fullDiskCount)).toBeGreaterThan(10);
    expect(faultCounts).toEqual({ lostRecordCount: 0, orphanFileCount: 0, hashMismatchCount: 0, unrecoveredCount: 0 });
  },
  300_000,
);
