import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { DraftRow } from '../../../src/core/regularity/stage';
import type { EditorState } from '../../../src/core/regularity/stageEditor';
import { useBoxSize } from '../../../src/hooks/useBoxSize';

/** A long jump lands on estimated row heights, so the position is checked again after it. */
const MAX_SCROLL_ATTEMPT_COUNT = 4;
const POSITION_TOLERANCE = 1;

type RowList = FlashListRef<DraftRow>;

/** The nearer edge to align the row with, as a `viewPosition`. Null if the row is in view. */
function findViewPosition(list: RowList, rowIndex: number, listHeight: number): 0 | 1 | null {
  const layout = list.getLayout(rowIndex);
  if (!layout) return null;
  const top = layout.y - list.getAbsoluteLastScrollOffset();
  if (top < -POSITION_TOLERANCE) return 0;
  return top + layout.height > listHeight + POSITION_TOLERANCE ? 1 : null;
}

/**
 * Scrolls to the selected row after each edit, and no further than needed, so that a tapped row
 * stays under the finger. Pass `onLayout` to the view around the list.
 */
export function useSelectedRowInView(state: EditorState): {
  listRef: RefObject<RowList | null>;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const listRef = useRef<RowList>(null);
  const { size, onLayout } = useBoxSize();

  useEffect(() => {
    const { rowIndex } = state.cell;
    let isCurrent = true;

    async function scrollToRow(): Promise<void> {
      for (let attemptIndex = 0; attemptIndex < MAX_SCROLL_ATTEMPT_COUNT; attemptIndex++) {
        const list = listRef.current;
        if (!isCurrent || !list || !size) return;
        const viewPosition = findViewPosition(list, rowIndex, size.height);
        if (viewPosition === null) return;
        await list.scrollToIndex({ index: rowIndex, viewPosition });
      }
    }

    // A row that was just added, or that gained an error, is measured before the next frame.
    const frameId = requestAnimationFrame(() => void scrollToRow());
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frameId);
    };
  }, [state, size]);

  return { listRef, onLayout };
}
