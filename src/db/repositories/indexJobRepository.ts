import type { SqlExecutor } from '@/device/SqliteConnection';
import type { IndexState } from '@/services/records/types';

export interface IndexJob {
  id: number;
  partId: string;
  nextPage: number;
  remainingPageCount: number;
  attemptCount: number;
  hasFailedPage: boolean;
  hasCrashedPage: boolean;
}

/** Starts the part's job again from page 1 when it already has one. */
export async function replaceIndexJob(sql: SqlExecutor, partId: string): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO index_job (part_id, is_reindex, remaining_page_count)
     SELECT id, 0, coalesce(page_count, 1) FROM part WHERE id = ?`,
    [partId],
  );
}

/** Queues every image and PDF, newest first, behind all other jobs. */
export async function insertReindexJobs(sql: SqlExecutor): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO index_job (part_id, is_reindex, remaining_page_count)
     SELECT id, 1, coalesce(page_count, 1) FROM part WHERE kind IN ('image', 'pdf') ORDER BY rowid DESC`,
  );
  await sql.run(`UPDATE part SET index_state = 'pending', index_error = NULL WHERE kind IN ('image', 'pdf')`);
}

/** Returns the job with the fewest pages left, so that a long document never delays a short one. */
export async function selectNextIndexJob(sql: SqlExecutor): Promise<IndexJob | null> {
  const [row] = await sql.getRows<IndexJob>(
    `SELECT id, part_id AS partId, next_page AS nextPage, remaining_page_count AS remainingPageCount,
       attempt_count AS attemptCount, has_failed_page AS hasFailedPage, has_crashed_page AS hasCrashedPage
     FROM index_job ORDER BY is_reindex, remaining_page_count, id LIMIT 1`,
  );
  return row
    ? { ...row, hasFailedPage: Boolean(row.hasFailedPage), hasCrashedPage: Boolean(row.hasCrashedPage) }
    : null;
}

export async function hasIndexJob(sql: SqlExecutor, id: number): Promise<boolean> {
  return (await sql.getRows('SELECT 1 FROM index_job WHERE id = ?', [id])).length > 0;
}

export async function countIndexJobs(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.getRows<{ jobCount: number }>('SELECT count(*) AS jobCount FROM index_job');
  return row?.jobCount ?? 0;
}

export async function updateIndexJob(sql: SqlExecutor, job: IndexJob): Promise<void> {
  await sql.run(
    `UPDATE index_job
     SET next_page = ?, remaining_page_count = ?, attempt_count = ?, has_failed_page = ?, has_crashed_page = ?
     WHERE id = ?`,
    [
      job.nextPage,
      job.remainingPageCount,
      job.attemptCount,
      Number(job.hasFailedPage),
      Number(job.hasCrashedPage),
      job.id,
    ],
  );
}

export async function deleteIndexJob(sql: SqlExecutor, id: number): Promise<void> {
  await sql.run('DELETE FROM index_job WHERE id = ?', [id]);
}

/** A plain-text part keeps the state `notApplicable`, but takes the error. */
export async function updateIndexState(
  sql: SqlExecutor,
  partId: string,
  state: IndexState,
  errorCode: string | null = null,
): Promise<void> {
  await sql.run(
    `UPDATE part SET index_state = iif(index_state = 'notApplicable', index_state, ?), index_error = ? WHERE id = ?`,
    [state, errorCode, partId],
  );
}

export async function updateHasText(sql: SqlExecutor, partId: string): Promise<void> {
  await sql.run(
    `UPDATE part SET has_text = EXISTS (SELECT 1 FROM page_text WHERE part_id = part.id AND text != '') WHERE id = ?`,
    [partId],
  );
}
