import type { AccessibilityProps } from 'react-native';
import type { Place } from '../../../core/places/place';
import { useFormatter } from '../../../state/hooks';
import type { PlaceRemoval } from './usePlaceRemoval';
import type { PlaceReorder } from './usePlaceReorder';

/** The screen reader actions that replace dragging and swiping. */
export function useRowAccessibility(
  place: Place,
  reorder: PlaceReorder,
  removal: PlaceRemoval,
): AccessibilityProps {
  const { t } = useFormatter();
  const moves = [
    { name: 'moveUp', step: -1 },
    { name: 'moveDown', step: 1 },
  ] as const;
  const actions = [
    ...moves
      .filter(({ step }) => reorder.canMove(place, step))
      .map(({ name, step }) => ({
        name,
        label: t(`places.${name}`),
        runAction: () => reorder.moveByStep(place, step),
      })),
    { name: 'remove', label: removal.label, runAction: removal.removePlace },
  ];
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.runAction(),
  };
}
