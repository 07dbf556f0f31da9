// Keeps the search index in step with records and page text. Every function runs inside its caller's transaction.
import { deletePageTexts, selectTextsOfPart, upsertPageText } from '@/db/repositories/pageTextRepository';
import {
  deleteEntries,
  deleteSearchRecord,
  insertEntries,
  NOTE_ENTRY_NUMBER,
  selectEntriesOfRecord,
  selectFieldEntries,
  selectIndexableRecord,
  selectNextEntryKeys,
  selectPageEntries,
  TITLE_ENTRY_NUMBER,
  upsertSearchRecord,
  type IndexableRecord,
  type SearchEntry,
} from '@/db/repositories/searchEntryRepository';
import { deletePostings, insertPostings, type EntryWords } from '@/db/repositories/searchWordRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';

import type { PageText } from '../records/types';
import { extractWords } from './extractWords';
import { foldText } from './foldText';

/** Bounds the size of a statement's JSON parameter. */
const ENTRY_BATCH_SIZE = 50;

function splitIntoBatches(entries: SearchEntry[]): SearchEntry[][] {
  return Array.from({ length: Math.ceil(entries.length / ENTRY_BATCH_SIZE) }, (_, index) =>
    entries.slice(index * ENTRY_BATCH_SIZE, (index + 1) * ENTRY_BATCH_SIZE),
  );
}

function getEntryWords({ recordSequence, number, text }: SearchEntry): EntryWords {
  return { recordSequence, number, words: extractWords(text) };
}

async function addEntries(sql: SqlExecutor, entries: SearchEntry[]): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await insertEntries(sql, batch);
    await insertPostings(sql, batch.map(getEntryWords));
  }
}

async function removeEntries(sql: SqlExecutor, entries: SearchEntry[]): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await deletePostings(sql, batch.map(getEntryWords));
    await deleteEntries(sql, batch);
  }
}

/** A part has pages already when another record or a draft has kept it. */
async function createPartEntries(
  sql: SqlExecutor,
  { sequence, nextEntryNumber }: IndexableRecord,
  parts: IndexableRecord['parts'],
): Promise<SearchEntry[]> {
  const entries: SearchEntry[] = [];
  for (const part of parts) {
    const pages = part.hasPages ? await selectTextsOfPart(sql, part.id) : [];
    for (const { page, text } of [{ page: null, text: part.filename }, ...pages]) {
      const number = nextEntryNumber + entries.length;
      entries.push({ recordSequence: sequence, number, partId: part.id, page, text: foldText(text) });
    }
  }
  return entries;
}

/**
 * Call after a record's fields and part list have been written, whether it is new or changed.
 * Only what differs from the index is written.
 */
export async function addRecordToSearchIndex(sql: SqlExecutor, recordId: string): Promise<void> {
  const record = await selectIndexableRecord(sql, recordId);
  if (!record) throw new Error(`recordId ${recordId} has no row to index.`);
  const key = { recordSequence: record.sequence, partId: null, page: null };
  const title = { ...key, number: TITLE_ENTRY_NUMBER, text: foldText(record.title) };
  const note = { ...key, number: NOTE_ENTRY_NUMBER, text: foldText(record.note) };
  await upsertSearchRecord(sql, record.sequence, title.text);

  const stored = await selectFieldEntries(sql, record.sequence);
  const changedFields = [title, note].filter(
    (field) => stored.find((entry) => entry.number === field.number)?.text !== field.text,
  );
  await removeEntries(
    sql,
    stored.filter((entry) => changedFields.some((field) => field.number === entry.number)),
  );

  const partIds = new Set(record.parts.map((part) => part.id));
  for (const entry of stored) {
    if (entry.partId === null || partIds.has(entry.partId)) continue;
    const pageEntries = await selectPageEntries(sql, entry.partId);
    await removeEntries(sql, [entry, ...pageEntries.filter((page) => page.recordSequence === record.sequence)]);
  }

  const storedPartIds = new Set(stored.map((entry) => entry.partId));
  const newParts = record.parts.filter((part) => !storedPartIds.has(part.id));
  await addEntries(sql, [...changedFields, ...(await createPartEntries(sql, record, newParts))]);
}

/** Call before a record's row is deleted. The record may not exist. */
export async function removeRecordFromSearchIndex(sql: SqlExecutor, recordId: string): Promise<void> {
  await removeEntries(sql, await selectEntriesOfRecord(sql, recordId));
  await deleteSearchRecord(sql, recordId);
}

/** Stores a page's text, replacing any that it had, and makes it searchable in every record that has the part. */
export async function writePageText(sql: SqlExecutor, partId: string, pageText: PageText): Promise<void> {
  const { page } = pageText;
  await removeEntries(sql, await selectPageEntries(sql, partId, page));
  await upsertPageText(sql, partId, pageText);
  const text = foldText(pageText.text);
  const keys = await selectNextEntryKeys(sql, partId);
  await addEntries(
    sql,
    keys.map((key) => ({ ...key, partId, page, text })),
  );
}

/** Removes a part's text and its index terms. */
export async function removePartText(sql: SqlExecutor, partId: string): Promise<void> {
  await removeEntries(sql, await selectPageEntries(sql, partId));
  await deletePageTexts(sql, partId);
}
