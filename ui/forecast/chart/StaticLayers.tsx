import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { MeteogramGeometry } from '../../../core/meteogram/meteogram';
import { usePalette } from '../../../theme';
import { ChartLabels } from './ChartLabels';
import { GridLayer } from './GridLayer';
import { PrecipitationLayer } from './PrecipitationLayer';
import { SkyLayer } from './SkyLayer';
import { TemperatureArea, TemperatureLine } from './TemperatureLayer';
import { WindLayer } from './WindLayer';

function ThresholdLines({ geometry }: { geometry: MeteogramGeometry }): ReactNode {
  const palette = usePalette();
  return geometry.thresholds.map(({ centerY, color }, index) => (
    <Line
      key={index}
      testID="threshold-line"
      x1={0}
      x2={geometry.context.plotWidth}
      y1={centerY}
      y2={centerY}
      stroke={palette[color]}
      strokeDasharray={[3, 3]}
    />
  ));
}

/** Everything but the crosshair: on a phone, any change inside an `Svg` redraws all of it. */
export const StaticLayers = memo(function StaticLayers({
  geometry,
}: {
  geometry: MeteogramGeometry;
}): ReactNode {
  const { context, temperature, timeAxis, valueAxisLabels } = geometry;
  return (
    <Svg width={context.width} height={context.height} style={styles.svg} aria-hidden>
      <GridLayer geometry={geometry} />
      <SkyLayer geometry={geometry} />
      <TemperatureArea geometry={geometry} />
      <PrecipitationLayer geometry={geometry} />
      <WindLayer geometry={geometry} />
      <ThresholdLines geometry={geometry} />
      <ChartLabels labels={temperature.labels} isHalo />
      <TemperatureLine geometry={geometry} />
      <ChartLabels labels={temperature.labels} />
      <ChartLabels labels={[...timeAxis.dayLabels, ...timeAxis.hourLabels, ...valueAxisLabels]} />
    </Svg>
  );
});

const styles = StyleSheet.create({ svg: { position: 'absolute', pointerEvents: 'none' } });
