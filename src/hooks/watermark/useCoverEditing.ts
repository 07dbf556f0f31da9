import { useState } from 'react';

import { useHaptics } from '@/hooks/common/useHaptics';
import type { RedactionMap } from '@/services/watermark/initialSelection';
import { isCoveredBy } from '@/services/watermark/redactions';
import type { SourcePage } from '@/services/watermark/types';
import type { Rectangle } from '@/utils/geometry';

import type { LocatedDetail } from './useSensitiveDetails';
import type { WatermarkEditorState } from './useWatermarkEditor';

export interface CoverEditing {
  /** The boxes of the current page. */
  boxes: Rectangle[];
  selectedIndex: number | null;
  selectBox(index: number | null): void;
  /** Replaces the box at `index`, or adds one at the end, and selects it. */
  setBox(index: number, box: Rectangle): void;
  removeSelectedBox(): void;
  coverDetails(details: LocatedDetail[]): void;
  uncoverDetail(detail: LocatedDetail): void;
  hasChanges: boolean;
  undo(): void;
  undoAll(): void;
}

export function useCoverEditing({ redactions, setRedactions, selection }: WatermarkEditorState): CoverEditing {
  const { current } = selection;
  const playHaptic = useHaptics();
  const [history, setHistory] = useState<{ redactions: RedactionMap; page: SourcePage }[]>([]);
  const [selected, setSelected] = useState<{ pageKey: string; index: number | null } | null>(null);
  const boxes = redactions[current.key] ?? [];
  const selectedIndex = selected?.pageKey === current.key ? selected.index : null;

  function commit(change: RedactionMap, index: number | null = null): void {
    setHistory([...history, { redactions, page: current }]);
    setRedactions({ ...redactions, ...change });
    setSelected({ pageKey: current.key, index });
    playHaptic('selection');
  }

  function restore(historyIndex: number): void {
    const entry = history[historyIndex];
    if (!entry) return;
    setHistory(history.slice(0, historyIndex));
    setRedactions(entry.redactions);
    setSelected(null);
    // An undo that changed a page out of sight would uncover something unnoticed.
    selection.showPage(entry.page);
  }

  return {
    boxes,
    selectedIndex,
    selectBox(index) {
      if (index !== null) playHaptic('selection');
      setSelected({ pageKey: current.key, index });
    },
    setBox: (index, box) =>
      commit({ [current.key]: [...boxes.slice(0, index), box, ...boxes.slice(index + 1)] }, index),
    removeSelectedBox: () => commit({ [current.key]: boxes.filter((_, index) => index !== selectedIndex) }),
    coverDetails(details) {
      const change: RedactionMap = {};
      for (const { source, box } of details) {
        change[source.key] = [...(change[source.key] ?? redactions[source.key] ?? []), box];
      }
      commit(change);
    },
    uncoverDetail: (detail) => commit({ [current.key]: boxes.filter((box) => !isCoveredBy(detail.box, box)) }),
    hasChanges: history.length > 0,
    undo: () => restore(history.length - 1),
    undoAll: () => restore(0),
  };
}
