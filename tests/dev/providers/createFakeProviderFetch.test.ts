import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../core/time/duration';
import { WEATHER_PRESETS } from '../../../dev/scenario';
import { MUNICH, NOW, OSLO } from '../../support/factories';
import { createProviderClients } from '../../support/providerClients';

describe('the fake MET Norway', () => {
  it('refuses a request without a User-Agent', async () => {
    const { fetch } = createProviderClients();

    const response = await fetch(
      'https://provider.example/weatherapi/locationforecast/2.0/complete?lat=48&lon=11',
    );

    expect(response.status).toBe(403);
  });

  it('sends gusts only in the Nordic area', async () => {
    const { metNorway } = createProviderClients();

    expect((await metNorway.fetchForecast(OSLO)).hours[0].isGustEstimated).toBe(false);
    expect((await metNorway.fetchForecast(MUNICH)).hours[0].isGustEstimated).toBe(true);
  });

  it('sends a valid week for any location, season and preset', async () => {
    const locations = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    const scenarios = fc.record({
      now: fc.integer({ min: NOW, max: NOW + 365 * DAY_MS }),
      weather: fc.constantFrom(...WEATHER_PRESETS),
    });

    await fc.assert(
      fc.asyncProperty(locations, scenarios, async (coordinates, scenario) => {
        const { hours } =
          await createProviderClients(scenario).metNorway.fetchForecast(coordinates);
        expect(hours.at(-1).time).toBeGreaterThan(scenario.now + 7 * DAY_MS);
      }),
      { seed: 1 },
    );
  });
});
