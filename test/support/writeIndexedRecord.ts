import {
  deleteIndexJob,
  selectNextIndexJob,
  updateHasText,
  updateIndexState,
} from '@/db/repositories/indexJobRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';
import type { System } from '@/device/System';
import { createNextVersion, writeRecord } from '@/services/records/recordStore';
import type { PartFile, RecordContent } from '@/services/records/types';
import { writePageText } from '@/services/search/searchIndex';

export interface IndexedRecordInput extends Partial<Omit<RecordContent, 'parts'>> {
  /** Each becomes a PDF part without a file. */
  parts?: { filename?: string; pages: string[] }[];
}

function createPart(id: string, filename: string, pageCount: number): PartFile {
  const content = { id, kind: 'pdf', filename, mime: 'application/pdf', sizeBytes: 1, sha256: '0'.repeat(64) } as const;
  return { ...content, pageCount, thumbnailSize: null, localPath: `originals/${id}.pdf` };
}

/**
 * Writes a record with the given page text through the product's own write path, as if indexing had finished.
 * The library must have no other queued part. The default title and filename contain no word.
 */
export async function writeIndexedRecord(
  sql: SqlExecutor,
  system: System,
  { parts = [], ...fields }: IndexedRecordInput,
): Promise<RecordContent> {
  const record: RecordContent = {
    id: system.createUuid(),
    title: '-',
    note: '',
    category: null,
    archived: false,
    isConflictCopy: false,
    createdAt: system.getTime(),
    reminders: [],
    parts: parts.map(({ filename = '-', pages }) => createPart(system.createUuid(), filename, pages.length)),
    ...fields,
  };
  await writeRecord(sql, record, await createNextVersion(sql, system, record.id));
  for (const [partIndex, { id }] of record.parts.entries()) {
    for (const [pageIndex, text] of parts[partIndex]!.pages.entries()) {
      await writePageText(sql, id, { page: pageIndex + 1, text, wordBoxes: null });
    }
    await updateIndexState(sql, id, 'done');
    await updateHasText(sql, id);
  }
  for (let job = await selectNextIndexJob(sql); job; job = await selectNextIndexJob(sql)) {
    await deleteIndexJob(sql, job.id);
  }
  return record;
}
