import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../../../core/time/duration';
import { MUNICH, NOW, OSLO } from '../../../support/factories';
import { createProviderClients } from '../../../support/providerClients';

const CROP = { top: 930, left: 660, bottom: 939, right: 679 };

function fetchPointFrame(cells, position) {
  const { brightSky, replyWith } = createProviderClients();
  const frame = {
    timestamp: '2027-04-11T12:15:00+00:00',
    source: 'RADARCOMP::RV::2027-04-11T12:10:00+00:00',
    precipitation_5: cells,
  };
  replyWith({ radar: [frame], latlon_position: position });
  return brightSky.fetchNowcast(MUNICH);
}

describe('fetchNowcast', () => {
  it('requests −60 to +120 min from the current step', async () => {
    const { brightSky, getLastRequest } = createProviderClients({ now: NOW + 3 * MINUTE_MS });

    await brightSky.fetchNowcast(MUNICH);

    expect(getLastRequest().query).toMatchObject({
      date: '2027-04-11T11:15:00.000Z',
      last_date: '2027-04-11T14:15:00.000Z',
    });
  });

  it.each([
    ['the nearest cell centre', { x: 0.6, y: 0.4 }, 0.2],
    ['the edge cell on the outer edge', { x: -0.5, y: 1.5 }, 0.3],
  ])('reads %s', async (_, position, expectedMm) => {
    const { steps } = await fetchPointFrame(
      [
        [10, 20],
        [30, 40],
      ],
      position,
    );

    expect(steps).toEqual([{ time: NOW, precipMm: expectedMm }]);
  });

  it('takes the run time from the source of the frames', async () => {
    expect((await fetchPointFrame([[0]], { x: 0, y: 0 })).runTime).toBe(NOW - 5 * MINUTE_MS);
  });

  it('rejects a frame without cells', async () => {
    await expect(fetchPointFrame([], { x: 0, y: 0 })).rejects.toMatchObject({ kind: 'malformed' });
  });

  it('rejects a reply without frames instead of reporting dry weather', async () => {
    const { brightSky } = createProviderClients({ radarDelayMinutes: 300 });

    await expect(brightSky.fetchNowcast(MUNICH)).rejects.toMatchObject({ kind: 'malformed' });
  });

  it('rejects a location outside the grid', async () => {
    await expect(createProviderClients().brightSky.fetchNowcast(OSLO)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('fetchRadarRun', () => {
  it('sends the crop as top, left, bottom, right', async () => {
    const { brightSky, getLastRequest } = createProviderClients();

    await brightSky.fetchRadarRun({ crop: CROP, from: NOW, to: NOW });

    expect(getLastRequest().query.bbox).toBe('930,660,939,679');
  });

  it('marks frames after the newest run as nowcast', async () => {
    const { brightSky } = createProviderClients({ radarDelayMinutes: 5 });

    const run = await brightSky.fetchRadarRun({ crop: CROP, from: NOW - 10 * MINUTE_MS, to: NOW });

    expect(run.frames.map((frame) => frame.isNowcast)).toEqual([false, false, true]);
  });
});

describe('fetchNewestRunTime', () => {
  it('reports a delayed run', async () => {
    const { brightSky } = createProviderClients({ radarDelayMinutes: 10 });

    expect(await brightSky.fetchNewestRunTime()).toBe(NOW - 10 * MINUTE_MS);
  });
});

describe('fetchGustForecast', () => {
  async function fetchGusts(gustSpeed) {
    const { brightSky, replyWith } = createProviderClients();
    replyWith({
      weather: [{ timestamp: '2027-04-11T13:00:00+00:00', wind_gust_speed: gustSpeed }],
    });
    return (await brightSky.fetchGustForecast(MUNICH)).gusts;
  }

  it('requests metres per second', async () => {
    const { brightSky, getLastRequest } = createProviderClients();

    await brightSky.fetchGustForecast(MUNICH);

    expect(getLastRequest().query.units).toBe('si');
  });

  it('assigns a gust to the hour before its timestamp', async () => {
    expect(await fetchGusts(12)).toEqual([{ time: Date.parse('2027-04-11T12:00Z'), gustMs: 12 }]);
  });

  it('skips a record without a gust', async () => {
    expect(await fetchGusts(null)).toEqual([]);
  });

  it('has no gusts where DWD has no station', async () => {
    expect((await createProviderClients().brightSky.fetchGustForecast(OSLO)).gusts).toEqual([]);
  });
});
