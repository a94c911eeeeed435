import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { sum } from '../../../core/math';
import { getDragPosition, getRowOffset, moveItem } from '../../../core/places/listReorder';
import { formatPlaceName, type Place } from '../../../core/places/place';
import { useFormatter } from '../../../state/hooks';
import { useRuntime } from '../../../state/RuntimeProvider';
import { reorderPlaces } from '../../../state/userData/placeActions';
import { useLayout } from '../../components/useLayout';
import { createDragTracker, type DragTracker } from './dragTracker';
import { useRowHeights, type RowHeights } from './useRowHeights';

interface Move {
  place: Place;
  toIndex: number;
}

export interface PlaceReorder extends Pick<RowHeights, 'setRowHeight'> {
  tracker: DragTracker;
  listHeight: number;
  draggedPlaceId: string | undefined;
  /** During a drag, the offset that the row would have after a drop. */
  getOffset(place: Place): number;
  canMove(place: Place, step: -1 | 1): boolean;
  /** The screen reader's alternative to a drag. */
  moveByStep(place: Place, step: -1 | 1): void;
  startDrag(place: Place, pointerY: number, setOffset: (offset: number) => void): void;
}

/** The order is saved once, when the row is dropped. */
export function usePlaceReorder(places: readonly Place[]): PlaceReorder {
  const runtime = useRuntime();
  const formatter = useFormatter();
  const { height, contentInsets } = useLayout();
  const { getRowHeight, setRowHeight } = useRowHeights();
  const [tracker] = useState(createDragTracker);
  const [move, setMove] = useState<Move | null>(null);
  useEffect(() => () => tracker.endDrag(false), [tracker]);

  const { haptics } = runtime.services;
  const placeIds = places.map(({ id }) => id);
  const pinnedRowCount = places.filter((place) => place.isMyLocation).length;

  function applyMove({ place, toIndex }: Move): string[] {
    return moveItem(placeIds, placeIds.indexOf(place.id), toIndex);
  }

  function canMove(place: Place, step: number): boolean {
    const toIndex = places.indexOf(place) + step;
    return !place.isMyLocation && toIndex >= pinnedRowCount && toIndex < places.length;
  }

  function moveByStep(place: Place, step: number): void {
    const toIndex = places.indexOf(place) + step;
    reorderPlaces(runtime, applyMove({ place, toIndex }));
    AccessibilityInfo.announceForAccessibility(
      formatter.t('places.moved', {
        place: formatPlaceName(place, formatter),
        position: toIndex + 1,
        total: places.length,
      }),
    );
  }

  function startDrag(place: Place, startY: number, setOffset: (offset: number) => void): void {
    const fromIndex = places.indexOf(place);
    const rowDrag = { rowHeights: placeIds.map(getRowHeight), fromIndex, pinnedRowCount };
    let toIndex = fromIndex;
    tracker.startDrag({
      startY,
      visibleArea: { top: contentInsets.top, bottom: height - contentInsets.bottom },
      onMove: (distance) => {
        const { offset, dropIndex } = getDragPosition(rowDrag, distance);
        setOffset(offset);
        if (dropIndex === toIndex) return;
        toIndex = dropIndex;
        haptics.playSelection();
        setMove({ place, toIndex });
      },
      onEnd: (isDropped) => {
        if (isDropped) reorderPlaces(runtime, applyMove({ place, toIndex }));
        setMove(null);
      },
    });
    haptics.playImpact();
    setMove({ place, toIndex });
  }

  const displayedIds = move ? applyMove(move) : placeIds;
  const displayedHeights = displayedIds.map(getRowHeight);
  return {
    tracker,
    listHeight: sum(displayedHeights),
    draggedPlaceId: move?.place.id,
    getOffset: (place) => getRowOffset(displayedHeights, displayedIds.indexOf(place.id)),
    setRowHeight,
    canMove,
    moveByStep,
    startDrag,
  };
}
