import type { Nowcast } from '../radar/nowcast';
import type { Forecast } from './forecast';

/** All weather data of one location. A part is null while it is not available. */
export interface PlaceWeather {
  /** With DWD's gusts applied, where there are any. */
  forecast: Forecast | null;
  /** Always null outside radar coverage. */
  nowcast: Nowcast | null;
}
