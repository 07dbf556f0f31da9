import type { RecordContent } from '@/services/records/types';
import type { Excerpt, SearchCursor, SearchHit } from '@/services/search/types';

import { openTestLibrary, type TestLibrary } from './openTestLibrary';
import { writeIndexedRecord, type IndexedRecordInput } from './writeIndexedRecord';

export interface SearchLibrary extends TestLibrary {
  /** Each record is newer than those before it, unless it has a `createdAt`. */
  addRecord(input: IndexedRecordInput): Promise<RecordContent>;
  /** Returns the hits of all result pages. */
  findHits(query: string, pageSize?: number): Promise<SearchHit[]>;
  findTitles(query: string): Promise<string[]>;
}

/** Opens a library without background work, whose records get their page text directly. */
export async function openSearchLibrary(records: IndexedRecordInput[] = []): Promise<SearchLibrary> {
  const library = await openTestLibrary({ isStarted: false, hasFullAccess: true });

  function addRecord(input: IndexedRecordInput): Promise<RecordContent> {
    return library.services.context.database.runTransaction((sql) =>
      writeIndexedRecord(sql, library.adapters.system, input),
    );
  }

  async function findHits(query: string, pageSize?: number): Promise<SearchHit[]> {
    const allHits: SearchHit[] = [];
    let cursor: SearchCursor | null = null;
    do {
      const { hits, nextCursor } = await library.services.search.searchRecords(query, cursor, { pageSize });
      allHits.push(...hits);
      cursor = nextCursor;
    } while (cursor);
    return allHits;
  }

  for (const record of records) await addRecord(record);
  const findTitles = async (query: string) => (await findHits(query)).map((hit) => hit.record.title);
  return Object.assign(library, { addRecord, findHits, findTitles });
}

/** The input for a record with one part that has these pages. */
export function createPagedRecord(title: string, ...pages: string[]): IndexedRecordInput {
  return { title, parts: [{ pages }] };
}

export function getHighlights({ text, ranges }: Excerpt): string[] {
  return ranges.map(({ start, end }) => text.slice(start, end));
}
