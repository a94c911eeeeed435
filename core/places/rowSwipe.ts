/** How far a row slides to reveal its action. */
export const SWIPE_ACTION_WIDTH = 104;
/** A swipe across this fraction of the row runs the action without a further press. */
const FULL_SWIPE_FRACTION = 0.6;
/** A released row is treated as if it kept its velocity for this long. */
const PROJECTION_SECONDS = 0.1;

/** Lengths are in points; `distance` and `velocity` are positive towards the left. */
interface Swipe {
  distance: number;
  velocity: number;
  rowWidth: number;
}

type SwipeOutcome = 'closed' | 'open' | 'committed';

/** Velocity can open or close a row, but only distance commits, so a flick deletes nothing. */
export function getSwipeOutcome({ distance, velocity, rowWidth }: Swipe): SwipeOutcome {
  if (distance > Math.max(SWIPE_ACTION_WIDTH, rowWidth * FULL_SWIPE_FRACTION)) return 'committed';
  return distance + velocity * PROJECTION_SECONDS > SWIPE_ACTION_WIDTH / 2 ? 'open' : 'closed';
}
