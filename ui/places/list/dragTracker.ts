import type { Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { clamp } from '../../../core/math';
import { getAutoScrollSpeed, type VisibleArea } from '../../../core/places/listReorder';
import { SECOND_MS } from '../../../core/time/duration';

/** Limits the jump after a frame that took long. */
const MAX_FRAME_MS = 50;

interface DragOptions {
  /** In window coordinates, like every pointer position. */
  startY: number;
  visibleArea: VisibleArea;
  /** `distance` is the pointer's travel plus the distance scrolled since the start. */
  onMove(distance: number): void;
  /** `isDropped` is false when the system cancels the gesture. */
  onEnd(isDropped: boolean): void;
}

interface ActiveDrag extends DragOptions {
  pointerY: number;
  startScrollY: number;
}

/** Follows one vertical drag in a scroll view, and scrolls while the pointer is near an edge. */
export interface DragTracker {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  startDrag(options: DragOptions): void;
  movePointer(pointerY: number): void;
  endDrag(isDropped: boolean): void;
}

export function createDragTracker(): DragTracker {
  const scroll = { y: 0, viewportHeight: 0, contentHeight: 0 };
  let scrollView: ScrollView | null = null;
  let activeDrag: ActiveDrag | null = null;

  function reportMove({ onMove, pointerY, startY, startScrollY }: ActiveDrag): void {
    onMove(pointerY - startY + scroll.y - startScrollY);
  }

  function autoScroll(drag: ActiveDrag, elapsedMs: number): void {
    const speed = getAutoScrollSpeed(drag.startY, drag.pointerY, drag.visibleArea);
    if (speed === 0) return;
    const maxScrollY = Math.max(0, scroll.contentHeight - scroll.viewportHeight);
    scroll.y = clamp(scroll.y + (speed * elapsedMs) / SECOND_MS, 0, maxScrollY);
    scrollView?.scrollTo({ y: scroll.y, animated: false });
    reportMove(drag);
  }

  function scheduleFrame(drag: ActiveDrag, previousTime?: number): void {
    requestAnimationFrame((time) => {
      if (drag !== activeDrag) return;
      autoScroll(drag, Math.min(time - (previousTime ?? time), MAX_FRAME_MS));
      scheduleFrame(drag, time);
    });
  }

  return {
    scrollViewProps: {
      ref: (instance) => {
        scrollView = instance;
      },
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        // During a drag these events only echo `scrollTo`, a frame late.
        if (!activeDrag) scroll.y = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        scroll.viewportHeight = nativeEvent.layout.height;
      },
      onContentSizeChange: (_width, height) => {
        scroll.contentHeight = height;
      },
    },
    startDrag(options) {
      activeDrag?.onEnd(false);
      activeDrag = { ...options, pointerY: options.startY, startScrollY: scroll.y };
      scheduleFrame(activeDrag);
    },
    movePointer(pointerY) {
      if (!activeDrag) return;
      activeDrag.pointerY = pointerY;
      reportMove(activeDrag);
    },
    endDrag(isDropped) {
      activeDrag?.onEnd(isDropped);
      activeDrag = null;
    },
  };
}
