import { useState } from 'react';

import { showToast } from '@/components/common';
import { t } from '@/i18n';
import type { InitialSelection } from '@/services/watermark/initialSelection';
import { MAX_EXPORT_PAGE_COUNT, type SourcePage } from '@/services/watermark/types';

export interface PageSelectionState {
  pages: SourcePage[];
  current: SourcePage;
  /** In the record's order. */
  includedPages: SourcePage[];
  showPage(page: SourcePage): void;
  togglePage(page: SourcePage): void;
  includeOnly(pages: SourcePage[]): void;
}

export function usePageSelection(
  pages: SourcePage[],
  firstPage: SourcePage,
  initial: InitialSelection,
): PageSelectionState {
  const [currentKey, setCurrentKey] = useState(initial.currentKey);
  const [includedKeys, setIncludedKeys] = useState(initial.includedKeys);
  const includedPages = pages.filter(({ key }) => includedKeys.includes(key));
  const includeOnly = (included: SourcePage[]) => setIncludedKeys(included.map(({ key }) => key));

  return {
    pages,
    current: pages.find(({ key }) => key === currentKey) ?? firstPage,
    includedPages,
    includeOnly,
    showPage: (page) => setCurrentKey(page.key),
    togglePage(page) {
      setCurrentKey(page.key);
      if (includedKeys.includes(page.key)) includeOnly(includedPages.filter(({ key }) => key !== page.key));
      else if (includedPages.length < MAX_EXPORT_PAGE_COUNT) includeOnly([...includedPages, page]);
      else showToast(t('watermark.pageLimitReached'), 'error');
    },
  };
}
