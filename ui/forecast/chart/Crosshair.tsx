import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastHour } from '../../../core/forecast/forecast';
import { createCrosshair } from '../../../core/meteogram/crosshair';
import type { MeteogramGeometry } from '../../../core/meteogram/meteogram';
import { RADIUS, usePalette } from '../../../theme';
import { Text } from '../../components/Text';

const LINE_WIDTH = 1.5;
const MARKER_SIZE = 13;

function Marker({ x, y, color }: { x: number; y: number; color: string }): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.marker,
        { left: x, top: y, backgroundColor: color, borderColor: palette.surface },
      ]}
    />
  );
}

interface CrosshairProps {
  geometry: MeteogramGeometry;
  hour: ForecastHour;
}

export function Crosshair({ geometry, hour }: CrosshairProps): ReactNode {
  const palette = usePalette();
  const { lanes, axisFontSize } = geometry.context;
  const { period, temperatureY, windY, badge } = createCrosshair(geometry, hour);
  const column = {
    left: period.x,
    top: lanes.days.bottom,
    height: lanes.wind.bottom - lanes.days.bottom,
    backgroundColor: palette.textPrimary,
  };
  const badgeBox = { left: badge.x, width: badge.width, height: lanes.days.height };
  return (
    <>
      <View style={[styles.period, column, { width: period.width }]} />
      <View testID="crosshair" style={[styles.line, column]} />
      <Marker
        x={period.x}
        y={temperatureY}
        color={hour.tempC < 0 ? palette.temperatureLow : palette.temperatureLine}
      />
      <Marker x={period.x} y={windY} color={palette.textPrimary} />
      <View style={[styles.badge, badgeBox, { backgroundColor: palette.textPrimary }]}>
        <Text
          weight="bold"
          color="surface"
          allowFontScaling={false}
          style={{ fontSize: axisFontSize, lineHeight: lanes.days.height }}
        >
          {badge.text}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  period: { position: 'absolute', opacity: 0.09 },
  line: { position: 'absolute', width: LINE_WIDTH, marginLeft: -LINE_WIDTH / 2 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  badge: { position: 'absolute', alignItems: 'center', borderRadius: RADIUS.pill },
});
