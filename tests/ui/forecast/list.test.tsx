import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { NEW_YORK, US_LOCALE } from '../../support/factories';
import { createForecastOptions } from '../../support/forecastResponse';
import { renderHome, selectOption } from '../../support/renderHome';

function renderList(options) {
  return renderHome({ settings: { forecastView: 'list' }, ...options });
}

function getRow(index) {
  return screen.getAllByTestId('hour-row')[index];
}

describe('the list', () => {
  it('replaces the chart and starts with the current hour', async () => {
    await renderHome(createForecastOptions({ 0: { tempC: 18, precipMm: 1.3, gustMs: 9 } }));
    selectOption('List');
    expect(getRow(0)).toHaveTextContent('14:0018°1.318(32)80%');
  });

  it('uses imperial units and a 12-hour clock', async () => {
    await renderList({ ...createForecastOptions({ 4: { precipMm: 0.1 } }), locale: US_LOCALE });
    expect(getRow(4)).toHaveTextContent('6:00 PM50°<0.0111(~19)80%');
  });

  it('continues with the 6-hour periods', async () => {
    await renderList(createForecastOptions());
    expect(getRow(60)).toHaveTextContent(/^02:00–08:00/);
  });

  it('heads each day with its low and high', async () => {
    await renderList(createForecastOptions({ 15: { tempC: 2 }, 25: { tempC: 17 } }));
    expect(screen.getByRole('heading', { name: /^Monday, 12 April/ })).toHaveTextContent(
      'Monday, 12 April2°17°',
    );
  });

  it('explains estimated gusts', async () => {
    await renderList(createForecastOptions());
    expect(screen.getByText('~ Gusts estimated from the mean wind')).toBeOnTheScreen();
  });

  it('has 25 rows with unique keys on the day that daylight saving time ends', async () => {
    const consoleError = jest.spyOn(console, 'error');
    await renderList(createForecastOptions({}, Date.parse('2027-10-30T12:00Z')));
    expect(screen.getAllByLabelText(/^Sunday \d/)).toHaveLength(25);
    expect(screen.getAllByLabelText(/^Sunday 02:00/)).toHaveLength(2);
    expect(consoleError).not.toHaveBeenCalled();
  });

  it('uses the time zone of the place', async () => {
    await renderList({ places: [NEW_YORK], fixedTime: Date.parse('2027-01-10T03:00Z') });
    expect(getRow(0)).toHaveAccessibleName(/^Saturday 22:00/);
  });

  it('shows an unknown symbol code as a neutral condition', async () => {
    await renderList(createForecastOptions({ 0: { symbol: 'sandstorm' } }));
    expect(getRow(0)).toHaveAccessibleName(/Changeable/);
  });

  it('writes the values out at 200 % text size', async () => {
    await renderList({ ...createForecastOptions(), windowSize: { fontScale: 2 } });
    expect(getRow(0)).toHaveTextContent(/^14:00Cloudy, 10 °C, precipitation 0\.0 mm/);
  });
});
