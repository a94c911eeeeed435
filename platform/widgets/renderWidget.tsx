import type { ReactElement } from 'react';
import type { Timestamp } from '../../core/time/duration';
import type { WidgetSnapshot } from '../../core/widgets/snapshot';
import { getTimelineValue } from '../../core/widgets/timeline';
import type { ColorScheme } from '../../theme';
import { ActiveAlertsWidget } from './views/ActiveAlertsWidget';
import { createFrame, type WidgetDimensions } from './views/frame';
import { MessageWidget } from './views/MessageWidget';
import { MeteogramWidget } from './views/MeteogramWidget';
import { NextRainWidget } from './views/NextRainWidget';
import { OverviewWidget } from './views/OverviewWidget';

/** The names in config/androidWidgets.json. */
export const WIDGET_NAMES = ['NextRain', 'ActiveAlerts', 'Meteogram', 'Overview'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

// The library calls these as plain functions: they can use no hooks, context or fragments.
const WIDGET_COMPONENTS = {
  NextRain: NextRainWidget,
  ActiveAlerts: ActiveAlertsWidget,
  Meteogram: MeteogramWidget,
  Overview: OverviewWidget,
};

interface WidgetRequest extends WidgetDimensions {
  widgetName: WidgetName;
  /** Null selects the first place. */
  placeId: string | null;
  snapshot: WidgetSnapshot;
  now: Timestamp;
}

function renderInScheme(request: WidgetRequest, scheme: ColorScheme): ReactElement {
  const { widgetName, placeId, snapshot, now } = request;
  const { places, labels } = snapshot;
  const place = placeId === null ? places[0] : places.find(({ id }) => id === placeId);
  const dataAge = place && getTimelineValue(place.dataAge, now);
  const frame = createFrame(request, scheme, dataAge?.isStale ?? false);
  if (!place) {
    const message = places.length === 0 ? labels.noPlace : labels.deletedPlace;
    return <MessageWidget frame={frame} message={message} />;
  }
  const Widget = WIDGET_COMPONENTS[widgetName];
  return (
    <Widget frame={frame} place={place} labels={labels} ageText={dataAge?.text ?? ''} now={now} />
  );
}

/** The launcher switches between the two images with the system's appearance. */
export function renderWidget(request: WidgetRequest): Record<ColorScheme, ReactElement> {
  return { light: renderInScheme(request, 'light'), dark: renderInScheme(request, 'dark') };
}
