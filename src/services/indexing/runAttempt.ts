import { hasIndexJob, updateHasText, updateIndexJob, type IndexJob } from '@/db/repositories/indexJobRepository';
import { selectPart, updatePartPreview } from '@/db/repositories/partRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import { getThumbnailPath } from '../files/libraryFiles';
import { createPartPreview } from '../imaging/partPreview';
import type { PageText, PartPreview } from '../records/types';
import { writePageText } from '../search/searchIndex';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { completePage, failAttempt, finishJob, refundAttempt, type Attempt } from './jobTransitions';
import type { PageReader } from './pageReader';
import { readPlainText } from './plainText';

/** Below this, a failure is attributed to the disk rather than to the file. */
const MIN_WORKING_BYTES = 50 * 1024 * 1024;

async function storePageText(sql: SqlExecutor, partId: string, pageText: PageText): Promise<void> {
  await writePageText(sql, partId, pageText);
  await updateHasText(sql, partId);
}

/** Runs `work` in a transaction, unless the part has been deleted or queued again since `job` was read. */
function commitForJob(
  { database }: ServiceContext,
  job: IndexJob,
  work: (sql: SqlExecutor) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (sql) => {
    if (await hasIndexJob(sql, job.id)) await work(sql);
  });
}

async function indexPlainText(context: ServiceContext, { job, part }: Attempt): Promise<void> {
  const { pages, errorCode } = await readPlainText(context.adapters.files, context.libraryFiles.getUri(part.localPath));
  // One transaction a page, so that saves and searches can run between them.
  for (const [index, text] of pages.entries()) {
    await commitForJob(context, job, (sql) => storePageText(sql, part.id, { page: index + 1, text, wordBoxes: null }));
  }
  await commitForJob(context, job, (sql) => finishJob(sql, job, errorCode));
}

/** A part that arrived through sync has no preview. The page count comes first: page 1 may be the bad one. */
async function addMissingPreview(context: ServiceContext, attempt: Attempt): Promise<void> {
  const { job, part } = attempt;
  const savePreview = (preview: PartPreview) =>
    commitForJob(context, job, async (sql) => {
      attempt.job = { ...job, remainingPageCount: preview.pageCount ?? 1 };
      await updateIndexJob(sql, attempt.job);
      await updatePartPreview(sql, part.id, preview);
    });
  if (part.kind === 'pdf' && part.pageCount === null) {
    const uri = context.libraryFiles.getUri(part.localPath);
    const pageCount = await context.imaging.withPdf(uri, async (document) => document.pageCount);
    await savePreview({ pageCount, thumbnailSize: null });
  }
  await savePreview(await createPartPreview(context, part));
}

async function indexPage(context: ServiceContext, pageReader: PageReader, attempt: Attempt): Promise<void> {
  const { part } = attempt;
  if (!part.thumbnailSize && attempt.job.nextPage === 1) await addMissingPreview(context, attempt);
  const { job } = attempt;
  const pageText = await pageReader.readPage(part, job.nextPage, (partialText) =>
    commitForJob(context, job, (sql) => storePageText(sql, part.id, partialText)),
  );
  await commitForJob(context, job, async (sql) => {
    await storePageText(sql, part.id, pageText);
    await completePage(sql, job);
  });
}

/** The deletion of a part cannot remove the files that an attempt wrote after it. */
async function removeFilesOfDeletedPart(context: ServiceContext, partId: string): Promise<void> {
  if (await selectPart(context.database, partId)) return;
  await context.adapters.files.removeEntry(context.libraryFiles.getUri(getThumbnailPath(partId)));
  await context.temporaryFiles.removeOwnedBy(partId);
}

/** Reads and stores one page, or records why it could not. Rejects when the database cannot be written. */
export async function runAttempt(
  context: ServiceContext,
  pageReader: PageReader,
  attempt: Attempt,
): Promise<'finished' | 'diskFull'> {
  const { files } = context.adapters;
  const { part } = attempt;
  try {
    if ((await files.getFileSize(context.libraryFiles.getUri(part.localPath))) === null) {
      throw new ServiceError('partFileMissing');
    }
    await (part.kind === 'text' ? indexPlainText(context, attempt) : indexPage(context, pageReader, attempt));
    return 'finished';
  } catch (error) {
    const { job } = attempt;
    const errorCode = error instanceof ServiceError ? error.code : 'recognitionFailed';
    const isDiskFull = (await files.getFreeBytes()) < MIN_WORKING_BYTES && errorCode === 'recognitionFailed';
    await commitForJob(context, job, (sql) =>
      isDiskFull ? refundAttempt(sql, job) : failAttempt(sql, job, errorCode),
    );
    return isDiskFull ? 'diskFull' : 'finished';
  } finally {
    await removeFilesOfDeletedPart(context, part.id);
  }
}
