import { roundToDecimals, sum } from '../math';
import { HOUR_MS, type Timestamp } from '../time/duration';
import { getDayNumber, getDayStart } from '../time/zonedTime';
import { getDominantSymbol, setSymbolDaylight } from './dominantSymbol';
import { getHourEnd, type ForecastHour } from './forecast';
import { getTemperatureSeries } from './temperatureSeries';

/** The part of a day that its symbol describes, from midnight. */
const DAYTIME_START_MS = 7 * HOUR_MS;
const DAYTIME_END_MS = 20 * HOUR_MS;

/** A calendar day in the place's time zone. */
export interface ForecastDay {
  start: Timestamp;
  /** Exclusive; 23 to 25 hours after `start`. */
  end: Timestamp;
  /** The periods that start on this day, including elapsed ones. */
  hours: ForecastHour[];
  /** Both include the 6-hour extremes. */
  highC: number;
  lowC: number;
  precipMm: number;
  symbol: string;
}

function getDaySymbol(hours: readonly ForecastHour[], dayStart: Timestamp): string {
  const daytimeHours = hours.filter((hour) => {
    const midpointMs = (hour.time + getHourEnd(hour)) / 2 - dayStart;
    return midpointMs >= DAYTIME_START_MS && midpointMs <= DAYTIME_END_MS;
  });
  if (daytimeHours.length === 0) return getDominantSymbol(hours);
  const symbol = getDominantSymbol(daytimeHours);
  const hasSun = daytimeHours.some((hour) => hour.symbol.endsWith('_day'));
  return hasSun ? setSymbolDaylight(symbol, 'day') : symbol;
}

export function groupByDay(hours: readonly ForecastHour[], timeZone: string): ForecastDay[] {
  const temperatureSeries = getTemperatureSeries(hours);
  const dayNumbers = new Set(hours.map((hour) => getDayNumber(hour.time, timeZone)));
  return [...dayNumbers].map((dayNumber) => {
    const start = getDayStart(dayNumber, timeZone);
    const end = getDayStart(dayNumber + 1, timeZone);
    const isInDay = ({ time }: { time: Timestamp }): boolean => time >= start && time < end;
    const dayHours = hours.filter(isInDay);
    const temperaturesC = temperatureSeries.filter(isInDay).map((sample) => sample.tempC);
    return {
      start,
      end,
      hours: dayHours,
      highC: Math.max(...temperaturesC),
      lowC: Math.min(...temperaturesC),
      precipMm: roundToDecimals(sum(dayHours.map((hour) => hour.precipMm)), 1),
      symbol: getDaySymbol(dayHours, start),
    };
  });
}

export function findDayAt(days: readonly ForecastDay[], time: Timestamp): ForecastDay | undefined {
  return days.find((day) => day.start <= time && time < day.end);
}
