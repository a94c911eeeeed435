import { selectUpcomingSteps } from '../radar/nowcast';
import { getRainOutlook } from '../radar/rainOutlook';
import type { Timestamp } from '../time/duration';
import { parseSymbolCode } from './condition';
import type { ForecastHour } from './forecast';
import type { PlaceWeather } from './placeWeather';

/** Only showers have a daylight suffix, and they fall from a partly cloudy sky. */
function removePrecipitation(symbolCode: string): string {
  const [, suffix] = symbolCode.split('_');
  return suffix ? `partlycloudy_${suffix}` : 'cloudy';
}

/**
 * The symbol of the current `hour`, corrected by a recent radar run so that it agrees with the
 * rain sentence. The forecast's symbol covers the whole hour, whenever the rain begins.
 */
export function getCurrentSymbol(
  hour: ForecastHour,
  weather: PlaceWeather,
  now: Timestamp,
): string {
  const outlook = getRainOutlook(weather, now);
  if (parseSymbolCode(hour.symbol).precipitation === null) {
    return outlook?.kind === 'raining' ? 'rain' : hour.symbol;
  }
  // `forecastMm` is set when the zeros are more likely a radar outage.
  const isRadarTrusted =
    outlook?.kind === 'starting' || (outlook?.kind === 'dry' && outlook.forecastMm === null);
  const [currentStep] = weather.nowcast ? selectUpcomingSteps(weather.nowcast, now) : [];
  return isRadarTrusted && currentStep?.precipMm === 0
    ? removePrecipitation(hour.symbol)
    : hour.symbol;
}
