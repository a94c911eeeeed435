import { useEffect, useEffectEvent, useState } from 'react';
import {
  findNearestSlot,
  findNextSlot,
  FIRST_OFFSET_MINUTES,
  type TimelineSlot,
} from '../../core/radar/timeline';

const FRAME_DURATION_MS = 500;

export interface Playback {
  /** The requested position. */
  offsetMinutes: number;
  /** The slot nearest to it that has a frame. */
  selectedSlot: TimelineSlot;
  isPlaying: boolean;
  togglePlayback(): void;
  /** Pauses the playback. */
  selectOffset(offsetMinutes: number): void;
}

/** The position is an offset from now, so a new run or time step does not move the thumb. */
export function usePlayback(slots: readonly TimelineSlot[], isVisible: boolean): Playback {
  const [offsetMinutes, setOffsetMinutes] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const selectedSlot = findNearestSlot(slots, offsetMinutes);

  if (isPlaying && (!isVisible || selectedSlot.frame === null)) setIsPlaying(false);

  const advanceFrame = useEffectEvent(() => {
    const nextSlot = findNextSlot(slots, selectedSlot.offsetMinutes);
    setOffsetMinutes(nextSlot?.offsetMinutes ?? FIRST_OFFSET_MINUTES);
  });

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(advanceFrame, FRAME_DURATION_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  function togglePlayback(): void {
    // From the default position the whole loop plays; from any other one playback resumes.
    if (!isPlaying && offsetMinutes === 0) setOffsetMinutes(FIRST_OFFSET_MINUTES);
    setIsPlaying(!isPlaying);
  }

  function selectOffset(selectedOffsetMinutes: number): void {
    setIsPlaying(false);
    setOffsetMinutes(selectedOffsetMinutes);
  }

  return { offsetMinutes, selectedSlot, isPlaying, togglePlayback, selectOffset };
}
