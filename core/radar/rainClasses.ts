import { roundToDecimals } from '../math';
import { RADAR_STEPS_PER_HOUR } from './nowcast';

/** The rate in mm/h at which each colour of the radar begins. */
export const RAIN_CLASS_RATES = [0.1, 0.5, 1.2, 2.5, 5, 10, 25];

/** Rounded, so that floating-point error cannot move an amount below its class limit. */
export function toHourlyRate(stepMm: number): number {
  return roundToDecimals(stepMm * RADAR_STEPS_PER_HOUR, 2);
}

/** 0 when dry, else 1 to 7 from the lightest rain to the heaviest. */
export function getRainClass(mmPerHour: number): number {
  return RAIN_CLASS_RATES.filter((rate) => mmPerHour >= rate).length;
}
