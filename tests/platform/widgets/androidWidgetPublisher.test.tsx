import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { buildWidgetSnapshot } from '../../../core/widgets/buildSnapshot';
import { systemClock } from '../../../platform/clock';
import { createAndroidWidgetPublisher } from '../../../platform/widgets/androidWidgetPublisher';
import { saveSelectedPlaceId } from '../../../platform/widgets/placeSelections';
import { createTestFormatter, HAMBURG, MUNICH, NOW } from '../../support/factories';
import { createHourlyForecast } from '../../support/widgetSnapshots';
import { getTexts } from '../../support/widgetTrees';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Replaces only the native module; the library's JavaScript runs.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget: {} }));
jest.mock('../../../platform/locale', () => ({
  getDeviceLocale: () => jest.requireActual('../../support/factories').ENGLISH_LOCALE,
}));

const weather = { forecast: createHourlyForecast(), nowcast: null };
const SNAPSHOT = buildWidgetSnapshot(
  [MUNICH, HAMBURG].map((place) => ({ place, rules: [], weather })),
  createTestFormatter(),
  NOW,
);

/** A launcher with an overview widget (id 1) and a next rain widget (id 2). */
function startLauncher() {
  const widgetInfos = [
    { widgetName: 'Overview', widgetId: 1, width: 170, height: 184 },
    { widgetName: 'NextRain', widgetId: 2, width: 170, height: 184 },
  ];
  const [overviewInfo] = widgetInfos;
  const textsByWidgetId = {};
  Object.assign(AndroidWidget, {
    getWidgetInfo: async (name) => widgetInfos.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: ({ light }, _widgetName, widgetId) => {
      textsByWidgetId[widgetId] = getTexts(light);
    },
    finishWidgetConfiguration: jest.fn(),
  });
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue();
  const publisher = createAndroidWidgetPublisher();

  function runTask(widgetAction) {
    const [, getTask] = registerTask.mock.lastCall;
    return getTask()({ ...overviewInfo, widgetAction });
  }

  /** Returns the props of the picker for the overview widget. */
  async function openPicker() {
    const PlacePicker = jest.fn(() => null);
    publisher.registerPlacePicker(PlacePicker);
    const [, getScreen] = registerComponent.mock.lastCall;
    const Screen = getScreen();
    render(<Screen widgetInfo={overviewInfo} />);
    await act(async () => {});
    return PlacePicker.mock.lastCall[0];
  }

  return { publisher, overviewInfo, textsByWidgetId, runTask, openPicker };
}

beforeEach(async () => {
  jest.spyOn(systemClock, 'now').mockReturnValue(NOW);
  await AsyncStorage.clear();
});

describe('the publisher', () => {
  it('draws each widget with its own place', async () => {
    const { publisher, textsByWidgetId } = startLauncher();
    await saveSelectedPlaceId(1, HAMBURG.id);
    await publisher.publish(SNAPSHOT);
    expect([textsByWidgetId[1][0], textsByWidgetId[2][0]]).toEqual(['Hamburg', 'Munich']);
  });

  it('lists the places of the installed widgets', async () => {
    const { publisher } = startLauncher();
    await saveSelectedPlaceId(1, HAMBURG.id);
    expect(await publisher.getInstalledPlaceIds()).toEqual([null, HAMBURG.id]);
  });

  it('removes the weather on clear', async () => {
    const { publisher, textsByWidgetId } = startLauncher();
    await publisher.publish(SNAPSHOT);
    await publisher.clear();
    expect(textsByWidgetId[1]).toEqual(['Nieselo', 'No place yet', 'Open Nieselo to add a place.']);
  });

  it('deletes the selected places on clear', async () => {
    const { publisher } = startLauncher();
    await saveSelectedPlaceId(1, HAMBURG.id);
    await publisher.clear();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('the headless task', () => {
  it('waits for the refresh that it requests', async () => {
    const { publisher, textsByWidgetId, runTask } = startLauncher();
    publisher.onRefreshRequest(() => publisher.publish(SNAPSHOT));
    await runTask('WIDGET_UPDATE');
    expect(textsByWidgetId[1]).toContain('Munich');
  });

  it('keeps the previous image until a new process has a snapshot', async () => {
    const { textsByWidgetId, runTask } = startLauncher();
    await runTask('WIDGET_UPDATE');
    expect(textsByWidgetId).toEqual({});
  });

  it('redraws a resized widget', async () => {
    const { publisher, overviewInfo, textsByWidgetId, runTask } = startLauncher();
    await publisher.publish(SNAPSHOT);
    overviewInfo.height = 110;
    await runTask('WIDGET_RESIZED');
    expect(textsByWidgetId[1]).toEqual(['Munich', '10°', '10°', '/', '10°', 'Updated 14:15']);
  });

  it('deletes the selected place of a deleted widget', async () => {
    const { runTask } = startLauncher();
    await saveSelectedPlaceId(1, HAMBURG.id);
    await runTask('WIDGET_DELETED');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('the configuration screen', () => {
  it('passes the stored place to the picker', async () => {
    await saveSelectedPlaceId(1, HAMBURG.id);
    const picker = await startLauncher().openPicker();
    expect(picker.selectedPlaceId).toBe(HAMBURG.id);
  });

  it('draws the widget with the selected place', async () => {
    const { publisher, textsByWidgetId, openPicker } = startLauncher();
    await publisher.publish(SNAPSHOT);
    const picker = await openPicker();
    await picker.onSelect(HAMBURG.id);
    expect(textsByWidgetId[1]).toContain('Hamburg');
  });

  it('confirms a selection to the launcher', async () => {
    const picker = await startLauncher().openPicker();
    await picker.onSelect(HAMBURG.id);
    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(1, 'ok');
  });

  it('reports a cancellation to the launcher', async () => {
    const picker = await startLauncher().openPicker();
    picker.onCancel();
    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(1, 'cancel');
  });
});
