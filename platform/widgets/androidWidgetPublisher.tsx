import type { ComponentType } from 'react';
import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { createFormatter } from '../../core/i18n/formatter';
import type {
  RefreshSource,
  WidgetPlacePickerProps,
  WidgetPublisher,
} from '../../core/services/widgets';
import { getDefaultUnits } from '../../core/units/defaultUnits';
import { createEmptySnapshot } from '../../core/widgets/buildSnapshot';
import type { WidgetSnapshot } from '../../core/widgets/snapshot';
import { systemClock } from '../clock';
import { getDeviceLocale } from '../locale';
import { clearSelectedPlaceIds, readSelectedPlaceId, saveSelectedPlaceId } from './placeSelections';
import { renderWidget, WIDGET_NAMES, type WidgetName } from './renderWidget';
import { WidgetConfiguration } from './WidgetConfiguration';

export interface AndroidWidgetPublisher extends WidgetPublisher {
  /** Sets the screen that the launcher opens when a widget is added or edited. */
  registerPlacePicker(PlacePicker: ComponentType<WidgetPlacePickerProps>): void;
}

interface InstalledWidget {
  widgetName: WidgetName;
  widgetId: number;
  placeId: string | null;
}

async function getInstalledWidgets(): Promise<InstalledWidget[]> {
  const widgets: InstalledWidget[] = [];
  for (const widgetName of WIDGET_NAMES) {
    for (const { widgetId } of await getWidgetInfo(widgetName)) {
      widgets.push({ widgetName, widgetId, placeId: await readSelectedPlaceId(widgetId) });
    }
  }
  return widgets;
}

function drawWidget(
  { widgetName, widgetId, placeId }: InstalledWidget,
  snapshot: WidgetSnapshot,
): Promise<void> {
  const now = systemClock.now();
  const fontScale = PixelRatio.getFontScale();
  return requestWidgetUpdateById({
    widgetName,
    widgetId,
    renderWidget: ({ width, height }) =>
      renderWidget({ widgetName, placeId, snapshot, now, width, height, fontScale }),
  });
}

/**
 * Registers the widgets' headless task, so call it while the bundle loads. The snapshot is not
 * stored: that task starts the app's runtime, which publishes one from its cache.
 */
export function createAndroidWidgetPublisher(): AndroidWidgetPublisher {
  const refreshHandlers = new Set<(source: RefreshSource) => Promise<void>>();
  let latestSnapshot: WidgetSnapshot | null = null;

  async function publish(snapshot: WidgetSnapshot): Promise<void> {
    latestSnapshot = snapshot;
    for (const widget of await getInstalledWidgets()) await drawWidget(widget, snapshot);
  }

  async function clear(): Promise<void> {
    await clearSelectedPlaceIds();
    const locale = getDeviceLocale();
    const formatter = createFormatter(locale, getDefaultUnits(locale));
    await publish(createEmptySnapshot(formatter, systemClock.now()));
  }

  async function redrawWidget(widgetId: number): Promise<void> {
    const widget = (await getInstalledWidgets()).find(
      (candidate) => candidate.widgetId === widgetId,
    );
    if (widget && latestSnapshot) await drawWidget(widget, latestSnapshot);
  }

  async function requestRefresh(): Promise<void> {
    await Promise.all([...refreshHandlers].map((handler) => handler('widget')));
  }

  async function handleTask({ widgetAction, widgetInfo }: WidgetTaskHandlerProps): Promise<void> {
    if (widgetAction === 'WIDGET_DELETED') return saveSelectedPlaceId(widgetInfo.widgetId, null);
    await redrawWidget(widgetInfo.widgetId);
    await requestRefresh();
  }

  function registerPlacePicker(PlacePicker: ComponentType<WidgetPlacePickerProps>): void {
    registerWidgetConfigurationScreen(({ widgetInfo: { widgetId }, setResult }) => {
      async function selectPlace(placeId: string | null): Promise<void> {
        await saveSelectedPlaceId(widgetId, placeId);
        await redrawWidget(widgetId);
        setResult('ok');
        void requestRefresh();
      }
      return (
        <WidgetConfiguration
          widgetId={widgetId}
          PlacePicker={PlacePicker}
          onSelect={selectPlace}
          onCancel={() => setResult('cancel')}
        />
      );
    });
  }

  registerWidgetTaskHandler(handleTask);
  return {
    publish,
    clear,
    getInstalledPlaceIds: async () => (await getInstalledWidgets()).map(({ placeId }) => placeId),
    onRefreshRequest: (handler) => {
      refreshHandlers.add(handler);
      return () => refreshHandlers.delete(handler);
    },
    registerPlacePicker,
  };
}
