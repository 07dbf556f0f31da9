import { useRef, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { useHaptics } from '@/hooks/common/useHaptics';
import {
  ensureMinSize,
  findBoxIndex,
  startBoxDrag,
  toPagePoint,
  type BoxDrag,
  type Point,
  type Viewport,
} from '@/services/watermark/boxEditing';
import { sizes } from '@/theme';
import type { Rectangle, Size } from '@/utils/geometry';

import type { CoverEditing } from './useCoverEditing';
import type { LocatedDetail } from './useSensitiveDetails';

// On screen, in dp.
const DRAG_THRESHOLD = 6;
const MIN_BOX_SIZE = 10;
const TAP_REACH = 12;
const HANDLE_REACH = sizes.minTouchTarget / 2;

interface BoxGestures {
  gesture: ComposedGesture;
  /** The box under the finger, until it lifts. */
  draft: { index: number; box: Rectangle } | null;
}

/** One finger draws, moves, resizes and selects. Two fingers are left to the zoom. */
export function useBoxGestures(
  editing: CoverEditing,
  suggestions: LocatedDetail[],
  getViewport: () => Viewport,
): BoxGestures {
  const playHaptic = useHaptics();
  const drag = useRef<BoxDrag | null>(null);
  const [draft, setDraft] = useState<BoxGestures['draft']>(null);

  const locate = (point: Point) => toPagePoint(point, getViewport());
  function toPageSize(length: number): Size {
    const { pageSize, scale } = getViewport();
    return { width: length / (pageSize.width * scale), height: length / (pageSize.height * scale) };
  }

  function handleTap(point: Point): void {
    const targets = [...suggestions.map((detail) => detail.box), ...editing.boxes];
    const index = findBoxIndex(targets, locate(point), toPageSize(TAP_REACH));
    const suggestion = suggestions[index];
    if (suggestion) editing.coverDetails([suggestion]);
    else editing.selectBox(index < 0 ? null : index - suggestions.length);
  }

  function beginDrag(point: Point): void {
    drag.current = startBoxDrag(editing.boxes, editing.selectedIndex, locate(point), toPageSize(HANDLE_REACH));
  }

  function updateDrag(point: Point): void {
    if (drag.current) setDraft({ index: drag.current.index, box: drag.current.getBox(locate(point)) });
  }

  function endDrag(point: Point, isCompleted: boolean): void {
    if (!drag.current || !isCompleted) return;
    const { index, getBox } = drag.current;
    const box = getBox(locate(point));
    const isOffPage = (box.width === 0 && box.x % 1 === 0) || (box.height === 0 && box.y % 1 === 0);
    // A box that is only moved keeps its size, however small it is at this zoom.
    const isMoved = box.width === editing.boxes[index]?.width && box.height === editing.boxes[index]?.height;
    if (!isOffPage) editing.setBox(index, isMoved ? box : ensureMinSize(box, toPageSize(MIN_BOX_SIZE)));
  }

  /* eslint-disable react-hooks/refs -- The builder only stores these callbacks; they run on touch events. */
  const pan = Gesture.Pan()
    .withTestId('cover-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(beginDrag)
    .onStart(() => playHaptic('impact'))
    .onUpdate(updateDrag)
    .onEnd(endDrag)
    .onFinalize(() => setDraft(null));
  /* eslint-enable react-hooks/refs */
  const tap = Gesture.Tap().withTestId('cover-tap').runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTap);

  return { gesture: Gesture.Race(pan, tap), draft };
}
