// The queue's state changes. Every function runs inside its caller's transaction.
import {
  deleteIndexJob,
  selectNextIndexJob,
  updateIndexJob,
  updateIndexState,
  type IndexJob,
} from '@/db/repositories/indexJobRepository';
import { selectPart } from '@/db/repositories/partRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import type { StoredPart } from '../records/types';
import type { ServiceErrorCode } from '../ServiceError';

/** The first attempt at a page and three automatic retries. */
const MAX_ATTEMPT_COUNT = 4;
/** Errors that no retry and no other page can avoid. */
const PERMANENT_ERROR_CODES: ServiceErrorCode[] = ['pdfPasswordProtected', 'partFileMissing'];

export interface Attempt {
  job: IndexJob;
  part: StoredPart;
}

/** An `errorCode` marks an image or PDF as failed. Text that is already stored stays searchable. */
export async function finishJob(sql: SqlExecutor, job: IndexJob, errorCode: ServiceErrorCode | null): Promise<void> {
  await deleteIndexJob(sql, job.id);
  await updateIndexState(sql, job.partId, errorCode ? 'failed' : 'done', errorCode);
}

function advancePage(job: IndexJob): IndexJob {
  return { ...job, nextPage: job.nextPage + 1, remainingPageCount: job.remainingPageCount - 1, attemptCount: 0 };
}

export async function completePage(sql: SqlExecutor, job: IndexJob): Promise<void> {
  if (job.remainingPageCount > 1) await updateIndexJob(sql, advancePage(job));
  else await finishJob(sql, job, job.hasFailedPage ? 'somePagesUnreadable' : null);
}

/** The next page gets a single attempt: a file whose pages all fail must not cost four attempts for each. */
async function abandonPage(sql: SqlExecutor, job: IndexJob, errorCode: ServiceErrorCode): Promise<void> {
  if (job.remainingPageCount > 1) {
    await updateIndexJob(sql, { ...advancePage(job), attemptCount: MAX_ATTEMPT_COUNT - 1, hasFailedPage: true });
    return;
  }
  const hasOtherText = job.nextPage > 1 && (await selectPart(sql, job.partId))?.hasText;
  await finishJob(sql, job, hasOtherText ? 'somePagesUnreadable' : errorCode);
}

export async function failAttempt(sql: SqlExecutor, job: IndexJob, errorCode: ServiceErrorCode): Promise<void> {
  if (PERMANENT_ERROR_CODES.includes(errorCode)) await finishJob(sql, job, errorCode);
  else if (job.attemptCount >= MAX_ATTEMPT_COUNT) await abandonPage(sql, job, errorCode);
}

/** Takes back an attempt that failed through no fault of the file. */
export function refundAttempt(sql: SqlExecutor, job: IndexJob): Promise<void> {
  return updateIndexJob(sql, { ...job, attemptCount: job.attemptCount - 1 });
}

/**
 * Counts an attempt at the next page of the most urgent job, before any native code reads the file. A job that has
 * used all its attempts without a result ended the process: its page is skipped, and a second such page ends the job.
 */
export async function startNextAttempt(sql: SqlExecutor): Promise<Attempt | 'pageSkipped' | 'queueEmpty'> {
  const job = await selectNextIndexJob(sql);
  const part = job && (await selectPart(sql, job.partId));
  if (!job || !part) return 'queueEmpty';
  if (job.attemptCount >= MAX_ATTEMPT_COUNT) {
    if (job.hasCrashedPage) await finishJob(sql, job, 'recognitionInterrupted');
    else await abandonPage(sql, { ...job, hasCrashedPage: true }, 'recognitionInterrupted');
    return 'pageSkipped';
  }
  const startedJob = { ...job, attemptCount: job.attemptCount + 1 };
  await updateIndexJob(sql, startedJob);
  await updateIndexState(sql, part.id, 'processing');
  return { job: startedJob, part };
}
