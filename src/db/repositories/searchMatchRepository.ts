import type { SqlExecutor } from '@/device/SqliteConnection';
import type { PageText, PartFile } from '@/services/records/types';
import { NUMBER_SEPARATORS } from '@/services/search/foldText';
import type { Postings, RecordPosition, SearchField, SearchScope, SearchTerm } from '@/services/search/types';

import { buildRowCount, buildSql, buildSqlList, joinSql, type SqlFragment } from '../sqlFragment';
import { parsePageTextRow, type PageTextRow } from './pageTextRepository';
import { NOTE_ENTRY_NUMBER, TITLE_ENTRY_NUMBER } from './searchEntryRepository';

const MAX_SORTED_CANDIDATE_COUNT = 150;

// The conditions refer to a row of search_record as `found`, and to a row of search_entry as `entry`.

function buildPatternCondition(foldedText: SqlFragment, { patterns, joinsNumbers }: SearchTerm): SqlFragment {
  const text = joinsNumbers
    ? NUMBER_SEPARATORS.reduce((inner, symbol) => buildSql`replace(${inner}, ${`${symbol} `}, '')`, foldedText)
    : foldedText;
  const conditions = patterns.map((pattern) => buildSql`instr(${text}, ${pattern}) > 0`);
  return joinSql('OR', conditions);
}

function buildCloseWordList(term: SearchTerm): SqlFragment {
  return buildSqlList(term.closeWords.map((word) => word.id));
}

function buildTitleCondition(term: SearchTerm): SqlFragment {
  if (term.postings) return buildSql`found.sequence IN ${buildSqlList(term.postings.titleSequences)}`;
  const hasPattern = buildPatternCondition(buildSql`found.title`, term);
  if (term.closeWords.length === 0) return hasPattern;
  return buildSql`${hasPattern} OR found.sequence IN (SELECT record_sequence FROM search_posting
    WHERE word_id IN ${buildCloseWordList(term)} AND entry_number = ${TITLE_ENTRY_NUMBER})`;
}

function buildEntryCondition(term: SearchTerm): SqlFragment {
  const hasPattern = buildPatternCondition(buildSql`entry.text`, term);
  if (term.closeWords.length === 0) return hasPattern;
  return buildSql`${hasPattern} OR EXISTS (SELECT 1 FROM search_posting WHERE word_id IN ${buildCloseWordList(term)}
    AND record_sequence = entry.record_sequence AND entry_number = entry.number)`;
}

/** The entry is among the postings of the records in `keptSequences`. */
function buildPostingCondition({ sequences, numbers }: Postings, keptSequences: Set<number>): SqlFragment {
  const keys: string[] = [];
  sequences.forEach((sequence, index) => {
    if (keptSequences.has(sequence)) keys.push(`${sequence}/${numbers[index]}`);
  });
  return buildSql`entry.record_sequence || '/' || entry.number IN ${buildSqlList(keys)}`;
}

/** The term occurs in the record's note, filenames or pages. */
function buildContentCondition(term: SearchTerm): SqlFragment {
  const hasPattern = buildSql`EXISTS (SELECT 1 FROM search_entry AS entry WHERE record_sequence = found.sequence
    AND number > ${TITLE_ENTRY_NUMBER} AND ${buildPatternCondition(buildSql`entry.text`, term)})`;
  if (term.closeWords.length === 0) return hasPattern;
  return buildSql`EXISTS (SELECT 1 FROM search_posting WHERE word_id IN ${buildCloseWordList(term)}
    AND record_sequence = found.sequence AND entry_number > ${TITLE_ENTRY_NUMBER}) OR ${hasPattern}`;
}

/** Every candidate contains the terms that have postings. */
function buildRecordCondition(terms: SearchTerm[]): SqlFragment {
  const conditions = terms.map((term) =>
    term.postings ? buildSql`TRUE` : joinSql('OR', [buildTitleCondition(term), buildContentCondition(term)]),
  );
  return joinSql('AND', conditions);
}

function buildScopeCondition(scope: SearchScope, terms: SearchTerm[]): SqlFragment {
  const isTitleHit = joinSql('AND', terms.map(buildTitleCondition));
  if (scope === 'title') return isTitleHit;
  // A record with a title hit is listed again only when its content has every term too.
  return buildSql`iif(${isTitleHit}, ${joinSql('AND', terms.map(buildContentCondition))}, ${buildRecordCondition(terms)})`;
}

function buildCandidateCondition(candidates: number[] | null): SqlFragment {
  if (!candidates) return buildSql`TRUE`;
  // The plus sign makes SQLite walk the date index instead of looking up and sorting every candidate.
  const column = candidates.length > MAX_SORTED_CANDIDATE_COUNT ? buildSql`+sequence` : buildSql`sequence`;
  return buildSql`${column} IN ${buildSqlList(candidates)}`;
}

export interface RecordCriteria {
  scope: SearchScope;
  terms: SearchTerm[];
  excludedSequences: number[];
  /** The only records to examine. Null examines all. */
  candidates: number[] | null;
  after: RecordPosition | null;
  limit: number;
}

/** Returns matching records, newest first. Text is read only until `limit` records have matched. */
export function selectMatchingRecords(sql: SqlExecutor, criteria: RecordCriteria): Promise<RecordPosition[]> {
  const { scope, terms, excludedSequences, candidates, after, limit } = criteria;
  const isAfter = after ? buildSql`(created_at, sequence) < (${after.createdAt}, ${after.sequence})` : buildSql`TRUE`;
  // LIMIT -1 keeps the subquery from being flattened, which would read every candidate's text before sorting.
  const { text, parameters } = buildSql`
    SELECT sequence, created_at AS createdAt
    FROM (SELECT sequence, created_at, title FROM search_record WHERE ${buildCandidateCondition(candidates)} AND ${isAfter}
      ORDER BY created_at DESC, sequence DESC LIMIT -1) AS found
    WHERE iif(${buildScopeCondition(scope, terms)}, sequence NOT IN ${buildSqlList(excludedSequences)}, FALSE)
    ORDER BY created_at DESC, sequence DESC LIMIT ${buildRowCount(limit)}`;
  return sql.getRows(text, parameters);
}

export interface MatchLocation {
  sequence: number;
  recordId: string;
  field: SearchField;
  part: (Pick<PartFile, 'id' | 'kind' | 'filename' | 'thumbnailSize'> & { position: number }) | null;
  page: number | null;
  sourceText: string;
}

/**
 * Returns where the records match best. For `content` that is the best entry of the note and of each part, for
 * those that tie for the record's highest score. A term that the title lacks counts twice.
 */
export async function selectMatchLocations(
  sql: SqlExecutor,
  { scope, terms }: Pick<RecordCriteria, 'scope' | 'terms'>,
  sequences: number[],
  maxCountPerRecord: number,
): Promise<MatchLocation[]> {
  const sequenceSet = new Set(sequences);
  const scores = terms.map((term) => {
    const hasTerm = term.postings ? buildPostingCondition(term.postings, sequenceSet) : buildEntryCondition(term);
    return buildSql`iif(${hasTerm}, iif(${buildTitleCondition(term)}, 1, 2), 0)`;
  });
  const isInScope =
    scope === 'title' ? buildSql`number = ${TITLE_ENTRY_NUMBER}` : buildSql`number > ${TITLE_ENTRY_NUMBER}`;
  const { text, parameters } = buildSql`
    WITH scored AS MATERIALIZED (
      SELECT found.sequence, entry.id, ${joinSql('+', scores)} AS score
      FROM search_record AS found CROSS JOIN search_entry AS entry ON record_sequence = found.sequence
      WHERE found.sequence IN ${buildSqlList(sequences)} AND ${isInScope}),
    best AS (
      SELECT sequence, number, part_id, min(page) AS page FROM scored CROSS JOIN search_entry USING (id)
      WHERE score > 0 AND (sequence, score) IN (SELECT sequence, max(score) FROM scored GROUP BY sequence)
      GROUP BY sequence, part_id),
    ranked AS (
      SELECT best.*, record_id, position,
        row_number() OVER (PARTITION BY best.sequence ORDER BY page IS NULL, position) AS rank
      FROM (SELECT best.*, record.id AS record_id,
        (SELECT min(position) FROM record_part WHERE part_id = best.part_id AND record_id = record.id) AS position
        FROM best CROSS JOIN record USING (sequence)) AS best)
    SELECT sequence, record_id AS recordId, ranked.page,
      CASE WHEN ranked.page IS NOT NULL THEN 'text' WHEN part.id IS NOT NULL THEN 'filename'
        WHEN number = ${NOTE_ENTRY_NUMBER} THEN 'note' ELSE 'title' END AS field,
      coalesce(page_text.text, filename, iif(number = ${NOTE_ENTRY_NUMBER}, note, title)) AS sourceText,
      iif(part.id IS NULL, NULL, json_object(
        'id', part.id, 'kind', kind, 'filename', filename, 'position', position,
        'thumbnailSize', iif(thumbnail_width, json_object('width', thumbnail_width, 'height', thumbnail_height), NULL)
      )) AS part
    FROM ranked CROSS JOIN record USING (sequence)
      LEFT JOIN part ON part.id = ranked.part_id
      LEFT JOIN page_text ON page_text.part_id = ranked.part_id AND page_text.page = ranked.page
    WHERE rank <= ${maxCountPerRecord} ORDER BY sequence, rank`;
  const rows = await sql.getRows<Omit<MatchLocation, 'part'> & { part: string | null }>(text, parameters);
  return rows.map((row) => ({ ...row, part: row.part === null ? null : JSON.parse(row.part) }));
}

/** Returns the pages of a part that contain any of `terms`, in order. */
export async function selectMatchingPages(sql: SqlExecutor, partId: string, terms: SearchTerm[]): Promise<PageText[]> {
  const { text, parameters } = buildSql`
    SELECT page, text, word_boxes AS wordBoxes FROM page_text
    WHERE part_id = ${partId} AND page IN (SELECT page FROM search_entry AS entry
      WHERE part_id = ${partId} AND ${joinSql('OR', terms.map(buildEntryCondition))})
    ORDER BY page`;
  return (await sql.getRows<PageTextRow>(text, parameters)).map(parsePageTextRow);
}

export async function hasMatchingPage(sql: SqlExecutor, partId: string, term: SearchTerm): Promise<boolean> {
  const { text, parameters } = buildSql`
    SELECT 1 FROM search_entry AS entry
    WHERE part_id = ${partId} AND page IS NOT NULL AND (${buildEntryCondition(term)}) LIMIT 1`;
  return (await sql.getRows(text, parameters)).length > 0;
}
