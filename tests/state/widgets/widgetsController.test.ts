import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR_MS } from '../../../core/time/duration';
import { deleteAllData } from '../../../state/deleteAllData';
import { prefetchPlaceWeather } from '../../../state/weather/placeWeather';
import { PUBLISH_DELAY_MS } from '../../../state/widgets/publishQueue';
import {
  createPush,
  createRule,
  GERMAN_LOCALE,
  HAMBURG,
  IMPERIAL_UNITS,
  MUNICH,
  MY_LOCATION,
  NOW,
} from '../../support/factories';
import { startTestRuntime } from '../../support/startTestRuntime';
import { readTimeline } from '../../support/widgetSnapshots';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function waitForPublish() {
  return vi.advanceTimersByTimeAsync(2 * PUBLISH_DELAY_MS);
}

/** Advances the timers that `promise` waits for. */
function runToCompletion(promise) {
  return Promise.all([promise, waitForPublish()]);
}

/** Starts the app with Munich and Hamburg, and lets it publish its first snapshot. */
async function startApp(options = {}) {
  const app = await startTestRuntime({ places: [MUNICH, HAMBURG], ...options });
  await waitForPublish();
  const { widgets } = app.services;
  widgets.publishCount = 0;
  return { ...app, widgets };
}

function changeSettings(runtime, changes) {
  runtime.userData.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

function getPlaceNames({ snapshot }) {
  return snapshot.places.map((place) => place.name);
}

function getNamesWithWeather({ snapshot }) {
  return snapshot.places
    .filter((place) => readTimeline(place.conditions))
    .map((place) => place.name);
}

describe('at launch', () => {
  it('builds no snapshot while the first screen renders', async () => {
    const { services } = await startTestRuntime();
    await vi.advanceTimersByTimeAsync(PUBLISH_DELAY_MS - 1);
    expect(services.widgets.publishCount).toBe(0);
  });

  it('publishes the visible places in order', async () => {
    const { widgets } = await startApp({ places: [HAMBURG, MY_LOCATION, MUNICH] });
    expect(getPlaceNames(widgets)).toEqual(['Munich', 'Hamburg']);
  });

  it('publishes without a delay in the background', async () => {
    const { services } = await startTestRuntime({ isForeground: false });
    await vi.advanceTimersByTimeAsync(0);
    expect(services.widgets.publishCount).toBe(1);
  });
});

describe('on a change', () => {
  it('publishes a change of the places', async () => {
    const { runtime, widgets } = await startApp();
    runtime.userData.setState({ places: [HAMBURG] });
    await waitForPublish();
    expect(getPlaceNames(widgets)).toEqual(['Hamburg']);
  });

  it('publishes My location when it is turned on', async () => {
    const { runtime, widgets } = await startApp({ places: [MUNICH, MY_LOCATION] });
    changeSettings(runtime, { myLocationEnabled: true });
    await waitForPublish();
    expect(getPlaceNames(widgets)).toEqual(['My location', 'Munich']);
  });

  it('publishes the template of a new rule', async () => {
    const { runtime, widgets } = await startApp();
    const rule = createRule();
    runtime.userData.setState({ rules: [rule] });
    await waitForPublish();
    expect(Object.keys(widgets.snapshot.alertTemplates)).toEqual([rule.id]);
  });

  it('publishes a change of units', async () => {
    const rule = createRule();
    const { runtime, widgets } = await startApp({ rules: [rule] });
    changeSettings(runtime, { units: IMPERIAL_UNITS });
    await waitForPublish();
    expect(widgets.snapshot.alertTemplates[rule.id].unit.offset).toBe(32);
  });

  it('publishes a change of the system language on the return to the app', async () => {
    const { widgets, updateEnvironment } = await startApp({ isForeground: false });
    updateEnvironment({ locale: GERMAN_LOCALE, isForeground: true });
    await waitForPublish();
    expect(widgets.snapshot.labels.places).toBe('Orte');
  });

  it('publishes weather that a screen has fetched', async () => {
    const { runtime, widgets } = await startApp();
    await runToCompletion(prefetchPlaceWeather(runtime, HAMBURG));
    await waitForPublish();
    expect(getNamesWithWeather(widgets)).toEqual(['Hamburg']);
  });

  it('publishes a burst of changes once', async () => {
    const { runtime, widgets } = await startApp();
    runtime.userData.setState({ places: [MUNICH] });
    changeSettings(runtime, { units: IMPERIAL_UNITS });
    await waitForPublish();
    expect(widgets.publishCount).toBe(1);
  });

  it('ignores the selection of another place', async () => {
    const { runtime, widgets } = await startApp();
    runtime.userData.setState({ selectedPlaceId: HAMBURG.id });
    await waitForPublish();
    expect(widgets.publishCount).toBe(0);
  });

  it('publishes a pending change as soon as the app leaves the foreground', async () => {
    const { runtime, widgets, updateEnvironment } = await startApp();
    changeSettings(runtime, { units: IMPERIAL_UNITS });
    updateEnvironment({ isForeground: false });
    await vi.advanceTimersByTimeAsync(0);
    expect(widgets.publishCount).toBe(1);
  });

  it('publishes the next change after a failure', async () => {
    const { runtime, widgets } = await startApp();
    vi.spyOn(widgets, 'publish').mockRejectedValueOnce(new Error('disk full'));
    runtime.userData.setState({ places: [MUNICH] });
    await waitForPublish();
    runtime.userData.setState({ places: [HAMBURG] });
    await waitForPublish();
    expect(getPlaceNames(widgets)).toEqual(['Hamburg']);
  });
});

describe('in the background', () => {
  async function runBackgroundTask(installedPlaceIds) {
    const app = await startApp({ isForeground: false });
    app.widgets.installedPlaceIds = installedPlaceIds;
    await runToCompletion(app.services.lifecycle.runBackgroundRefresh());
    return app;
  }

  it('fetches only the places of installed widgets', async () => {
    const { widgets } = await runBackgroundTask([HAMBURG.id]);
    expect(getNamesWithWeather(widgets)).toEqual(['Hamburg']);
  });

  it('fetches the first place for a widget without a place', async () => {
    const { widgets } = await runBackgroundTask([null]);
    expect(getNamesWithWeather(widgets)).toEqual(['Munich']);
  });

  it('makes no request without widgets', async () => {
    const { services } = await runBackgroundTask([]);
    expect(services.requestedUrls).toEqual([]);
  });

  it('makes no request for the widget of a deleted place', async () => {
    const { services } = await runBackgroundTask([MY_LOCATION.id]);
    expect(services.requestedUrls).toEqual([]);
  });

  it('publishes once for all responses', async () => {
    const { widgets } = await runBackgroundTask([MUNICH.id, HAMBURG.id]);
    expect(widgets.publishCount).toBe(1);
  });

  it('extends the timeline from the cache while offline', async () => {
    const { services, widgets, updateEnvironment } = await runBackgroundTask([MUNICH.id]);
    updateEnvironment({ isOnline: false, clockOffsetMs: 40 * HOUR_MS });
    await runToCompletion(services.lifecycle.runBackgroundRefresh());
    expect(readTimeline(widgets.snapshot.places[0].dataAge, NOW + 60 * HOUR_MS)).toEqual({
      text: 'Updated Sun 14:15',
      isStale: true,
    });
  });

  it('publishes when the installed widgets cannot be listed', async () => {
    const { services, widgets } = await startApp({ isForeground: false });
    vi.spyOn(widgets, 'getInstalledPlaceIds').mockRejectedValue(new Error('unavailable'));
    await runToCompletion(services.lifecycle.runBackgroundRefresh());
    expect(widgets.publishCount).toBe(1);
  });

  it('refreshes on the request of a widget', async () => {
    const { widgets } = await startApp({ isForeground: false });
    widgets.installedPlaceIds = [HAMBURG.id];
    await runToCompletion(widgets.requestRefresh('widget'));
    expect(getNamesWithWeather(widgets)).toEqual(['Hamburg']);
  });

  it('refreshes every place when the watch app opens', async () => {
    const { widgets } = await startApp({ isForeground: false });
    await runToCompletion(widgets.requestRefresh('watchApp'));
    expect(getNamesWithWeather(widgets)).toEqual(['Munich', 'Hamburg']);
  });

  it('refreshes on a push', async () => {
    const { services, widgets } = await startApp({
      isForeground: false,
      rules: [createRule()],
      notificationPermission: 'granted',
    });
    widgets.installedPlaceIds = [MUNICH.id];
    await runToCompletion(services.push.send(await services.push.register(), createPush()));
    expect(getNamesWithWeather(widgets)).toEqual(['Munich']);
  });
});

describe('on the return to the app', () => {
  it('fetches the place of a widget that no screen shows', async () => {
    const { widgets, updateEnvironment } = await startApp({ isForeground: false });
    widgets.installedPlaceIds = [HAMBURG.id];
    updateEnvironment({ isForeground: true });
    await waitForPublish();
    expect(getNamesWithWeather(widgets)).toEqual(['Hamburg']);
  });
});

describe('"Delete all data"', () => {
  it('clears the widgets', async () => {
    const { runtime, widgets } = await startApp();
    await runToCompletion(deleteAllData(runtime));
    expect(widgets.snapshot).toBeNull();
  });

  it('also clears a snapshot that was being built', async () => {
    const { runtime, widgets } = await startApp();
    runtime.userData.setState({ rules: [createRule()] });
    await vi.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
    await runToCompletion(deleteAllData(runtime));
    expect(widgets.snapshot).toBeNull();
  });
});
