import type { ComponentType } from 'react';
import type { RadarMapProps } from '../core/services/radarMap';
import type { HeadlessServices } from '../core/services/services';
import type { WidgetPlacePickerProps } from '../core/services/widgets';

export interface Services extends HeadlessServices {
  RadarMap: ComponentType<RadarMapProps>;
  /** Android only: sets the screen that the launcher opens to configure a widget. */
  registerWidgetPlacePicker?: (PlacePicker: ComponentType<WidgetPlacePickerProps>) => void;
}
