import { selectExchangesBefore } from '@/db/repositories/chatRepository';

import { suggestCategoryColor } from '../categories/categoryService';
import { readRecord } from '../records/recordStore';
import type { Category, RecordSummary } from '../records/types';
import type { RequestRunner } from './requestRunner';
import type { AssistantContext, Exchange, ExchangePage, Filing, Quote, StoredQuote } from './types';

export const EXCHANGE_PAGE_SIZE = 20;

/** Returns null when the draft was discarded. */
async function readFiling(context: AssistantContext, id: string, categories: Category[]): Promise<Filing | null> {
  // The draft is read first: a save between the two reads then yields one or the other.
  const draft = await context.drafts.getDraft(id);
  if (draft?.origin === 'assistant') {
    const { title, reminders, parts, categoryId, newCategoryName: name } = draft;
    const newCategory = name === null ? null : { name, color: suggestCategoryColor(categories) };
    const category = categories.find((candidate) => candidate.id === categoryId) ?? newCategory;
    return { id, isSaved: false, title, category, reminders, parts };
  }
  const record = await readRecord(context.database, id);
  if (!record) return null;
  const parts = record.parts.map((part) => ({ ...part, thumbnail: context.libraryFiles.getThumbnail(part) }));
  return { id, isSaved: true, title: record.title, category: record.category, reminders: record.reminders, parts };
}

function resolveQuotes(context: AssistantContext, quotes: StoredQuote[], records: Map<string, RecordSummary>): Quote[] {
  return quotes.flatMap(({ recordId, part, ...location }) => {
    const record = records.get(recordId);
    const summary = part && { id: part.id, kind: part.kind, thumbnail: context.libraryFiles.getThumbnail(part) };
    return record ? [{ ...location, record, part: summary }] : [];
  });
}

export async function listExchanges(
  context: AssistantContext,
  runner: RequestRunner,
  cursor: number | null,
): Promise<ExchangePage> {
  const rows = await selectExchangesBefore(context.database, cursor ?? Number.MAX_SAFE_INTEGER, EXCHANGE_PAGE_SIZE + 1);
  // The states are read with the rows, so that a request that ends during the reads below does not look unanswered.
  const page = rows.slice(0, EXCHANGE_PAGE_SIZE).map((row) => ({ ...row, ...runner.getRequestState(row.id) }));
  const records = await context.library.getSummaries(
    page.flatMap(({ quotes }) => quotes.map((quote) => quote.recordId)),
  );
  const categories = page.some(({ draftId }) => draftId) ? await context.categories.listCategories() : [];

  const exchanges: Exchange[] = [];
  for (const { draftId, quotes, ...exchange } of page) {
    const filing = draftId === null ? null : await readFiling(context, draftId, categories);
    if (draftId === null || filing)
      exchanges.push({ ...exchange, filing, quotes: resolveQuotes(context, quotes, records) });
  }
  return { exchanges, nextCursor: rows.length > page.length ? page.at(-1)!.id : null };
}
