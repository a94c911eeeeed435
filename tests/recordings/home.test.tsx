import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { readRecording } from '../../dev/recordings';
import { getRecordedLaunchOptions } from '../support/recordedForecasts';
import { getChartTexts, renderHome, selectOption } from '../support/renderHome';

describe.each([
  ['compact-cerdanyola-dst-20261020', { current: '18°', weekHigh: '21°' }],
  ['compact-edinburgh-wind-20261012', { current: '16°', weekHigh: '16°' }],
  ['compact-new-york-20200720', { current: '27°', weekHigh: '36°' }],
  ['compact-oslo-frost-20260206', { current: '−6°', weekHigh: '−2°' }],
  ['complete-arendal-gust-rain-20260817', { current: '19°', weekHigh: '19°' }],
  ['complete-berlin-20260930', { current: '18°', weekHigh: '23°' }],
  ['complete-freiburg-frost-trimmed-20261206', { current: '−4°', weekHigh: '6°' }],
  ['complete-mecklenburg-heat-gust-20220802', { current: '25°', weekHigh: '35°' }],
])('%s', (name, expected) => {
  it('renders as a chart in each range', async () => {
    await renderHome(getRecordedLaunchOptions(name));
    for (const range of ['12 h', '48 h', '7 d']) {
      selectOption(range);
      const line = screen.getByTestId('temperature-line', { includeHiddenElements: true });
      expect(line.props.d).toMatch(/^M0,[\d.,C]+,336,[\d.]+$/);
    }
    expect(getChartTexts()).toContain(expected.weekHigh);
  });

  it('renders as a list of seven days', async () => {
    await renderHome({ ...getRecordedLaunchOptions(name), settings: { forecastView: 'list' } });
    const rows = screen.getAllByTestId('hour-row');
    expect(rows[0]).toHaveTextContent(expected.current, { exact: false });
    expect(rows.length).toBeGreaterThanOrEqual(68);
  });
});

it("shows the sentence of Munich's recorded radar run", async () => {
  await renderHome({
    fixedTime: Date.parse('2025-06-15T18:20Z'),
    responseOverrides: {
      '/radar': readRecording('bright-sky/radar-munich-1km-plain-20250615T1820Z.json'),
    },
  });
  expect(screen.getByText('Rain from 20:40, about 8.3 mm in the next hour')).toBeOnTheScreen();
});
