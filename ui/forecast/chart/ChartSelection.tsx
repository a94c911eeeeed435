import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { describeHour } from '../../../core/forecast/hourReading';
import type { ForecastOverview } from '../../../core/forecast/overview';
import type { MeteogramGeometry } from '../../../core/meteogram/meteogram';
import { useHourSelectionStore, useSelectedHour } from '../../../state/forecast/hourSelection';
import { Crosshair } from './Crosshair';

interface ChartSelectionProps {
  overview: ForecastOverview;
  geometry: MeteogramGeometry;
  children: ReactNode;
}

/** Marks the selected hour on the chart in `children`, and lets screen readers change it. */
export function ChartSelection({ overview, geometry, children }: ChartSelectionProps): ReactNode {
  const { formatter, visibleHours } = geometry.context;
  const selectionStore = useHourSelectionStore();
  const selectedHour = useSelectedHour(overview);
  const hour = selectedHour ?? overview.currentHour;

  function selectAdjacentHour({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const adjacentHour = visibleHours[visibleHours.indexOf(hour) + step];
    if (adjacentHour) selectionStore.setState({ time: adjacentHour.time });
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={formatter.t('forecast.chart.label')}
      aria-valuetext={describeHour(hour, overview.place.timeZone, formatter)}
      // VoiceOver reads out the untranslated name of an action that has no label.
      accessibilityActions={[
        { name: 'increment', label: formatter.t('forecast.chart.later') },
        { name: 'decrement', label: formatter.t('forecast.chart.earlier') },
      ]}
      onAccessibilityAction={selectAdjacentHour}
      style={StyleSheet.absoluteFill}
    >
      <Crosshair geometry={geometry} hour={selectedHour}>
        {children}
      </Crosshair>
    </View>
  );
}
