import { describe, expect, it } from 'vitest';
import { isInRadarCoverage } from '../../core/radar/coverage';
import { FULL_GRID } from '../../core/radar/grid';
import { RADAR_FUTURE_MS, RADAR_STEP_MS } from '../../core/radar/nowcast';
import { getRainOutlook } from '../../core/radar/rainOutlook';
import { formatRainSentence } from '../../core/radar/rainSentence';
import { toIsoString } from '../../core/time/duration';
import { readRecording } from '../../dev/recordings';
import {
  BERLIN_ZONE,
  createForecast,
  createTestFormatter,
  MUNICH,
  normalizeSpaces,
} from '../support/factories';
import { createProviderClients } from '../support/providerClients';
import { createRecordedClients } from './recordedClients';

const RUN_TIME = Date.parse('2025-06-15T18:20Z');
const { towns } = JSON.parse(readRecording('bright-sky/town-series-20250615T1820Z.json'));

function findTown(name) {
  return towns.find((town) => town.name === name);
}

function fetchRecordedNowcast(name, responseInit = {}) {
  return createRecordedClients(`bright-sky/${name}.json`, responseInit).brightSky.fetchNowcast(
    MUNICH,
  );
}

/** Wraps the series of `town` in Bright Sky's wire format. */
function fetchTownNowcast(town) {
  const { brightSky, replyWith } = createProviderClients({ now: RUN_TIME });
  const radar = town.values.map((value, index) => ({
    timestamp: toIsoString(RUN_TIME + index * RADAR_STEP_MS),
    source: `RADARCOMP::RV::${toIsoString(RUN_TIME)}`,
    precipitation_5: [[value]],
  }));
  replyWith({ radar, latlon_position: { x: 0, y: 0 } });
  return brightSky.fetchNowcast(town);
}

function formatSentenceAtRunTime(nowcast, forecast = null) {
  const outlook = getRainOutlook({ forecast, nowcast }, nowcast.runTime);
  return formatRainSentence(outlook, BERLIN_ZONE, createTestFormatter());
}

describe('the rain sentence on a real radar run', () => {
  it("reads Munich's recorded response", async () => {
    const { text } = formatSentenceAtRunTime(
      await fetchRecordedNowcast('radar-munich-1km-plain-20250615T1820Z'),
    );

    expect(normalizeSpaces(text)).toBe('Rain from 20:40, about 8.3 mm in the next hour');
  });

  it.each([
    ['Munich', 'Rain from 20:40, about 8.3 mm in the next hour'],
    ['Ulm', 'Rain from 20:55, about 6.3 mm in the next hour'],
    ['Nürnberg', 'Rain from 21:15, about 6.3 mm in the next hour'],
    ['Chemnitz', 'Rain from 22:20, at least 0.1 mm'],
    ['Rostock', 'Rain until 20:40'],
    ['Augsburg', 'Rain until 21:15'],
    ['Germering', 'Rain for at least the next two hours'],
    ['Hamburg', 'No rain in the next two hours'],
    ['Berlin', 'No rain in the next two hours'],
    ['Utrecht', 'No rain in the next two hours'],
  ])('reads %s as "%s"', async (name, expected) => {
    const { text } = formatSentenceAtRunTime(await fetchTownNowcast(findTown(name)));

    expect(normalizeSpaces(text)).toBe(expected);
  });

  it("does not take Amsterdam's zeros for coverage", () => {
    expect(isInRadarCoverage(findTown('Amsterdam'))).toBe(false);
  });

  it('adds the forecast during the Emden outage', async () => {
    const nowcast = await fetchRecordedNowcast('radar-emden-outage-1km-plain-20260505T1335Z');
    const forecast = createForecast([{ precipMm: 2 }, { precipMm: 2 }], nowcast.runTime);

    const { secondLine } = formatSentenceAtRunTime(nowcast, forecast);

    expect(normalizeSpaces(secondLine)).toBe('Forecast: about 2.0 mm in the next hour');
  });
});

describe('recorded Bright Sky replies', () => {
  it("reads Uelzen's past frames with their UTC offset", async () => {
    const { runTime, steps } = await fetchRecordedNowcast(
      'radar-uelzen-default-range-plain-20261109T1235Z',
    );

    expect([steps[0].time, runTime, steps.at(-1).time].map(toIsoString)).toEqual([
      '2026-11-09T11:35:00.000Z',
      '2026-11-09T12:35:00.000Z',
      '2026-11-09T13:35:00.000Z',
    ]);
  });

  it.each([
    ['radar-full-grid-20250615T1820Z', FULL_GRID],
    ['radar-munich-100km-20250615T1820Z', { top: 836, left: 569, bottom: 1036, right: 769 }],
  ])('reads one observation and 24 nowcast frames from %s', async (name, crop) => {
    const { brightSky } = createRecordedClients(`bright-sky/${name}.json`);

    const run = await brightSky.fetchRadarRun({
      crop,
      from: RUN_TIME,
      to: RUN_TIME + RADAR_FUTURE_MS,
    });

    expect(run.frames.map((frame) => frame.isNowcast)).toEqual([false, ...Array(24).fill(true)]);
  });

  it('reports a location outside the grid', async () => {
    await expect(
      fetchRecordedNowcast('error-404-outside-grid', { status: 404 }),
    ).rejects.toMatchObject({ kind: 'service', status: 404 });
  });
});
