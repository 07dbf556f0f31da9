import { selectPageText, selectTextsOfPart } from '@/db/repositories/pageTextRepository';

import { readRecord } from '../records/recordStore';
import type { RecordContent, StoredPart } from '../records/types';
import { createExcerpt } from '../search/createExcerpt';
import type { Excerpt, TextRange } from '../search/types';
import { DATE_PATTERN } from '@/utils/datePatterns';
import { SEND_LIMITS } from './limits';
import { HIT_EXCERPT_LENGTH, rankRecords, type TermHit } from './rankRecords';
import type { AssistantContext, StoredQuote } from './types';

const MAX_HITS_PER_RECORD = 4;
const MAX_FURTHER_PAGE_COUNT = 2;
const MAX_DATES_PER_RECORD = 3;
const MAX_DATED_PAGE_COUNT = 20;
const QUOTE_LENGTH = 80;
/** An excerpt starts a quarter of its length before the date, which is enough for the date's caption. */
const DATE_EXCERPT_LENGTH = 200;

export interface Passage {
  /** What is sent. */
  text: string;
  /** What the answer shows: the part of `text` around the match. */
  quote: StoredQuote;
}

export interface RecordEvidence {
  record: RecordContent<StoredPart>;
  passages: Passage[];
}

interface RecordPage {
  part: StoredPart;
  page: number;
  text: string;
}

function cutExcerpt(text: string, ranges: TextRange[], length: number): Excerpt {
  return createExcerpt(
    text,
    ranges.map((range) => ({ ...range, termIndex: 0 })),
    length,
  );
}

function createPassage(
  { part, ...location }: Omit<StoredQuote, 'excerpt' | 'part'> & { part: StoredPart | undefined },
  { text, ranges }: Excerpt,
): Passage {
  const quotedPart = part ? { id: part.id, kind: part.kind, thumbnailSize: part.thumbnailSize } : null;
  return { text, quote: { ...location, part: quotedPart, excerpt: cutExcerpt(text, ranges, QUOTE_LENGTH) } };
}

function createHitPassage(record: RecordContent<StoredPart>, hit: TermHit): Passage {
  const part = record.parts.find(({ id }) => id === hit.part?.id);
  return createPassage({ recordId: record.id, field: hit.field, part, page: hit.page, query: hit.term }, hit.excerpt);
}

function createPagePassage(recordId: string, { part, page }: RecordPage, query: string, excerpt: Excerpt): Passage {
  return createPassage({ recordId, field: 'text', part, page, query }, excerpt);
}

/** A question is often about a date that is far from any searched word. Late years come first, as an expiry's does. */
function findDatePassages(recordId: string, pages: RecordPage[]): Passage[] {
  const getYear = (date: string) => Number(/(?:19|20)\d\d/.exec(date)?.[0] ?? 0);
  const dates = pages.flatMap((page) =>
    Array.from(page.text.matchAll(DATE_PATTERN), ({ 0: date, index }) => ({ page, date, start: index })),
  );
  return dates
    .sort((first, second) => getYear(second.date) - getYear(first.date))
    .slice(0, MAX_DATES_PER_RECORD)
    .map(({ page, date, start }) => {
      const excerpt = cutExcerpt(page.text, [{ start, end: start + date.length }], DATE_EXCERPT_LENGTH);
      return createPagePassage(recordId, page, date, excerpt);
    });
}

/** Search gives one page of each part, and the answer can be on another. A term that is on few pages comes first. */
async function findFurtherPages(
  { database, search }: AssistantContext,
  record: RecordContent<StoredPart>,
  hits: TermHit[],
): Promise<Passage[]> {
  const pagesByHit = await Promise.all(
    hits.slice(0, MAX_HITS_PER_RECORD).map(async ({ part: hitPart, page: hitPage, term }) => {
      const part = record.parts.find(({ id }) => id === hitPart?.id);
      if (!part) return [];
      const pages = await search.findMatchesInPart(part.id, term);
      return pages
        .filter(({ page }) => page !== hitPage)
        .sort((first, second) => second.matches.length - first.matches.length)
        .map((page) => ({ ...page, part, term }));
    }),
  );
  const bestPages = pagesByHit
    .sort((first, second) => first.length - second.length)
    .flat()
    .slice(0, MAX_FURTHER_PAGE_COUNT);
  const passages: Passage[] = [];
  for (const { part, page, matches, term } of bestPages) {
    const text = (await selectPageText(database, part.id, page))?.text;
    if (text)
      passages.push(
        createPagePassage(record.id, { part, page, text }, term, cutExcerpt(text, matches, HIT_EXCERPT_LENGTH)),
      );
  }
  return passages;
}

async function readLeadingPages({ database }: AssistantContext, parts: StoredPart[]): Promise<RecordPage[]> {
  const pages: RecordPage[] = [];
  for (const part of parts) {
    if (pages.length >= MAX_DATED_PAGE_COUNT) break;
    const texts = await selectTextsOfPart(database, part.id);
    pages.push(...texts.filter(({ text }) => text.trim() !== '').map((text) => ({ ...text, part })));
  }
  return pages.slice(0, MAX_DATED_PAGE_COUNT);
}

/** A record that matches only in its title or a filename is represented by the opening of its text. */
function listPassages(record: RecordContent<StoredPart>, hits: TermHit[], pages: RecordPage[]): Passage[] {
  const contentHits = hits.filter((hit) => hit.field === 'text' || hit.field === 'note');
  const passages = contentHits.slice(0, MAX_HITS_PER_RECORD).map((hit) => createHitPassage(record, hit));
  const [firstPage] = pages;
  if (firstPage && !contentHits.some((hit) => hit.field === 'text')) {
    passages.push(createPagePassage(record.id, firstPage, '', cutExcerpt(firstPage.text, [], HIT_EXCERPT_LENGTH)));
  }
  if (passages.length === 0) return hits.slice(0, 1).map((hit) => createHitPassage(record, hit));
  return [...passages, ...findDatePassages(record.id, pages)];
}

/** Searches the library for `terms`. The passages of the result total at most `SEND_LIMITS.excerptsLength`. */
export async function collectEvidence(context: AssistantContext, terms: string[]): Promise<RecordEvidence[]> {
  const evidence: RecordEvidence[] = [];
  let remainingLength: number = SEND_LIMITS.excerptsLength;
  for (const { recordId, hits } of await rankRecords(context.search, terms)) {
    const record = await readRecord(context.database, recordId);
    if (!record) continue;
    const currentHits = hits.filter(({ part }) => !part || record.parts.some(({ id }) => id === part.id));
    const candidates = listPassages(record, currentHits, await readLeadingPages(context, record.parts));
    const textHits = currentHits.filter((hit) => hit.field === 'text');
    if (evidence.length === 0) candidates.push(...(await findFurtherPages(context, record, textHits)));
    const passages: Passage[] = [];
    for (const passage of candidates) {
      if (passage.text.length > remainingLength || passages.some(({ text }) => text === passage.text)) continue;
      passages.push(passage);
      remainingLength -= passage.text.length;
    }
    if (passages.length > 0) evidence.push({ record, passages });
  }
  return evidence;
}
