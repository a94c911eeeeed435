import { describe, expect, it } from 'vitest';
import { createRecordedClients } from './recordedClients';

function searchRecording(name, responseInit = {}) {
  const { geoNames } = createRecordedClients(`geonames/${name}.json`, responseInit);
  return geoNames.searchPlaces({ query: 'any', language: 'en' });
}

describe('recorded GeoNames replies', () => {
  it('maps a result in the full style', async () => {
    expect((await searchRecording('search-full-london'))[0]).toEqual({
      name: 'London',
      region: 'England',
      country: 'United Kingdom',
      lat: 51.509,
      lon: -0.126,
      timeZone: 'Europe/London',
      geoId: '2643743',
    });
  });

  it('looks up the time zone that the default style omits', async () => {
    expect((await searchRecording('search-medium-port'))[0].timeZone).toBe('Pacific/Port_Moresby');
  });

  it('maps an empty result', async () => {
    expect(await searchRecording('search-empty')).toEqual([]);
  });

  it('reports a missing username', async () => {
    await expect(searchRecording('error-401-missing-username', { status: 401 })).rejects.toThrow(
      'GeoNames rejected the username (code=10)',
    );
  });

  it('reports the hourly limit without the account name', async () => {
    await expect(searchRecording('error-hourly-limit')).rejects.toMatchObject({
      kind: 'rateLimited',
      message: 'GeoNames quota exceeded (code=19)',
    });
  });
});
