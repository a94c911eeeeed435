import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastOverview } from '../../../core/forecast/overview';
import { SPACING } from '../../../theme';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FadeIn } from '../../components/FadeIn';
import { useMeasuredSize } from '../../components/useMeasuredSize';
import { RangeSelector, ViewToggle } from '../ForecastControls';
import { StaleColors } from '../StaleColors';
import { useHomeLayout } from '../useHomeLayout';
import { Meteogram } from './Meteogram';
import { Readout } from './Readout';

const MIN_CHART_HEIGHT = 224;
const MIN_LARGE_TEXT_CHART_HEIGHT = 320;

/** The card grows to the height that its parent has left, and the chart with it. */
export function ChartCard({ overview }: { overview: ForecastOverview }): ReactNode {
  const { readoutPosition, density } = useHomeLayout();
  const { width, height, onLayout } = useMeasuredSize();
  const minHeight = density === 'stacked' ? MIN_LARGE_TEXT_CHART_HEIGHT : MIN_CHART_HEIGHT;
  const readout = (
    <StaleColors forecast={overview.forecast}>
      <Readout overview={overview} />
    </StaleColors>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <RangeSelector />
        {readoutPosition === 'betweenControls' && (
          <View style={styles.inlineReadout}>{readout}</View>
        )}
        <ViewToggle />
      </View>
      {readoutPosition === 'belowControls' && (
        <View style={styles.readoutRow}>
          {readout}
          <Divider />
        </View>
      )}
      <FadeIn testID="meteogram" onLayout={onLayout} style={[styles.chart, { minHeight }]}>
        {width > 0 && (
          <StaleColors forecast={overview.forecast}>
            <Meteogram overview={overview} width={width} height={height} />
          </StaleColors>
        )}
      </FadeIn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  inlineReadout: { flex: 1, maxWidth: 420, marginHorizontal: SPACING.lg },
  readoutRow: { gap: SPACING.xs },
  chart: { flexGrow: 1, marginTop: 6 },
});
