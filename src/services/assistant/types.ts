import type { AiClient } from '@/api/aiClient';
import type { Size } from '@/utils/geometry';

import type { CategoryService } from '../categories/categoryService';
import type { DraftService } from '../drafts/draftService';
import type { IndexingService } from '../indexing/indexingService';
import type { LibraryService } from '../records/libraryService';
import type { RecordService } from '../records/recordService';
import type { Category, PartKind, PartSummary, RecordSummary } from '../records/types';
import type { Reminder } from '../reminders/types';
import type { SearchService } from '../search/searchService';
import type { Excerpt, SearchField } from '../search/types';
import type { ServiceContext } from '../ServiceContext';

export interface AssistantDependencies {
  categories: CategoryService;
  drafts: DraftService;
  indexing: IndexingService;
  library: LibraryService;
  records: RecordService;
  search: SearchService;
}

export type AssistantContext = ServiceContext & AssistantDependencies & { client: AiClient };

/** A passage of the library, as the local index returned it. */
export interface StoredQuote {
  recordId: string;
  field: SearchField;
  part: { id: string; kind: PartKind; thumbnailSize: Size | null } | null;
  page: number | null;
  /** What the viewer highlights. */
  query: string;
  excerpt: Excerpt;
}

export interface Quote extends Omit<StoredQuote, 'recordId' | 'part'> {
  record: RecordSummary;
  part: PartSummary | null;
}

export interface Reply {
  text: string;
  quotes: StoredQuote[];
}

export interface ChatMessage extends Reply {
  id: string;
  role: 'user' | 'assistant';
  createdAt: number;
}

export interface StoredExchange {
  id: number;
  draftId: string | null;
  userText: string;
  /** Null until the request succeeds. */
  replyText: string | null;
  quotes: StoredQuote[];
}

export type RequestPhase = 'reading' | 'searching' | 'waiting';

/** What a flow receives to answer one exchange. */
export interface ChatRequest {
  exchange: StoredExchange;
  signal: AbortSignal;
  setPhase(phase: RequestPhase): void;
}

/** Kept in memory only, because a provider's error can quote the key. */
export interface RequestState {
  /** Null when no request is under way. */
  phase: RequestPhase | null;
  error: unknown;
}

/** The current state of an exchange's attachments: a draft, or the record that it became. */
export interface Filing {
  id: string;
  isSaved: boolean;
  title: string;
  category: Omit<Category, 'id'> | null;
  reminders: Reminder[];
  parts: (PartSummary & { filename: string })[];
}

export interface Exchange extends Omit<StoredExchange, 'draftId' | 'quotes'>, RequestState {
  filing: Filing | null;
  quotes: Quote[];
}

export interface ExchangePage {
  /** Newest first. */
  exchanges: Exchange[];
  nextCursor: number | null;
}
