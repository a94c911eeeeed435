import { describe, expect, it } from '@jest/globals';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { widgets } from '../../../config/androidWidgets.json';
import { HOUR_MS } from '../../../core/time/duration';
import { createEmptySnapshot } from '../../../core/widgets/buildSnapshot';
import { renderWidget, WIDGET_NAMES } from '../../../platform/widgets/renderWidget';
import { PALETTES } from '../../../theme';
import {
  createForecast,
  createNowcast,
  createPlace,
  createRule,
  createTestFormatter,
  GERMAN_LOCALE,
  HAMBURG,
  MUNICH,
  NOW,
  US_LOCALE,
} from '../../support/factories';
import {
  createHourlyForecast,
  createSnapshot,
  MARKUP_NAME,
  SHOWER_STEPS_MM,
} from '../../support/widgetSnapshots';
import { findNodeProps, getTexts } from '../../support/widgetTrees';

const WEATHER = {
  forecast: createHourlyForecast({
    0: { tempC: 18, precipMm: 2.4, symbol: 'rainshowers_day' },
    15: { tempC: -3 },
    23: { gustMs: 18.3 },
  }),
  nowcast: createNowcast(SHOWER_STEPS_MM),
};
const RULES = [
  createRule({ type: 'rainSoon', threshold: 0.1, leadMinutes: 30 }),
  createRule({ type: 'frost', threshold: 0 }),
  createRule({ type: 'wind', threshold: 17 }),
];
const SNAPSHOT = createSnapshot({ ...WEATHER, rules: RULES });
const SMALLEST_SIZE = { width: 130, height: 110 };

function buildTree(widgetName, { scheme = 'light', ...overrides } = {}) {
  const request = {
    snapshot: SNAPSHOT,
    placeId: MUNICH.id,
    now: NOW,
    width: 350,
    height: 184,
    fontScale: 1,
  };
  return buildWidgetTree(renderWidget({ widgetName, ...request, ...overrides })[scheme]);
}

function getSvg(tree) {
  return findNodeProps(tree, 'SvgWidget')
    .map(({ svgString }) => svgString)
    .join('');
}

it('renders every widget that the Android manifest declares', () => {
  expect(widgets.map(({ name }) => name)).toEqual(WIDGET_NAMES);
});

describe.each(WIDGET_NAMES)('%s', (widgetName) => {
  it('opens the forecast of its place', () => {
    expect(buildTree(widgetName).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `nieselo://forecast/${MUNICH.id}` },
    });
  });

  it('shows the first place when none is selected', () => {
    expect(buildTree(widgetName, { placeId: null })).toEqual(buildTree(widgetName));
  });

  it('shows a name with markup literally', () => {
    const snapshot = createSnapshot({ ...WEATHER, place: createPlace({ name: MARKUP_NAME }) });
    expect(getTexts(buildTree(widgetName, { snapshot }))[0]).toContain(MARKUP_NAME);
  });

  it('keeps the name out of its SVG', () => {
    const snapshot = createSnapshot({ ...WEATHER, place: createPlace({ name: MARKUP_NAME }) });
    expect(getSvg(buildTree(widgetName, { snapshot }))).not.toContain('Oma');
  });

  it('asks for an update when its timeline has ended', () => {
    expect(getTexts(buildTree(widgetName, { now: NOW + 50 * HOUR_MS }))).toEqual([
      'Munich',
      'No recent data',
      'Open Nieselo to update.',
    ]);
  });

  it('draws valid shapes before the launcher has reported a size', () => {
    expect(getSvg(buildTree(widgetName, { width: 0, height: 0 }))).not.toMatch(
      /NaN|(width|height)="-/,
    );
  });
});

describe('without its place', () => {
  const emptySnapshot = createEmptySnapshot(createTestFormatter(), NOW);

  it('invites to add a place', () => {
    expect(getTexts(buildTree('NextRain', { snapshot: emptySnapshot }))).toEqual([
      'Nieselo',
      'No place yet',
      'Open Nieselo to add a place.',
    ]);
  });

  it('opens the app', () => {
    expect(buildTree('NextRain', { snapshot: emptySnapshot }).props.clickAction).toBe('OPEN_APP');
  });

  it('reports a deleted place instead of showing another', () => {
    expect(getTexts(buildTree('NextRain', { placeId: HAMBURG.id }))).toEqual([
      'Nieselo',
      'Place removed',
      'Edit this widget to choose another.',
    ]);
  });
});

describe('the next rain widget', () => {
  it('leads with the clock time and dates its minutes', () => {
    expect(getTexts(buildTree('NextRain'))).toEqual([
      'Munich',
      '14:35',
      '20 min as of 14:15',
      'Rain from 14:35, about 2.4 mm',
      'Radar 14:15',
    ]);
  });

  it('shows 5 min at 14:15 for data written at 14:00 with rain at 14:20', () => {
    const writtenAt = Date.parse('2027-04-11T14:00+02:00');
    const snapshot = createSnapshot({
      now: writtenAt,
      nowcast: createNowcast(SHOWER_STEPS_MM, writtenAt),
    });
    expect(getTexts(buildTree('NextRain', { snapshot }))).toContain('5 min as of 14:15');
  });

  it('makes no radar claim on the next morning', () => {
    expect(getTexts(buildTree('NextRain', { now: Date.parse('2027-04-12T07:00+02:00') }))).toEqual([
      'Munich',
      'No rain',
      'Forecast: dry for the next 24 h',
      'Updated Sun 14:15',
    ]);
  });

  it('draws a bar for each step of two hours', () => {
    expect(getSvg(buildTree('NextRain')).match(/<rect/g)).toHaveLength(25);
  });

  it('is the navy panel while rain is ahead', () => {
    expect(buildTree('NextRain').props.backgroundColor).toBe('#0A1F3D');
  });

  it('keeps the time, a short sentence and the age at its smallest size', () => {
    expect(getTexts(buildTree('NextRain', SMALLEST_SIZE))).toEqual([
      'Munich',
      '14:35',
      'Rain from 14:35',
      'Radar 14:15',
    ]);
  });
});

describe('the active alerts widget', () => {
  it('lists each alert with its time', () => {
    expect(getTexts(buildTree('ActiveAlerts'))).toEqual([
      'Active alerts · Munich',
      'Rain, about 2.4 mm',
      '14:35',
      'Frost, down to −3°',
      'Mon 05:00',
      'Gusts up to 66 km/h',
      'Mon 13:00',
      'Updated 14:15',
    ]);
  });

  it('counts the alerts beyond the third', () => {
    const snapshot = createSnapshot({ ...WEATHER, rules: [...RULES, createRule(), createRule()] });
    expect(getTexts(buildTree('ActiveAlerts', { snapshot, height: 400 }))).toContain('+2');
  });

  it('counts an alert that a low widget has no room for', () => {
    expect(getTexts(buildTree('ActiveAlerts', { height: 110 }))).toContain('+1');
  });

  it('shows just the value of a text that is too wide', () => {
    expect(getTexts(buildTree('ActiveAlerts', { width: 250 }))).toContain('66 km/h');
  });

  it('says in German that no alert is active', () => {
    const snapshot = createSnapshot({ rules: RULES, locale: GERMAN_LOCALE });
    expect(getTexts(buildTree('ActiveAlerts', { snapshot }))).toEqual([
      'Aktive Warnungen · Munich',
      'Keine aktiven Warnungen',
      'Stand 14:15',
    ]);
  });
});

describe('the meteogram widget', () => {
  it('labels the current temperature, the extremes and the hours', () => {
    expect(getTexts(buildTree('Meteogram'))).toEqual([
      'Munich · next 24 h',
      '18°',
      '18°',
      '−3°',
      '18',
      '00',
      '06',
      '12',
      'Updated 14:15',
    ]);
  });

  it('draws a bar for a wet hour', () => {
    expect(getSvg(buildTree('Meteogram'))).toContain(PALETTES.light.precipitation);
  });

  it('drops the bar when its hour has passed', () => {
    expect(getSvg(buildTree('Meteogram', { now: NOW + HOUR_MS }))).not.toContain(
      PALETTES.light.precipitation,
    );
  });

  it('draws a valid path for a constant 5 °C', () => {
    const snapshot = createSnapshot({ forecast: createForecast(Array(30).fill({ tempC: 5 })) });
    expect(getSvg(buildTree('Meteogram', { snapshot }))).toMatch(/ d="M[\d.,C]+"/);
  });

  it('keeps all labels inside the plot for a range of −12 to 19 °C', () => {
    const forecast = createHourlyForecast({ 0: { tempC: -12 }, 24: { tempC: 19 } });
    const tree = buildTree('Meteogram', {
      snapshot: createSnapshot({ forecast, locale: US_LOCALE }),
    });
    const [plot] = findNodeProps(tree, 'FrameLayoutWidget');
    const labelsOutside = findNodeProps(tree, 'TextWidget').filter(
      ({ margin, width }) =>
        margin && (margin.left < 0 || margin.top < 0 || margin.left + width > plot.width),
    );
    expect(labelsOutside).toEqual([]);
  });

  it('is grey after 12 h', () => {
    expect(getSvg(buildTree('Meteogram', { now: NOW + 13 * HOUR_MS }))).not.toContain(
      PALETTES.light.temperatureLine,
    );
  });
});

describe('the overview widget', () => {
  it('shows the temperature, the condition, the high and the low', () => {
    expect(getTexts(buildTree('Overview'))).toEqual([
      'Munich',
      '18°',
      'Partly cloudy',
      '18°',
      '/',
      '10°',
      'Updated 14:15',
    ]);
  });

  it('describes itself to a screen reader', () => {
    expect(buildTree('Overview').props.accessibilityLabel).toBe(
      'Munich. 18°. Partly cloudy. High 18°. Low 10°. Updated 14:15',
    );
  });

  it('omits the condition at its smallest size', () => {
    expect(getTexts(buildTree('Overview', SMALLEST_SIZE))).not.toContain('Partly cloudy');
  });

  it.each([
    ['light', '#FFFFFF'],
    ['dark', '#0F2648'],
  ])('has a %s surface', (scheme, expected) => {
    expect(buildTree('Overview', { scheme }).props.backgroundColor).toBe(expected);
  });

  it("follows the system's text size up to 130 %", () => {
    const [title] = findNodeProps(buildTree('Overview', { fontScale: 2 }), 'TextWidget');
    expect(title.fontSize).toBeCloseTo(16.9);
  });
});
