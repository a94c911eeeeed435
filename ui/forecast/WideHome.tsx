import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../core/math';
import type { HomeState } from '../../state/forecast/useHomeState';
import { useSettings } from '../../state/hooks';
import { CARD_GAP, SPACING } from '../../theme';
import { PlacesPanel } from '../places/PlacesPanel';
import { ChartCard } from './chart/ChartCard';
import { ForecastHeader } from './ForecastHeader';
import { ListCard } from './list/ListCard';
import { MissingForecast } from './MissingForecast';
import { RainCard } from './RainCard';
import { ReadingsCard } from './ReadingsCard';
import { StatusBanner } from './StatusBanner';
import { useHomeLayout } from './useHomeLayout';
import { WeekCard } from './WeekCard';

/** The height of the header above the chart and the readings below it, which must stay in view. */
const RESERVED_HEIGHT = 330;
const MAX_CHART_CARD_HEIGHT = 440;

interface WideHomeProps {
  home: HomeState;
  alertsCard: ReactNode;
}

/** The chart across the full width, above the list and a side column. */
export function WideHome({ home, alertsCard }: WideHomeProps): ReactNode {
  const { overview } = home;
  const { hasTwoColumns, viewportHeight } = useHomeLayout();
  const isChartView = useSettings().forecastView === 'chart';
  const chartStyle = {
    minHeight: clamp(viewportHeight - RESERVED_HEIGHT, 0, MAX_CHART_CARD_HEIGHT),
  };
  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];
  return (
    <>
      <View style={styles.headerRow}>
        <View style={styles.header}>
          <ForecastHeader home={home} />
        </View>
        <View style={styles.sentence}>
          <RainCard home={home} />
        </View>
      </View>
      <StatusBanner home={home} />
      {(isChartView || !overview) && (
        <View style={chartStyle}>
          {overview ? <ChartCard overview={overview} /> : <MissingForecast home={home} />}
        </View>
      )}
      <View style={hasTwoColumns ? styles.twoColumns : styles.oneColumn}>
        {overview && (hasTwoColumns || !isChartView) && (
          <View style={columnStyle}>
            <ListCard overview={overview} isPreview={isChartView} />
          </View>
        )}
        <View style={columnStyle}>
          {overview && <ReadingsCard overview={overview} />}
          {overview && alertsCard}
          <PlacesPanel />
          {overview && <WeekCard overview={overview} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  header: { flex: 4 },
  sentence: { flex: 5 },
  twoColumns: { flexDirection: 'row', gap: CARD_GAP },
  oneColumn: { gap: CARD_GAP },
  column: { gap: CARD_GAP },
  halfWidth: { flex: 1 },
});
