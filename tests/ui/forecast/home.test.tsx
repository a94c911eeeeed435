import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../core/time/duration';
import { createRule, HAMBURG, MUNICH, NEW_YORK, OSLO } from '../../support/factories';
import { createForecastOptions } from '../../support/forecastResponse';
import {
  createCachedStorage,
  dragChartTo,
  flushResponses,
  getChartTexts,
  layOutChart,
  renderHome,
  selectOption,
} from '../../support/renderHome';
import { pressButton } from '../../support/screenActions';

const RAIN_SOON = { scenario: { weather: 'rainSoon' } };

function queryRainBars() {
  return screen.queryByTestId('rain-bars', { includeHiddenElements: true });
}

describe('the header', () => {
  it("shows the condition and today's high and low", async () => {
    await renderHome(createForecastOptions({ 1: { tempC: 18 } }));
    expect(screen.getByText(/^Cloudy · 18°.+10°$/)).toBeOnTheScreen();
  });

  it('shows the current temperature', async () => {
    await renderHome(createForecastOptions({ 0: { tempC: -0.6 } }));
    expect(screen.getByTestId('current-temperature')).toHaveTextContent('−1°');
  });

  it('shows the local time of another zone', async () => {
    await renderHome({ places: [NEW_YORK] });
    expect(screen.getByText('Local time Sun 08:15')).toBeOnTheScreen();
  });

  it("omits a local time that equals the phone's", async () => {
    await renderHome({ places: [OSLO] });
    expect(screen.queryByText(/^Local time/)).toBeNull();
  });
});

describe('the rain sentence', () => {
  it('has 5-minute bars when rain is near', async () => {
    await renderHome(RAIN_SOON);
    expect(screen.getByText('Rain from 14:35, about 2.4 mm in the next hour')).toBeOnTheScreen();
    expect(queryRainBars()).not.toBeNull();
  });

  it('is one line when dry', async () => {
    await renderHome({ scenario: { weather: 'dry' } });
    expect(screen.getByText('No rain in the next two hours')).toBeOnTheScreen();
    expect(queryRainBars()).toBeNull();
  });

  it('has a second line when the forecast contradicts an all-zero radar', async () => {
    await renderHome(createForecastOptions({ 0: { precipMm: 2 }, 1: { precipMm: 2 } }));
    expect(screen.getByText('Forecast: about 2.0 mm in the next hour')).toBeOnTheScreen();
  });

  it('advances with the clock', async () => {
    const { updateEnvironment } = await renderHome(RAIN_SOON);
    await updateEnvironment({ clockOffsetMs: 20 * MINUTE_MS });
    expect(screen.getByText('Rain until 15:35')).toBeOnTheScreen();
  });

  it('falls back to the forecast when the radar fails', async () => {
    await renderHome({ scenario: { weather: 'dry', radarFault: 'serverError' } });
    expect(screen.getByText('Forecast: no rain in the next hour')).toBeOnTheScreen();
  });

  it('keeps that fallback during a retry', async () => {
    const { updateEnvironment } = await renderHome({ scenario: { radarFault: 'serverError' } });
    await updateEnvironment({ clockOffsetMs: MINUTE_MS, scenario: { radarFault: 'hanging' } });
    await flushResponses();
    expect(screen.getByText(/^Forecast: /)).toBeOnTheScreen();
  });

  it('does not fall back while the first nowcast is pending', async () => {
    await renderHome({ scenario: { radarFault: 'slow' } });
    expect(screen.queryByText(/^Forecast: /)).toBeNull();
  });

  it('does not fall back while an old cached nowcast is being replaced', async () => {
    const storage = await createCachedStorage();
    await renderHome({
      serviceOverrides: { storage },
      clockOffsetMs: 42 * MINUTE_MS,
      scenario: { radarFault: 'slow' },
    });
    expect(screen.queryByText(/^Forecast: /)).toBeNull();
  });

  it('opens the radar', async () => {
    const { getPathname } = await renderHome(RAIN_SOON);
    await pressButton(/^Rain from 14:35/);
    expect(getPathname()).toBe('/radar');
  });
});

describe('below the chart', () => {
  it('a pressed alert highlights its trigger hour', async () => {
    await renderHome({ ...createForecastOptions({ 15: { tempC: -3 } }), rules: [createRule()] });
    await pressButton(/Down to −3/);
    expect(screen.getByTestId('readout')).toHaveTextContent(/^Mon 05:00−3°/);
  });

  it('the summary has seven days', async () => {
    await renderHome();
    expect(screen.getAllByTestId('day-row')).toHaveLength(7);
  });

  it('a day shows its precipitation, low and high', async () => {
    await renderHome(createForecastOptions({ 15: { tempC: 2 }, 25: { tempC: 17, precipMm: 4 } }));
    expect(screen.getAllByTestId('day-row')[1]).toHaveTextContent('Mon4.0 mm2°17°');
  });

  it('sunrise and sunset are shown', async () => {
    await renderHome();
    expect(screen.getByText('Sunrise 06:33 · Sunset 19:58')).toBeOnTheScreen();
  });

  it('the credits open the data sources', async () => {
    const { getPathname } = await renderHome();
    fireEvent.press(screen.getByRole('link', { name: /MET Norway/ }));
    expect(getPathname()).toBe('/data-sources');
  });
});

describe('switching place', () => {
  it('draws a cached chart at once', async () => {
    await renderHome({ places: [MUNICH, HAMBURG] });
    const munichTexts = getChartTexts();
    selectOption('Hamburg');
    await layOutChart();
    await flushResponses();
    selectOption('Munich');
    expect(getChartTexts()).toEqual(munichTexts);
  });

  it('clears the selected hour', async () => {
    await renderHome({ places: [MUNICH, HAMBURG] });
    dragChartTo(100);
    selectOption('Hamburg');
    await flushResponses();
    expect(screen.getByTestId('readout')).toHaveTextContent(/^Now/);
  });
});

describe.each([
  ['a tablet', { width: 834, height: 1194 }],
  ['a phone in landscape', { width: 844, height: 390 }],
  ['a small phone in landscape', { width: 667, height: 375 }],
])('on %s', (_, windowSize) => {
  it('one readout follows the drag', async () => {
    await renderHome({ windowSize });
    dragChartTo(28);
    expect(screen.getByTestId('readout')).toHaveTextContent(/^Sun 18:00/);
  });

  it('the places panel switches the place', async () => {
    await renderHome({ windowSize, places: [MUNICH, HAMBURG] });
    selectOption(/^Hamburg/);
    expect(screen.getByRole('heading', { name: 'Hamburg' })).toBeOnTheScreen();
  });
});
