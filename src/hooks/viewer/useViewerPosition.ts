import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { Part } from '@/services/records/types';
import type { Excerpt, MatchingPage, PageMatch } from '@/services/search/types';

/** What Next and Previous move between: a PDF's matching pages, or the single matches of any other part. */
export interface MatchStep extends PageMatch {
  page: number;
  excerpt: Excerpt;
}

export interface ViewerPosition {
  page: number;
  pageCount: number;
  steps: MatchStep[];
  stepIndex: number;
  goToPage(page: number): void;
  goToStep(stepIndex: number): void;
  /** A password-protected PDF has no stored page count, so its view reports one. */
  setLoadedPageCount(pageCount: number): void;
}

interface PartState {
  partId: string;
  page: number;
  /** Null until the user steps: the first match from `page` on is current. */
  stepIndex: number | null;
  loadedPageCount: number | null;
}

function createSteps(matchingPages: MatchingPage[], isPdf: boolean): MatchStep[] {
  return matchingPages.flatMap(({ page, excerpt, matches }) =>
    (isPdf ? matches.slice(0, 1) : matches).map((match) => ({ ...match, page, excerpt })),
  );
}

function useMatchSteps({ id, kind }: Part, query: string): MatchStep[] {
  const { search } = useServices();
  const { data } = useQuery({
    queryKey: ['viewer', 'matches', id, query],
    queryFn: () => search.findMatchesInPart(id, query),
    enabled: query !== '',
    meta: { invalidatedBy: ['indexChanged'] },
  });
  return useMemo(() => createSteps(data ?? [], kind === 'pdf'), [data, kind]);
}

/** Keeps the page and the current match in step. `initialPage` applies to the first part; others start at page 1. */
export function useViewerPosition(part: Part, initialPage: number, query: string): ViewerPosition {
  const initialState: PartState = { partId: part.id, page: initialPage, stepIndex: null, loadedPageCount: null };
  const [state, setState] = useState(initialState);
  if (state.partId !== part.id) setState({ ...initialState, page: 1 });
  const updateState = (change: Partial<PartState>) => setState((current) => ({ ...current, ...change }));

  const steps = useMatchSteps(part, query);
  const defaultStepIndex = steps.findIndex((step) => step.page >= state.page);
  const stepIndex = Math.max(0, Math.min(state.stepIndex ?? defaultStepIndex, steps.length - 1));
  const knownPageCount = state.loadedPageCount ?? part.pageCount;

  return {
    page: Math.min(state.page, knownPageCount ?? Infinity),
    pageCount: knownPageCount ?? 1,
    steps,
    stepIndex,
    goToPage(page) {
      const indexOnPage = steps.findIndex((step) => step.page === page);
      const nextStepIndex = indexOnPage >= 0 ? indexOnPage : stepIndex;
      updateState({ page, stepIndex: steps.length > 0 ? nextStepIndex : null });
    },
    goToStep: (index) => updateState({ stepIndex: index, page: steps[index]?.page ?? state.page }),
    setLoadedPageCount: (loadedPageCount) => updateState({ loadedPageCount }),
  };
}
