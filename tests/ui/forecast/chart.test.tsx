import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MINUTE_MS } from '../../../core/time/duration';
import { PALETTES } from '../../../theme';
import { createRule, GERMAN_LOCALE, NEW_YORK, US_LOCALE } from '../../support/factories';
import { createForecastOptions } from '../../support/forecastResponse';
import {
  countRenderedElements,
  dragChartTo,
  getChart,
  getChartTexts,
  getStaticLayerProps,
  renderHome,
  selectOption,
} from '../../support/renderHome';
import { pressButton, returnToApp } from '../../support/screenActions';

const WET_EVENING = createForecastOptions({
  4: { tempC: 14, precipMm: 2.8, windMs: 10, gustMs: 18, cloudPct: 100 },
});
/** The position of 18:00 in the 48-hour range. */
const EVENING_X = 28;

function getReadout() {
  return screen.getByTestId('readout');
}

function tapChart(x) {
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x }]));
}

describe('the readout', () => {
  it('shows the current hour at rest', async () => {
    await renderHome(WET_EVENING);
    expect(getReadout()).toHaveTextContent('Now10°Rain0.0 mmWind W18 km/hGusts~31Cloud80 %');
  });

  it('shows the hour under the finger', async () => {
    await renderHome(WET_EVENING);
    dragChartTo(EVENING_X);
    expect(getReadout()).toHaveTextContent('Sun 18:0014°Rain2.8 mmWind W36 km/hGusts65Cloud100 %');
  });

  it('is in German', async () => {
    await renderHome({ ...WET_EVENING, locale: GERMAN_LOCALE });
    dragChartTo(EVENING_X);
    expect(getReadout()).toHaveTextContent('So 18:0014°Regen2,8 mmWind W36 km/hBöen65Wolken100 %');
  });

  it('gives the total of a 6-hour period and names the period', async () => {
    await renderHome({
      ...createForecastOptions({ 72: { precipMm: 6 } }),
      settings: { chartRange: '7d' },
    });
    dragChartTo(144);
    expect(getReadout()).toHaveTextContent(/^Wed 14:00.*Rain 6 h6\.0 mm/);
    expect(screen.getByText('14:00–20:00')).toBeOnTheScreen();
  });

  it('uses the time zone of the place', async () => {
    await renderHome({ places: [NEW_YORK], fixedTime: Date.parse('2027-01-10T03:00Z') });
    dragChartTo(0);
    expect(getReadout()).toHaveTextContent(/^Sat 22:00/);
  });

  it('follows a switch to the 12-hour clock', async () => {
    const app = await renderHome({ locale: { ...US_LOCALE, uses24HourClock: true } });
    tapChart(EVENING_X);
    await returnToApp(app, { locale: US_LOCALE });
    expect(getReadout()).toHaveTextContent(/^Sun 6:00 PM/);
  });

  it('colours a gust that reaches a wind rule', async () => {
    await renderHome({ ...WET_EVENING, rules: [createRule({ type: 'wind', threshold: 17 })] });
    dragChartTo(EVENING_X);
    expect(screen.getByText('65')).toHaveStyle({ color: PALETTES.light.danger });
  });
});

describe('a drag', () => {
  it('renders no static layer', async () => {
    await renderHome();
    const propsAtRest = getStaticLayerProps();
    [20, 120, 300].forEach(dragChartTo);
    expect(countRenderedElements(propsAtRest)).toBe(0);
  });

  it('gives one haptic tick for each hour', async () => {
    const { services } = await renderHome();
    const playSelection = jest.spyOn(services.haptics, 'playSelection');
    [27, 28, 29, 35, 42].forEach(dragChartTo);
    expect(playSelection).toHaveBeenCalledTimes(3);
  });

  it('returns to now when it ends', async () => {
    await renderHome();
    act(() =>
      fireGestureHandler(getByGestureTestId('chart-pan'), [{ x: 60 }, { x: 100 }, { x: 270 }]),
    );
    expect(getReadout()).toHaveTextContent(/^Now/);
  });
});

describe('a tapped hour', () => {
  it('is cleared by a second tap', async () => {
    await renderHome();
    tapChart(EVENING_X);
    tapChart(EVENING_X);
    expect(screen.queryByTestId('crosshair')).toBeNull();
  });

  it('is cleared by its button', async () => {
    await renderHome();
    tapChart(EVENING_X);
    await pressButton('Back to now');
    expect(screen.queryByTestId('crosshair')).toBeNull();
  });

  it('is not shown in a range that ends before it', async () => {
    await renderHome();
    tapChart(300);
    selectOption('12 h');
    expect(getReadout()).toHaveTextContent(/^Now/);
  });
});

describe('the chart', () => {
  it('shows the selected range', async () => {
    await renderHome();
    selectOption('7 d');
    expect(getChartTexts()).toContain('Sat');
  });

  it('explains estimated gusts', async () => {
    await renderHome(createForecastOptions());
    expect(getChartTexts()).toContain('~ estimated gusts');
  });

  it('does not wait for the gust request', async () => {
    await renderHome({ scenario: { gustFault: 'hanging' } });
    expect(getChart()).toBeOnTheScreen();
  });

  it('draws a threshold near the data', async () => {
    await renderHome({ scenario: { weather: 'frost' }, rules: [createRule({ threshold: -2 })] });
    expect(screen.getAllByTestId('threshold-line', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  it('is not rendered again by a clock tick', async () => {
    const { updateEnvironment } = await renderHome();
    const earlierProps = getStaticLayerProps();
    await updateEnvironment({ clockOffsetMs: MINUTE_MS });
    expect(countRenderedElements(earlierProps)).toBe(0);
  });
});

describe('a screen reader', () => {
  it.each([
    [['increment', 'increment'], /^Sunday 16:00: Cloudy, 10.°C/],
    [['increment', 'decrement', 'decrement'], /^Sunday 14:00/],
  ])('applies %o', async (actionNames, expectedText) => {
    await renderHome(createForecastOptions());
    for (const actionName of actionNames) {
      fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
    }
    expect(getChart()).toHaveAccessibilityValue({ text: expectedText });
  });
});
