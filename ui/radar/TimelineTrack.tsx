import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import {
  FIRST_OFFSET_MINUTES,
  getTrackFraction,
  LAST_OFFSET_MINUTES,
  selectSlotsWithFrame,
  type TimelineSlot,
} from '../../core/radar/timeline';
import { usePalette } from '../../theme';
import { RAIN_BARS_HEIGHT } from './RainBars';

const THUMB_RADIUS = 12;
const THUMB_STROKE_WIDTH = 3;
const TRACK_Y = RAIN_BARS_HEIGHT + THUMB_RADIUS + 2;
/** From the top of the rain bars to the bottom of the thumb. */
export const TRACK_HEIGHT = TRACK_Y + THUMB_RADIUS;

interface TimelineTrackProps {
  slots: readonly TimelineSlot[];
  selectedSlot: TimelineSlot;
  width: number;
}

/** The "now" line, the track and the thumb. The track is dimmed where there are no frames. */
export function TimelineTrack({ slots, selectedSlot, width }: TimelineTrackProps): ReactNode {
  const palette = usePalette();
  const getX = (offsetMinutes: number): number =>
    THUMB_RADIUS + getTrackFraction(offsetMinutes) * width;
  const frameXs = selectSlotsWithFrame(slots).map((slot) => getX(slot.offsetMinutes));
  const thumbX = getX(selectedSlot.offsetMinutes);

  function renderSegment(fromX: number, toX: number, color: string): ReactNode {
    return (
      <Line
        x1={fromX}
        x2={toX}
        y1={TRACK_Y}
        y2={TRACK_Y}
        stroke={color}
        strokeWidth={5}
        strokeLinecap="round"
      />
    );
  }

  return (
    <Svg width={width + 2 * THUMB_RADIUS} height={TRACK_HEIGHT} style={styles.track}>
      <Line
        x1={getX(0)}
        x2={getX(0)}
        y1={0}
        y2={TRACK_Y}
        stroke={palette.textSecondary}
        strokeDasharray="3 3"
      />
      <G opacity={0.6}>
        {renderSegment(getX(FIRST_OFFSET_MINUTES), getX(LAST_OFFSET_MINUTES), palette.hairline)}
      </G>
      {frameXs.length > 0 && (
        <>
          {renderSegment(thumbX, Math.max(...frameXs), palette.outline)}
          {renderSegment(Math.min(...frameXs), thumbX, palette.primary)}
        </>
      )}
      <Circle
        cx={thumbX}
        cy={TRACK_Y}
        r={THUMB_RADIUS - THUMB_STROKE_WIDTH / 2}
        fill={palette.surface}
        stroke={selectedSlot.frame ? palette.primary : palette.cloudCover}
        strokeWidth={THUMB_STROKE_WIDTH}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: -THUMB_RADIUS, pointerEvents: 'none' },
});
