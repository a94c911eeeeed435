import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg, { Text as SvgText } from 'react-native-svg';
import { saveWeatherCache } from '../../state/weather/weatherCache';
import { prefetchPlaceWeather } from '../../state/weather/placeWeather';
import { MUNICH, normalizeSpaces } from './factories';
import { fireLayout, renderApp } from './renderApp';
import { advanceTimers } from './screenActions';
import { startTestRuntime } from './startTestRuntime';

/** Gives a plot of 336 points: 28, 7 or 2 points for an hour of the three ranges. */
export function layOutChart() {
  return fireLayout('meteogram', { width: 370, height: 320 });
}

/** Applies the responses of the fake providers, including the gusts that follow the forecast. */
export async function flushResponses() {
  await advanceTimers(10);
  await advanceTimers(10);
}

/** Renders the app in a phone's window, with the responses applied and any chart laid out. */
export async function renderHome({ windowSize = {}, ...options } = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...windowSize } });
  const app = await renderApp(options);
  await flushResponses();
  if (screen.queryByTestId('meteogram')) await layOutChart();
  return app;
}

/** The storage of a phone on which an earlier launch has cached Munich's weather. */
export async function createCachedStorage(options = {}) {
  const { runtime, services } = await startTestRuntime(options);
  await prefetchPlaceWeather(runtime, MUNICH);
  await saveWeatherCache(runtime);
  return services.storage;
}

export function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

/** Leaves the finger at `x`, whereas `fireGestureHandler` always ends its gesture. */
export function dragChartTo(x) {
  act(() => getByGestureTestId('chart-pan').handlers.onUpdate({ x }));
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushResponses();
}

export function getChart() {
  return screen.getByRole('adjustable', { name: 'Forecast chart' });
}

export function getChartTexts() {
  return getChart()
    .findAllByType(SvgText)
    .map((text) => normalizeSpaces(text.props.children));
}

/** React gives an element a new props object whenever its parent renders. */
export function getStaticLayerProps() {
  return getChart()
    .findByType(Svg)
    .findAll(() => true)
    .map((element) => element.props);
}

export function countRenderedElements(earlierProps) {
  return getStaticLayerProps().filter((props, index) => props !== earlierProps[index]).length;
}
