import type { ColorToken } from '../../theme';

/** Text turns blue below freezing, as the curve does. */
export function getTemperatureColor(tempC: number): ColorToken {
  return tempC < 0 ? 'temperatureLow' : 'temperatureText';
}
