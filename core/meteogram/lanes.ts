import { clamp } from '../math';

const TEXT_LANE_HEIGHT = 18;
const ARROW_LANE_HEIGHT = 19;
const NOTE_LANE_HEIGHT = 15;

/** A horizontal strip of the chart, in points from its top edge. */
export interface Lane {
  top: number;
  center: number;
  bottom: number;
  height: number;
}

export interface ChartLanes {
  days: Lane;
  symbols: Lane;
  cloud: Lane;
  /** Also holds the precipitation bars. */
  temperature: Lane;
  windNote: Lane;
  wind: Lane;
  arrows: Lane;
  hours: Lane;
}

function createLane(top: number, height: number): Lane {
  return { top, center: top + height / 2, bottom: top + height, height };
}

export function createLaneAbove(bottom: number, height: number): Lane {
  return createLane(bottom - height, height);
}

/** The temperature lane takes the part of `height` that the others leave. */
export function createLanes(height: number, textScale: number, hasHourLabels: boolean): ChartLanes {
  const textHeight = TEXT_LANE_HEIGHT * textScale;
  const days = createLane(0, textHeight);
  const symbols = createLane(days.bottom, clamp(height * 0.1, 24, 34));
  const cloud = createLane(symbols.bottom, clamp(height * 0.045, 9, 16));

  const hours = createLaneAbove(height, hasHourLabels ? textHeight : 0);
  const arrows = createLaneAbove(hours.top, ARROW_LANE_HEIGHT);
  const wind = createLaneAbove(arrows.top, (arrows.top - cloud.bottom) * 0.22);
  const windNote = createLaneAbove(wind.top, NOTE_LANE_HEIGHT * textScale);

  const temperature = createLane(cloud.bottom, windNote.top - cloud.bottom);
  return { days, symbols, cloud, temperature, windNote, wind, arrows, hours };
}
