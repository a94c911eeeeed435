import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastHour } from '../../../core/forecast/forecast';
import type { ChartContext } from '../../../core/meteogram/chartContext';
import { createCrosshair, type CrosshairGeometry } from '../../../core/meteogram/crosshair';
import type { LabelBounds } from '../../../core/meteogram/labels';
import type { MeteogramGeometry } from '../../../core/meteogram/meteogram';
import { RADIUS, usePalette } from '../../../theme';
import { Text } from '../../components/Text';

const LINE_WIDTH = 1.5;
const MARKER_SIZE = 12;
const BADGE_HEIGHT = 18;
const MASK_PADDING = 3;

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

/** Covers whatever is drawn earlier in `areas` with the card's colour. */
function Masks({ areas }: { areas: readonly LabelBounds[] }): ReactNode {
  const backgroundColor = usePalette().surface;
  return areas.map(({ left, right, top, bottom }, index) => (
    <View
      key={index}
      style={[
        styles.mask,
        { left, width: right - left, backgroundColor },
        { top: top - MASK_PADDING, height: bottom - top + 2 * MASK_PADDING },
      ]}
    />
  ));
}

interface CrosshairPartProps {
  context: ChartContext;
  crosshair: CrosshairGeometry;
}

function CrosshairLine({
  context: { lanes },
  crosshair: { period, labelsOnLine },
}: CrosshairPartProps): ReactNode {
  const palette = usePalette();
  const column = {
    left: period.x,
    top: lanes.symbols.bottom,
    backgroundColor: palette.textPrimary,
  };
  const periodSize = { width: period.width, height: lanes.wind.bottom - column.top };
  return (
    <>
      <View testID="crosshair" style={[styles.line, column]} />
      <Masks areas={labelsOnLine} />
      <View style={[styles.period, column, periodSize]} />
    </>
  );
}

function CrosshairMarkers({ context, crosshair }: CrosshairPartProps): ReactNode {
  const palette = usePalette();
  const { period, temperatureY, isFreezing, windY, badge, labelsUnderBadge } = crosshair;
  return (
    <>
      <Marker
        x={period.x}
        y={temperatureY}
        color={isFreezing ? palette.temperatureLow : palette.temperatureLine}
      />
      <Marker x={period.x} y={windY} color={palette.textPrimary} />
      <Masks areas={labelsUnderBadge} />
      <View
        style={[
          styles.badge,
          { left: badge.x, width: badge.width, backgroundColor: palette.textPrimary },
        ]}
      >
        <Text
          weight="bold"
          color="surface"
          allowFontScaling={false}
          style={{ fontSize: context.axisFontSize, lineHeight: BADGE_HEIGHT * context.textScale }}
        >
          {badge.text}
        </Text>
      </View>
    </>
  );
}

interface CrosshairProps {
  geometry: MeteogramGeometry;
  hour: ForecastHour | undefined;
  /** The chart, which is drawn above the line and below the markers. */
  children: ReactNode;
}

export function Crosshair({ geometry, hour, children }: CrosshairProps): ReactNode {
  const crosshair = hour && createCrosshair(geometry, hour);
  return (
    <>
      {crosshair && <CrosshairLine context={geometry.context} crosshair={crosshair} />}
      {children}
      {crosshair && <CrosshairMarkers context={geometry.context} crosshair={crosshair} />}
    </>
  );
}

const styles = StyleSheet.create({
  mask: { position: 'absolute' },
  period: { position: 'absolute', opacity: 0.09 },
  line: {
    position: 'absolute',
    bottom: BADGE_HEIGHT / 2,
    width: LINE_WIDTH,
    marginLeft: -LINE_WIDTH / 2,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  badge: { position: 'absolute', bottom: 0, alignItems: 'center', borderRadius: RADIUS.pill },
});
