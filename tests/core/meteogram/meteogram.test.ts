import * as fc from 'fast-check';
import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { getLabelBounds, removeOverlappingLabels } from '../../../core/meteogram/labels';
import { CHART_RANGES } from '../../../core/settings/settings';
import { HOUR_MS } from '../../../core/time/duration';
import {
  createPlace,
  createRule,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  METRIC_UNITS,
  MUNICH,
  NOW,
  US_LOCALE,
} from '../../support/factories';
import { createEntries, createTestMeteogram, parsePathPoints } from '../../support/meteogram';

const PLACES = [
  MUNICH,
  createPlace({ lat: 78.223, lon: 15.647, timeZone: 'Arctic/Longyearbyen' }),
  createPlace({ lat: 27.702, lon: 85.321, timeZone: 'Asia/Kathmandu' }),
  createPlace({ lat: -31.555, lon: 159.082, timeZone: 'Australia/Lord_Howe' }),
  createPlace({ lat: 1.872, lon: -157.428, timeZone: 'Pacific/Kiritimati' }),
  createPlace({ lat: -90, lon: 0, timeZone: 'Antarctica/McMurdo' }),
];

/** Covers every value that the provider's schema accepts. */
const entryArbitrary = fc
  .record({
    durationHours: fc.constantFrom(1, 6),
    temperaturesC: fc.array(fc.integer({ min: -100, max: 70 }), { minLength: 1, maxLength: 3 }),
    precipMm: fc.nat(2000),
    windMs: fc.nat(150),
    gustMs: fc.nat(150),
    isGustEstimated: fc.boolean(),
    cloudPct: fc.nat(100),
  })
  .map(({ temperaturesC, ...entry }) => {
    const periodC = temperaturesC.slice(0, entry.durationHours);
    return {
      ...entry,
      tempC: periodC[0],
      minTempC: Math.min(...periodC),
      maxTempC: Math.max(...periodC),
    };
  });

const optionsArbitrary = fc.record({
  place: fc.constantFrom(...PLACES),
  range: fc.constantFrom(...CHART_RANGES),
  now: fc.nat(365 * 24).map((hourCount) => NOW + hourCount * HOUR_MS),
  width: fc.integer({ min: 264, max: 1300 }),
  height: fc.integer({ min: 224, max: 520 }),
  fontScale: fc.constantFrom(1, 1.15, 2),
  locale: fc.constantFrom(GERMAN_LOCALE, US_LOCALE),
  units: fc.constantFrom(METRIC_UNITS, IMPERIAL_UNITS),
  rules: fc.subarray([createRule(), createRule({ type: 'wind', threshold: 17 })]),
});

function assertForAnyMeteogram(checkGeometry) {
  const entriesArbitrary = fc.array(entryArbitrary, { minLength: 1, maxLength: 90, size: 'max' });
  fc.assert(
    fc.property(entriesArbitrary, optionsArbitrary, (entries, options) => {
      checkGeometry(createTestMeteogram(entries, options));
    }),
    { seed: 2027, numRuns: 300 },
  );
}

function findTemperatureLabelsOutsidePlot({ temperature, context: { plotWidth, lanes } }) {
  const tolerance = 1e-6;
  return temperature.labels
    .map(getLabelBounds)
    .filter(
      ({ left, right, top, bottom }) =>
        left < -tolerance ||
        right > plotWidth + tolerance ||
        top < lanes.temperature.top ||
        bottom > lanes.temperature.bottom,
    );
}

describe('createMeteogram', () => {
  it('keeps the labels of a range from −12 to 19 °C inside the plot', () => {
    const entries = createEntries(49, (hour) => ({ tempC: -12 + (31 * hour) / 48 }));

    expect(findTemperatureLabelsOutsidePlot(createTestMeteogram(entries))).toEqual([]);
  });

  it('shades each night', () => {
    const { nights } = createTestMeteogram(createEntries(48));

    expect(nights.map(({ x, width }) => [x, width].map(Math.round))).toEqual([
      [42, 74],
      [210, 73],
    ]);
  });

  it('makes the cloud band as thick as the cover', () => {
    const { cloudBandPath, context } = createTestMeteogram([{ cloudPct: 50 }]);
    const ys = parsePathPoints(cloudBandPath).map(({ y }) => y);

    expect((Math.max(...ys) - Math.min(...ys)) / context.lanes.cloud.height).toBeCloseTo(0.5);
  });
});

describe('for any forecast, size, language and units', () => {
  // Android's path parser throws on "NaN", which ends the app.
  it('all coordinates are finite', () => {
    assertForAnyMeteogram(({ context, ...layers }) => {
      const text = inspect(layers, { depth: null, maxArrayLength: null, maxStringLength: null });
      expect(text).not.toMatch(/NaN|Infinity/);
    });
  });

  it('the temperature labels stay inside the plot', () => {
    assertForAnyMeteogram((geometry) => {
      expect(findTemperatureLabelsOutsidePlot(geometry)).toEqual([]);
    });
  });

  it('no two labels overlap', () => {
    assertForAnyMeteogram(({ temperature, timeAxis, valueAxisLabels }) => {
      const labels = [
        ...temperature.labels,
        ...timeAxis.dayLabels,
        ...timeAxis.hourLabels,
        ...valueAxisLabels,
      ];
      expect(removeOverlappingLabels(labels)).toEqual(labels);
    });
  });
});
