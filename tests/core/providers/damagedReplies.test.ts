import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { forecastSchema } from '../../../core/forecast/forecast';
import { gustForecastSchema } from '../../../core/forecast/gusts';
import { RequestError } from '../../../core/http/requestError';
import { placeSchema } from '../../../core/places/place';
import { nowcastSchema } from '../../../core/radar/nowcast';
import { MUNICH } from '../../support/factories';
import { createProviderClients } from '../../support/providerClients';

const RUN_OPTIONS = { seed: 1, numRuns: 200 };
const candidatesSchema = z.array(
  placeSchema.omit({ id: true, isMyLocation: true, order: true, createdAt: true }),
);

/** `resultSchema` is what storage requires of a result. */
const OPERATIONS = [
  {
    name: 'forecast',
    resultSchema: forecastSchema,
    sendRequest: ({ metNorway }) => metNorway.fetchForecast(MUNICH),
  },
  {
    name: 'nowcast',
    resultSchema: nowcastSchema,
    sendRequest: ({ brightSky }) => brightSky.fetchNowcast(MUNICH),
  },
  {
    name: 'radar run',
    resultSchema: z.int(),
    sendRequest: ({ brightSky }) => brightSky.fetchNewestRunTime(),
  },
  {
    name: 'gust',
    resultSchema: gustForecastSchema,
    sendRequest: ({ brightSky }) => brightSky.fetchGustForecast(MUNICH),
  },
  {
    name: 'name search',
    resultSchema: candidatesSchema,
    sendRequest: ({ geoNames }) => geoNames.searchPlaces({ query: 'Munich', language: 'en' }),
  },
  {
    name: 'postal code',
    resultSchema: candidatesSchema,
    sendRequest: ({ geoNames }) => geoNames.searchPlaces({ query: '80331', language: 'en' }),
  },
];

const replacements = fc.oneof(
  fc.constantFrom(undefined, null, '', 'NaN', -9999, 1e308, '1e999', [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The parent and key of every value in the tree `node`. */
function listFields(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.keys(node).flatMap((key) => [{ parent: node, key }, ...listFields(node[key])]);
}

function replaceField(body, fieldIndex, replacement) {
  const json = JSON.parse(body);
  const fields = listFields(json);
  const { parent, key } = fields[fieldIndex % fields.length];
  parent[key] = replacement;
  return json;
}

describe.each(OPERATIONS)('a $name reply', ({ sendRequest, resultSchema }) => {
  async function fetchValidBody() {
    const clients = createProviderClients();
    await sendRequest(clients);
    const repeatedResponse = await clients.fetch(...clients.fetch.mock.lastCall);
    return repeatedResponse.text();
  }

  function sendWithReply(body) {
    const clients = createProviderClients();
    clients.replyWith(body);
    return sendRequest(clients);
  }

  it('gives a valid result or a RequestError when any field is damaged', async () => {
    const body = await fetchValidBody();

    await fc.assert(
      fc.asyncProperty(fc.nat(), replacements, async (fieldIndex, replacement) => {
        await sendWithReply(replaceField(body, fieldIndex, replacement)).then(
          (result) => expect(resultSchema.safeParse(result).error).toBeUndefined(),
          (error) => expect(error).toBeInstanceOf(RequestError),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('is malformed when it is cut off anywhere', async () => {
    const body = await fetchValidBody();

    await fc.assert(
      fc.asyncProperty(fc.nat(body.length - 1), async (length) => {
        await expect(sendWithReply(body.slice(0, length))).rejects.toMatchObject({
          kind: 'malformed',
        });
      }),
      RUN_OPTIONS,
    );
  });

  it('is malformed when it is unrelated JSON', async () => {
    await fc.assert(
      fc.asyncProperty(fc.json(), async (body) => {
        await expect(sendWithReply(body)).rejects.toMatchObject({ kind: 'malformed' });
      }),
      RUN_OPTIONS,
    );
  });
});
