import { expect, it } from 'vitest';
import { createFrameCache } from '../../../../core/radar/overlay/frameCache';
import { MINUTE_MS } from '../../../../core/time/duration';
import { NOW } from '../../../support/factories';
import { createProviderClients } from '../../../support/providerClients';

function createRequest({ left = 600, size = 20, minRunTime = 0, isOnline = true } = {}) {
  return { crop: { top: 900, left, bottom: 900 + size, right: left + size }, minRunTime, isOnline };
}

async function createFilledCache(scenario = {}) {
  const clients = createProviderClients(scenario);
  const cache = createFrameCache(clients.brightSky, clients.clock);
  const { frames } = await cache.loadRun(createRequest());
  return { ...clients, cache, frames };
}

it('loads 13 observed and 24 forecast frames', async () => {
  const { frames } = await createFilledCache();
  expect(frames.map((frame) => frame.isNowcast)).toEqual([
    ...Array(13).fill(false),
    ...Array(24).fill(true),
  ]);
});

it.each([
  [4, 1],
  [5, 2],
])('after %d min has sent %d requests in total', async (ageMinutes, requestCount) => {
  const { cache, clock, fetch } = await createFilledCache();
  clock.time += ageMinutes * MINUTE_MS;
  await cache.loadRun(createRequest());
  expect(fetch).toHaveBeenCalledTimes(requestCount);
});

it.each([
  ['a smaller crop', true, { size: 10 }],
  ['a larger crop', false, { size: 30 }],
  ['a newer run', false, { minRunTime: NOW + 5 * MINUTE_MS }],
])('has a valid run for %s: %s', async (_, expected, request) => {
  const { cache } = await createFilledCache();
  expect(cache.hasValidRun(createRequest(request))).toBe(expected);
});

it.each([
  [124, true],
  [125, false],
])('has a valid run after %d min offline: %s', async (ageMinutes, expected) => {
  const { cache, clock } = await createFilledCache();
  clock.time += ageMinutes * MINUTE_MS;
  expect(cache.hasValidRun(createRequest({ isOnline: false }))).toBe(expected);
});

it('does not download observed frames again', async () => {
  const { cache, clock, getLastRequest } = await createFilledCache();
  clock.time += 10 * MINUTE_MS;
  await cache.loadRun(createRequest());
  expect(getLastRequest().query.date).toBe('2027-04-11T12:20:00.000Z');
});

it('joins the kept and the new frames to one frame per step', async () => {
  const { cache, clock } = await createFilledCache();
  clock.time += 10 * MINUTE_MS;
  const { frames } = await cache.loadRun(createRequest());
  expect(frames.map(({ time }) => (time - clock.time) / MINUTE_MS)).toEqual(
    Array.from({ length: 37 }, (_, index) => -60 + 5 * index),
  );
});

it.each([
  [[100, 200], true],
  [[100, 200, 300], false],
])('after further crops at columns %j still holds the first: %s', async (columns, expected) => {
  const { cache } = await createFilledCache();
  for (const left of columns) await cache.loadRun(createRequest({ left }));
  expect(cache.hasValidRun(createRequest())).toBe(expected);
});

it('returns null for a single frame beyond the newest run', async () => {
  const { cache } = await createFilledCache({ radarDelayMinutes: 10 });
  expect(await cache.fetchFrame(createRequest(), NOW + 120 * MINUTE_MS)).toBeNull();
});
