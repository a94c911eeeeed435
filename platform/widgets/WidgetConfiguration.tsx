import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { WidgetPlacePickerProps } from '../../core/services/widgets';
import { readSelectedPlaceId } from './placeSelections';

interface WidgetConfigurationProps extends Omit<WidgetPlacePickerProps, 'selectedPlaceId'> {
  widgetId: number;
  PlacePicker: ComponentType<WidgetPlacePickerProps>;
}

/** Shows `PlacePicker` once the widget's stored place is loaded. */
export function WidgetConfiguration({
  widgetId,
  PlacePicker,
  ...handlers
}: WidgetConfigurationProps): ReactNode {
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>();

  useEffect(() => {
    readSelectedPlaceId(widgetId).then(setSelectedPlaceId, () => setSelectedPlaceId(null));
  }, [widgetId]);

  if (selectedPlaceId === undefined) return null;
  return <PlacePicker selectedPlaceId={selectedPlaceId} {...handlers} />;
}
