import type { SyncClient, SyncSession } from '@/api/syncClient';

import type { ServiceContext } from '../ServiceContext';

export interface SyncProgress {
  direction: 'download' | 'upload';
  completedCount: number;
  totalCount: number;
  /** From 0 to 1. It includes the transferred share of the current record's files. */
  fraction: number;
}

/** A record, or a missing original, that could not sync while the server was answering. */
export interface SyncFailure {
  /** The id of the record or of the part. */
  id: string;
  /** Identifies the content that failed. Different content is tried at once; the same content waits for a retry. */
  revision: string;
  /** Null for a deletion or a version that is invalid. */
  title: string | null;
  /** True when `id` is a record that can be opened on this phone. */
  isLocalRecord?: boolean;
  error: unknown;
}

/** What the steps of one sync share. */
export interface SyncRun {
  context: ServiceContext;
  client: SyncClient;
  session: SyncSession;
  /** The failures of earlier runs, by id, whose retry is not due. */
  postponedFailures: ReadonlyMap<string, SyncFailure>;
  failures: Map<string, SyncFailure>;
  reportProgress(progress: SyncProgress): void;
  reportChanges(recordIds: string[]): void;
}

/** Reports the transferred share of one item's files, from 0 to 1. */
export type FractionListener = (fraction: number) => void;
