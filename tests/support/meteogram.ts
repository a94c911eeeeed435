import { createMeteogram } from '../../core/meteogram/meteogram';
import { createForecast, createTestFormatter, MUNICH, normalizeSpaces, NOW } from './factories';

/** `count` entries for `createForecast`; `getOverrides` receives the index of each. */
export function createEntries(count, getOverrides = () => ({})) {
  return Array.from({ length: count }, (_, index) => getOverrides(index));
}

/** By default the plot is 336 points wide: 28, 7 or 2 points for an hour of the three ranges. */
export function createTestMeteogram(entries, { now = NOW, locale, units, ...overrides } = {}) {
  return createMeteogram({
    place: MUNICH,
    hours: createForecast(entries, now).hours,
    rules: [],
    range: '48h',
    now,
    formatter: createTestFormatter({ locale, units }),
    width: 370,
    height: 320,
    fontScale: 1,
    ...overrides,
  });
}

export function getTexts(labels) {
  return labels.map((label) => normalizeSpaces(label.text));
}

/** The end points and control points of an SVG path. */
export function parsePathPoints(path) {
  const numbers = path
    .split(/[MLCZ,]+/)
    .filter(Boolean)
    .map(Number);
  return createEntries(numbers.length / 2, (index) => ({
    x: numbers[2 * index],
    y: numbers[2 * index + 1],
  }));
}
