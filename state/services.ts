import type { ComponentType } from 'react';
import type { RadarMapProps } from '../core/services/radarMap';
import type { HeadlessServices } from '../core/services/services';

export interface Services extends HeadlessServices {
  RadarMap: ComponentType<RadarMapProps>;
}
