import type { ServiceContext } from '../ServiceContext';

const EMIT_INTERVAL_MS = 400;

interface SyncReporter {
  reportChanges(recordIds: string[]): void;
  reportStatusChange(): void;
  /** Emits the reported events now. */
  flush(): void;
}

/** Batches events, because each makes screens reload and a new phone can pull thousands of records. */
export function createSyncReporter(events: ServiceContext['events']): SyncReporter {
  const changedRecordIds: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    if (changedRecordIds.length > 0) {
      events.emit('recordsChanged', { recordIds: changedRecordIds.splice(0), source: 'sync' });
      events.emit('categoriesChanged');
    }
    events.emit('syncStatusChanged');
  }

  function reportStatusChange(): void {
    timer ??= setTimeout(flush, EMIT_INTERVAL_MS);
  }

  return {
    flush,
    reportStatusChange,
    reportChanges(recordIds) {
      changedRecordIds.push(...recordIds);
      reportStatusChange();
    },
  };
}
