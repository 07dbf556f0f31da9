import type { Rectangle } from '@/utils/geometry';

import { getPageKey } from './exportSource';
import { MAX_EXPORT_PAGE_COUNT, type SharedCopy, type SourcePage } from './types';

/** Redactions by page key. */
export type RedactionMap = Record<string, Rectangle[]>;

export interface InitialSelection {
  currentKey: string | undefined;
  includedKeys: string[];
  redactions: RedactionMap;
  /** How many pages of the reopened copy the record no longer has. */
  removedPageCount: number;
}

/** Restores the pages and redactions of `copy`. A page that was added since is left out, because it has no covers. */
export function restoreSelection(pages: SourcePage[], copy: SharedCopy): InitialSelection {
  const redactions = Object.fromEntries(
    copy.pages.map((page) => [getPageKey(page.partId, page.page), page.redactions]),
  );
  const includedKeys = pages.map(({ key }) => key).filter((key) => key in redactions);
  return {
    currentKey: includedKeys[0],
    includedKeys,
    redactions,
    removedPageCount: copy.pages.length - includedKeys.length,
  };
}

/** Includes the part that was being viewed, or else the whole record. If that is too long, only the page shown. */
export function createSelection(pages: SourcePage[], partId?: string, page?: number): InitialSelection {
  const partPages = pages.filter(({ part }) => part.id === partId);
  const candidates = partPages.length > 0 ? partPages : pages;
  const current = partPages.find((source) => source.page === page) ?? candidates[0];
  const included = candidates.filter((source) => candidates.length <= MAX_EXPORT_PAGE_COUNT || source === current);
  return {
    currentKey: current?.key,
    includedKeys: included.map(({ key }) => key),
    redactions: {},
    removedPageCount: 0,
  };
}
