import type { Rectangle } from '@/utils/geometry';

import type { PartSummary, RecordSummary } from '../records/types';

/** `text.slice(start, end)`. */
export interface TextRange {
  start: number;
  end: number;
}

/** One line of source text, with an ellipsis where it was cut. */
export interface Excerpt {
  text: string;
  /** The matches in `text`, in order and without overlap. */
  ranges: TextRange[];
}

export type SearchField = 'title' | 'note' | 'filename' | 'text';

export interface HitPart extends PartSummary {
  filename: string;
  /** The part's index in its record. */
  position: number;
}

/** A location in a record that contains every query word. */
export interface SearchHit {
  record: RecordSummary;
  field: SearchField;
  /** Null for a title or note hit. */
  part: HitPart | null;
  /** Starts at 1. Null unless `field` is `text`. */
  page: number | null;
  excerpt: Excerpt;
  isCloseMatch: boolean;
}

export interface VocabularyWord {
  id: number;
  word: string;
}

/** Entries, as parallel arrays of record sequences and entry numbers. */
export interface Postings {
  sequences: number[];
  numbers: number[];
  /** The records whose title is among the entries. */
  titleSequences: number[];
}

/** A query word, which an entry contains when it has one of `patterns` or one of `closeWords`. */
export interface SearchTerm {
  /** Substrings of folded text. A leading or trailing space matches only at the edge of a word. */
  patterns: string[];
  /** Whether the separators inside the text's numbers are ignored. */
  joinsNumbers: boolean;
  closeWords: VocabularyWord[];
  /** Exactly the entries that contain the term, when the index can tell. Otherwise their text has to be read. */
  postings?: Postings;
}

export type SearchScope = 'title' | 'content';

export type RecordPosition = Pick<RecordSummary, 'createdAt' | 'sequence'>;

/** The last record of a result page. */
export interface SearchCursor {
  levelIndex: number;
  scope: SearchScope;
  position: RecordPosition;
  /** The records of all pages so far, each with the level that listed it. */
  listedRecords: { sequence: number; levelIndex: number }[];
}

export interface SearchPage {
  hits: SearchHit[];
  nextCursor: SearchCursor | null;
  /** False when the following pages hold only close matches. */
  hasMoreExactHits: boolean;
}

export interface SearchOptions {
  /** A page ends with the record that brings it to this many hits. */
  pageSize?: number;
  /** The approximate length of each excerpt, in characters. */
  excerptLength?: number;
}

export interface PageMatch extends TextRange {
  /** One for each recognized word, in fractions of the page. Empty for embedded and plain text. */
  rectangles: Rectangle[];
}

export interface MatchingPage {
  page: number;
  /** Ranges of the page's text, in order and without overlap. */
  matches: PageMatch[];
  excerpt: Excerpt;
}
