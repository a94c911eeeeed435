import type { Parcel } from './airMass';
import { getSmoothStep } from './noise';
import type { WeatherSystem } from './presets';

/** The systems repeat, so that the weather continues however far the clock advances. */
const CYCLE_HOURS = 264;
const MEANDER_HOURS = 1.5;
const MEANDER_SCALE_KM = 130;

/** From 0 outside `system` to 1 at its peak. `marginHours` widens the system on both sides. */
export function getSystemStrength(system: WeatherSystem, parcel: Parcel, marginHours = 0): number {
  const meanderHours = MEANDER_HOURS * Math.sin(parcel.offsetKm / MEANDER_SCALE_KM);
  const elapsedHours = parcel.arrivalHours + meanderHours - system.peakHours;
  const hoursAfterPeak = elapsedHours - CYCLE_HOURS * Math.round(elapsedHours / CYCLE_HOURS);
  const extentHours = hoursAfterPeak < 0 ? system.riseHours : system.decayHours;
  return getSmoothStep(extentHours + marginHours, 0, Math.abs(hoursAfterPeak));
}
