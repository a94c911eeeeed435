import { describe, expect, it } from 'vitest';
import { createProviderClients } from '../../../support/providerClients';

const REQUEST = { query: 'Hamburg', language: 'en' };

function searchPlaces(query, options = {}) {
  return createProviderClients().geoNames.searchPlaces({ ...REQUEST, query, ...options });
}

function searchWithReply(body, init = {}) {
  const { geoNames, replyWith } = createProviderClients();
  replyWith(body, init);
  return geoNames.searchPlaces(REQUEST);
}

function createSearchReply(overrides) {
  return { geonames: [{ geonameId: 1, name: 'Hamburg', lat: '53.55', lng: '10', ...overrides }] };
}

describe('search by name', () => {
  it('requests populated places by prefix, largest first', async () => {
    const { geoNames, getLastRequest } = createProviderClients();

    await geoNames.searchPlaces({ query: ' Hamb ', language: 'de', countryBias: 'DE' });

    expect(getLastRequest().query).toEqual({
      name_startsWith: 'Hamb',
      countryBias: 'DE',
      featureClass: 'P',
      orderby: 'population',
      style: 'FULL',
      lang: 'de',
      maxRows: '10',
      username: 'test-account',
    });
  });

  it("maps a result in the user's language with three decimals", async () => {
    expect(await searchPlaces('Munich', { language: 'de' })).toEqual([
      {
        name: 'München',
        region: 'Bayern',
        country: 'Deutschland',
        lat: 48.137,
        lon: 11.575,
        timeZone: 'Europe/Berlin',
        geoId: '2867714',
      },
    ]);
  });

  it.each(['Münster', 'Muenster', ' munster ', 'MÜNSTER', 'Mu\u0308nster', '\u200eMünster\u00a0'])(
    'finds Münster for %j',
    async (query) => {
      expect((await searchPlaces(query))[0].name).toBe('Münster');
    },
  );

  it('tells the two Frankfurts apart by region', async () => {
    expect(await searchPlaces('Frankfurt')).toMatchObject([
      { region: 'Hesse' },
      { region: 'Brandenburg' },
    ]);
  });

  it.each([
    ['Frankfurt, Oder', 'Frankfurt (Oder)'],
    ['Frankfurt Oder', 'Frankfurt (Oder)'],
    ['Frankfurt/Main', 'Frankfurt am Main'],
    ['Frankfurt,Hessen', 'Frankfurt am Main'],
    ['Paris, France', 'Paris'],
    ['St. Gallen', 'Sankt Gallen'],
    ['Garmisch Partenkirchen', 'Garmisch-Partenkirchen'],
    ['Garmisch–Partenkirchen', 'Garmisch-Partenkirchen'],
  ])('reads "%s" as %s', async (query, expectedName) => {
    expect((await searchPlaces(query))[0].name).toBe(expectedName);
  });

  it('keeps the results while a region is half typed', async () => {
    expect(await searchPlaces('Frankfurt, Bra')).toHaveLength(2);
  });

  it('lists the preferred country first', async () => {
    expect((await searchPlaces('Ha', { countryBias: 'DE' }))[0].name).toBe('Hamburg');
  });

  it('lists large foreign cities although the preferred country fills the page', async () => {
    expect(await searchPlaces('Wa', { countryBias: 'DE' })).toContainEqual(
      expect.objectContaining({ name: 'Warsaw' }),
    );
  });

  it.each(['', '  ', ' , '])('sends no request for %j', async (query) => {
    const { geoNames, fetch } = createProviderClients();

    expect(await geoNames.searchPlaces({ ...REQUEST, query })).toEqual([]);
    expect(fetch).not.toHaveBeenCalled();
  });

  it.each([undefined, { timeZoneId: '' }, { timeZoneId: 'Europe/Atlantis' }])(
    'looks the zone up when timezone is %j',
    async (timezone) => {
      expect(await searchWithReply(createSearchReply({ timezone }))).toMatchObject([
        { timeZone: 'Europe/Berlin' },
      ]);
    },
  );

  it('maps an empty region and a missing country to null', async () => {
    expect(await searchWithReply(createSearchReply({ adminName1: '' }))).toMatchObject([
      { region: null, country: null },
    ]);
  });
});

describe('search by postal code', () => {
  it('requests the code in Germany and keeps its leading zero', async () => {
    const { geoNames, getLastRequest } = createProviderClients();

    await geoNames.searchPlaces({ ...REQUEST, query: '01067' });

    expect(getLastRequest()).toMatchObject({
      path: '/postalCodeSearchJSON',
      query: { postalcode: '01067', country: 'DE' },
    });
  });

  it.each(['80331', ' 80331 ', 'D-80331', 'de 80331', '80331 München', 'München, 80331'])(
    'finds the postal area for "%s"',
    async (query) => {
      expect(await searchPlaces(query)).toEqual([
        {
          name: 'München',
          region: 'Bayern',
          country: 'Germany',
          lat: 48.135,
          lon: 11.571,
          timeZone: 'Europe/Berlin',
          geoId: null,
        },
      ]);
    },
  );

  it('falls back to the name beside an unknown code', async () => {
    expect((await searchPlaces('75001 Paris'))[0].name).toBe('Paris');
  });

  it('finds nothing for an unknown code', async () => {
    expect(await searchPlaces('00000')).toEqual([]);
  });
});

describe('errors', () => {
  it('reports an exhausted quota without the account name', async () => {
    const { geoNames } = createProviderClients({ searchFault: 'rateLimited' });

    await expect(geoNames.searchPlaces(REQUEST)).rejects.toMatchObject({
      kind: 'rateLimited',
      message: 'GeoNames quota exceeded (code=19)',
    });
  });

  it('reports an error inside HTTP 200', async () => {
    await expect(searchWithReply({ status: { value: 22 } })).rejects.toMatchObject({
      kind: 'service',
    });
  });

  it('reports a rejected account', async () => {
    await expect(searchWithReply({ status: { value: 10 } }, { status: 401 })).rejects.toThrow(
      'GeoNames rejected the username (code=10)',
    );
  });

  it('treats the error "no result" as an empty list', async () => {
    expect(await searchWithReply({ status: { value: 15 } })).toEqual([]);
  });

  it('names a missing account setting', async () => {
    const { geoNames } = createProviderClients({ username: '' });

    await expect(geoNames.searchPlaces(REQUEST)).rejects.toThrow(
      'GeoNames username is not configured',
    );
  });
});
