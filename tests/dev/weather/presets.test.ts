import { describe, expect, it } from 'vitest';
import { getRainOutlook } from '../../../core/radar/rainOutlook';
import { floorToInterval, HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import { createScenario } from '../../../dev/scenario';
import { simulateHours } from '../../../dev/weather/hourlyWeather';
import { HAMBURG, MUNICH, NEW_YORK, NOW } from '../../support/factories';
import { createProviderClients } from '../../support/providerClients';

function getFirstDayRange(weather, field, center = MUNICH) {
  const scenario = createScenario(NOW, { weather, center });
  const values = simulateHours(scenario, center, floorToInterval(NOW, HOUR_MS), 25).map(
    (hour) => hour[field],
  );
  return { min: Math.min(...values), max: Math.max(...values) };
}

async function fetchOutlook(weather, center = MUNICH) {
  const { metNorway, brightSky } = createProviderClients({ weather, center });
  const forecast = await metNorway.fetchForecast(center);
  return getRainOutlook({ forecast, nowcast: await brightSky.fetchNowcast(center) }, NOW);
}

describe('weather presets', () => {
  it.each([MUNICH, HAMBURG])('rainSoon reaches $name after 20 minutes', async (center) => {
    expect(await fetchOutlook('rainSoon', center)).toMatchObject({
      startsAt: NOW + 20 * MINUTE_MS,
      totalMm: 2.4,
    });
  });

  it('raining ends after 50 minutes', async () => {
    expect(await fetchOutlook('raining')).toMatchObject({ endsAt: NOW + 50 * MINUTE_MS });
  });

  it.each(['dry', 'seasonal'])('%s has no rain at the center for two hours', async (weather) => {
    expect(await fetchOutlook(weather)).toMatchObject({
      kind: 'dry',
      drizzleAt: null,
      forecastMm: null,
    });
  });

  it('snow turns the radar echo into snow', async () => {
    expect(await fetchOutlook('snow')).toMatchObject({ type: 'snow' });
  });

  it.each([MUNICH, NEW_YORK])('frost ranges from −3 to 8 °C in $name', (center) => {
    expect(getFirstDayRange('frost', 'tempC', center)).toEqual({ min: -3, max: 8 });
  });

  it('heat reaches 34 °C', () => {
    expect(getFirstDayRange('heat', 'tempC').max).toBe(34);
  });

  it('storm has gusts of at least 24 m/s', () => {
    expect(getFirstDayRange('storm', 'gustMs').max).toBeGreaterThanOrEqual(24);
  });

  it('storm has more than 10 mm in an hour', () => {
    expect(getFirstDayRange('storm', 'precipMm').max).toBeGreaterThan(10);
  });

  it.each(['seasonal', 'dry', 'rainSoon', 'raining'])(
    '%s reaches no default forecast threshold in April',
    (weather) => {
      expect(getFirstDayRange(weather, 'tempC').min).toBeGreaterThan(0);
      expect(getFirstDayRange(weather, 'tempC').max).toBeLessThan(30);
      expect(getFirstDayRange(weather, 'gustMs').max).toBeLessThan(17);
      expect(getFirstDayRange(weather, 'precipMm').max).toBeLessThan(10);
    },
  );
});
