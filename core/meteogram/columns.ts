import { groupByDay } from '../forecast/days';
import { getDominantSymbol, setSymbolDaylight } from '../forecast/dominantSymbol';
import { selectHours } from '../forecast/forecast';
import type { TimeInterval } from '../forecast/sun';
import { floorToInterval, HOUR_MS } from '../time/duration';
import { getVisibleSpan, type ChartContext } from './chartContext';

const COLUMN_HOURS = [1, 2, 3, 4, 6];
const MIN_COLUMN_WIDTH = 21;
/** One for every six hours of a week. More would crowd a tablet's chart. */
const MAX_COLUMN_COUNT = 28;
const SYMBOL_GAP = 2.5;

/** One weather symbol and one wind arrow, which stand for the same few hours or day. */
export interface ChartColumn {
  centerX: number;
  symbol: string;
  symbolSize: number;
  /** The direction of the column's strongest wind. */
  windDirDeg: number;
}

interface ColumnPeriod extends TimeInterval {
  symbol: string;
}

function createHourPeriods(
  { interval, visibleHours }: ChartContext,
  durationMs: number,
  nights: readonly TimeInterval[],
): ColumnPeriod[] {
  // Aligned with the 6-hour periods where there are any, so that a column does not mix two.
  const origin = visibleHours.find((hour) => hour.durationHours === 6)?.time ?? interval.start;
  const firstStart = origin + floorToInterval(interval.start - origin, durationMs);
  const periodCount = Math.ceil((interval.end - firstStart) / durationMs);
  return Array.from({ length: periodCount }, (_, index) => {
    const start = firstStart + index * durationMs;
    const end = start + durationMs;
    const midpoint = (start + end) / 2;
    const isNight = nights.some((night) => night.start <= midpoint && midpoint < night.end);
    const symbol = getDominantSymbol(selectHours(visibleHours, start, end));
    return { start, end, symbol: setSymbolDaylight(symbol, isNight ? 'night' : 'day') };
  });
}

/** As many columns as fit. Where six hours are too narrow for a symbol, a column is a day. */
export function createColumns(
  context: ChartContext,
  nights: readonly TimeInterval[],
): ChartColumn[] {
  const { hourWidth, lanes, plotWidth, visibleHours } = context;
  const columnHours = COLUMN_HOURS.find((hourCount) => {
    const width = hourCount * hourWidth;
    return width >= MIN_COLUMN_WIDTH && Math.round(plotWidth / width) <= MAX_COLUMN_COUNT;
  });
  const periods: ColumnPeriod[] = columnHours
    ? createHourPeriods(context, columnHours * HOUR_MS, nights)
    : groupByDay(context.hours, context.place.timeZone);

  return periods.flatMap(({ start, end, symbol }) => {
    const { x, width } = getVisibleSpan(context, { start, end });
    const [windiestHour] = selectHours(visibleHours, start, end).sort(
      (left, right) => right.windMs - left.windMs,
    );
    if (!windiestHour || Math.round(width) < MIN_COLUMN_WIDTH) return [];
    const symbolSize = Math.min(width, lanes.symbols.height) - SYMBOL_GAP;
    return { centerX: x + width / 2, symbol, symbolSize, windDirDeg: windiestHour.windDirDeg };
  });
}
