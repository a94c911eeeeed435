import { findRangeContaining } from '../../core/meteogram/chartInterval';
import type { Timestamp } from '../../core/time/duration';
import type { BaseRuntime } from '../baseRuntime';
import { updateSettings } from '../userData/settingsActions';

/** Makes Home show the hour at `time` on the chart. Ignores a time that no range contains. */
export function highlightHour(runtime: BaseRuntime, time: Timestamp): void {
  const { services, session, userData } = runtime;
  const preferredRange = userData.getState().settings.chartRange;
  const chartRange = findRangeContaining(time, preferredRange, services.clock.now());
  if (!chartRange) return;
  updateSettings(runtime, { chartRange, forecastView: 'chart' });
  session.setState({ pendingHighlightTime: time });
}
