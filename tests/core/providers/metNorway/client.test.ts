import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, toIsoString } from '../../../../core/time/duration';
import { MUNICH, NOW } from '../../../support/factories';
import { createProviderClients } from '../../../support/providerClients';

const FIRST_TIME = Date.parse('2027-04-11T12:00Z');
const ONE_HOUR = { summary: { symbol_code: 'rain' }, details: { precipitation_amount: 1 } };
const SIX_HOURS = {
  summary: { symbol_code: 'heavyrain' },
  details: { precipitation_amount: 6, air_temperature_min: 4, air_temperature_max: 12 },
};

function createTimeStep(hourOffset, periods = { next_1_hours: ONE_HOUR }, instant = {}) {
  const details = {
    air_temperature: 10,
    wind_speed: 5,
    wind_from_direction: 270,
    cloud_area_fraction: 80,
    ...instant,
  };
  return {
    time: toIsoString(FIRST_TIME + hourOffset * HOUR_MS),
    data: { instant: { details }, ...periods },
  };
}

function fetchTimeSeries(timeseries, init = {}) {
  const { metNorway, replyWith } = createProviderClients();
  replyWith({ properties: { timeseries } }, init);
  return metNorway.fetchForecast(MUNICH);
}

describe('request', () => {
  it('asks for the complete forecast with two decimals', async () => {
    const { metNorway, getLastRequest } = createProviderClients();

    await metNorway.fetchForecast({ lat: 53.551, lon: 9.993 });

    expect(getLastRequest()).toMatchObject({
      path: '/weatherapi/locationforecast/2.0/complete',
      query: { lat: '53.55', lon: '9.99' },
    });
  });

  it('identifies the application and a contact', async () => {
    const { metNorway, getLastRequest } = createProviderClients();

    await metNorway.fetchForecast(MUNICH);

    expect(getLastRequest().headers).toEqual({
      'User-Agent': 'Nieselo/1.2.3 (+https://nieselo.example)',
    });
  });
});

describe('mapping', () => {
  it('maps an hourly step', async () => {
    const step = createTimeStep(0, { next_1_hours: ONE_HOUR }, { wind_speed_of_gust: 11 });

    const { hours } = await fetchTimeSeries([step]);

    expect(hours).toEqual([
      {
        time: FIRST_TIME,
        durationHours: 1,
        tempC: 10,
        minTempC: 10,
        maxTempC: 10,
        precipMm: 1,
        windMs: 5,
        gustMs: 11,
        isGustEstimated: false,
        windDirDeg: 270,
        cloudPct: 80,
        symbol: 'rain',
      },
    ]);
  });

  it('estimates a missing gust', async () => {
    const { hours } = await fetchTimeSeries([createTimeStep(0)]);

    expect(hours).toMatchObject([{ gustMs: 8.5, isGustEstimated: true }]);
  });

  it('selects the period that reaches the next step', async () => {
    const bothPeriods = { next_1_hours: ONE_HOUR, next_6_hours: SIX_HOURS };

    const { hours } = await fetchTimeSeries([
      createTimeStep(5, bothPeriods),
      createTimeStep(6, bothPeriods),
      createTimeStep(12, {}),
    ]);

    expect(hours).toMatchObject([
      { durationHours: 1, precipMm: 1 },
      { durationHours: 6, precipMm: 6, minTempC: 4, maxTempC: 12 },
    ]);
  });

  it('ignores fields that it does not know', async () => {
    const step = createTimeStep(
      0,
      { next_1_hours: ONE_HOUR, next_12_hours: {} },
      { pollen: 'high' },
    );

    expect((await fetchTimeSeries([step])).hours).toHaveLength(1);
  });

  it.each([
    ['no steps', []],
    ['no usable period', [createTimeStep(0, { next_6_hours: SIX_HOURS }), createTimeStep(1, {})]],
    ['descending times', [createTimeStep(1), createTimeStep(0)]],
    ['a fill value', [createTimeStep(0, { next_1_hours: ONE_HOUR }, { air_temperature: -9999 })]],
  ])('rejects a series with %s', async (_, timeseries) => {
    await expect(fetchTimeSeries(timeseries)).rejects.toMatchObject({ kind: 'malformed' });
  });

  it('logs the deprecation that HTTP 203 announces', async () => {
    const { metNorway, replyWith, logger } = createProviderClients();
    replyWith({ properties: { timeseries: [createTimeStep(0)] } }, { status: 203 });

    await metNorway.fetchForecast(MUNICH);

    expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining('deprecated'));
  });
});

describe('caching', () => {
  async function createClientWithCache(elapsedMinutes) {
    const clients = createProviderClients();
    const cached = await clients.metNorway.fetchForecast(MUNICH);
    clients.clock.time += elapsedMinutes * MINUTE_MS;
    return { ...clients, cached };
  }

  it("measures Expires against the server's clock", async () => {
    const headers = {
      Date: 'Mon, 01 Mar 2027 08:00:00 GMT',
      Expires: 'Mon, 01 Mar 2027 08:24:00 GMT',
    };

    const forecast = await fetchTimeSeries([createTimeStep(0)], { headers });

    expect(forecast.expiresAt).toBe(NOW + 24 * MINUTE_MS);
  });

  it('expires after 30 minutes without the header', async () => {
    expect((await fetchTimeSeries([createTimeStep(0)])).expiresAt).toBe(NOW + 30 * MINUTE_MS);
  });

  it('sends no request before Expires', async () => {
    const { metNorway, cached, fetch } = await createClientWithCache(29);

    expect(await metNorway.fetchForecast(MUNICH, cached)).toBe(cached);
    expect(fetch).toHaveBeenCalledOnce();
  });

  it('sends Last-Modified back as If-Modified-Since', async () => {
    const { metNorway, cached, getLastRequest } = await createClientWithCache(30);

    await metNorway.fetchForecast(MUNICH, cached);

    expect(getLastRequest().headers['If-Modified-Since']).toBe('Sun, 11 Apr 2027 12:15:00 GMT');
  });

  it('renews the cached hours on HTTP 304', async () => {
    const { metNorway, cached } = await createClientWithCache(30);

    const forecast = await metNorway.fetchForecast(MUNICH, cached);

    expect(forecast.hours).toBe(cached.hours);
    expect(forecast).toMatchObject({ fetchedAt: NOW + 30 * MINUTE_MS, expiresAt: NOW + HOUR_MS });
  });

  it('keeps elapsed hours when a new forecast arrives', async () => {
    const { metNorway, cached } = await createClientWithCache(180);

    expect((await metNorway.fetchForecast(MUNICH, cached)).hours[0].time).toBe(FIRST_TIME);
  });

  it('leaves the cache intact after a malformed reply', async () => {
    const { metNorway, cached, scenario } = await createClientWithCache(30);
    const original = structuredClone(cached);
    scenario.forecastFault = 'malformed';

    await expect(metNorway.fetchForecast(MUNICH, cached)).rejects.toMatchObject({
      kind: 'malformed',
    });
    expect(cached).toEqual(original);
  });
});
