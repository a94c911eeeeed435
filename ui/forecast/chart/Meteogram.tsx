import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ForecastOverview } from '../../../core/forecast/overview';
import { createMeteogram } from '../../../core/meteogram/meteogram';
import { useHourSelectionStore } from '../../../state/forecast/hourSelection';
import { useFormatter, useRules, useSettings } from '../../../state/hooks';
import { useServices } from '../../../state/RuntimeProvider';
import { createChartGesture } from './chartGesture';
import { ChartSelection } from './ChartSelection';
import { StaticLayers } from './StaticLayers';

interface MeteogramProps {
  overview: ForecastOverview;
  /** The size of the parent view, which the chart covers. */
  width: number;
  height: number;
}

export function Meteogram({ overview, width, height }: MeteogramProps): ReactNode {
  const { place, now } = overview;
  const { hours } = overview.forecast;
  const { haptics } = useServices();
  const { fontScale } = useWindowDimensions();
  const formatter = useFormatter();
  const range = useSettings().chartRange;
  const rules = useRules(place.id);
  const selectionStore = useHourSelectionStore();

  const geometry = useMemo(
    () => createMeteogram({ place, hours, rules, range, now, formatter, width, height, fontScale }),
    [place, hours, rules, range, now, formatter, width, height, fontScale],
  );
  const gesture = useMemo(
    () => createChartGesture(geometry.context, selectionStore, haptics),
    [geometry, selectionStore, haptics],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill}>
        <ChartSelection overview={overview} geometry={geometry}>
          <StaticLayers geometry={geometry} />
        </ChartSelection>
      </View>
    </GestureDetector>
  );
}
