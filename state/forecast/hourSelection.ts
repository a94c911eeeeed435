import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findHourAt, selectHours, type ForecastHour } from '../../core/forecast/forecast';
import type { ForecastOverview } from '../../core/forecast/overview';
import { getChartInterval } from '../../core/meteogram/chartInterval';
import type { Timestamp } from '../../core/time/duration';
import { useSettings } from '../hooks';

/** The hour under the crosshair. A store, so that a drag renders only the components that read it. */
export interface HourSelection {
  time: Timestamp | null;
  /** A dragged selection ends with the touch; any other stays until it is cleared. */
  isDragging: boolean;
}

export type HourSelectionStore = StoreApi<HourSelection>;

export const EMPTY_SELECTION: HourSelection = { time: null, isDragging: false };

export const HourSelectionContext = createContext<HourSelectionStore | null>(null);

export function createHourSelectionStore(): HourSelectionStore {
  return createStore(() => EMPTY_SELECTION);
}

export function useHourSelectionStore(): HourSelectionStore {
  const store = useContext(HourSelectionContext);
  if (!store) throw new Error('useHourSelectionStore requires an HourSelectionContext ancestor');
  return store;
}

/** Undefined without a selection, and when the selected time is outside the chart's range. */
export function useSelectedHour({ forecast, now }: ForecastOverview): ForecastHour | undefined {
  const time = useStore(useHourSelectionStore(), (selection) => selection.time);
  const { start, end } = getChartInterval(useSettings().chartRange, now);
  return time === null ? undefined : findHourAt(selectHours(forecast.hours, start, end), time);
}
