import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLegendLimits } from '../../core/radar/timelineText';
import { useFormatter } from '../../state/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, usePalette } from '../../theme';
import { Card } from '../components/Card';
import { MapText } from './MapText';

const SWATCH_HEIGHT = 7;
const LABEL_FONT_SIZE = 11;

export const RadarLegend = memo(function RadarLegend(): ReactNode {
  const { radarClasses } = usePalette();
  const formatter = useFormatter();
  const limits = formatLegendLimits(formatter);
  const { unit } = formatter.formatPrecipitationRate(0);

  // Seven numbers fill a narrow phone, so they keep their size; the label serves screen readers.
  return (
    <Card
      accessible
      role="img"
      aria-label={formatter.t('radar.legend', { min: limits[0], max: limits.at(-1), unit })}
      style={styles.legend}
    >
      {limits.map((limit, index) => (
        <View key={limit} style={styles.rainClass}>
          <View
            style={[
              styles.swatch,
              index === 0 && styles.firstSwatch,
              index === limits.length - 1 && styles.lastSwatch,
              { backgroundColor: radarClasses[index] },
            ]}
          />
          <MapText allowFontScaling={false} style={styles.limit}>
            {limit}
          </MapText>
        </View>
      ))}
      <MapText allowFontScaling={false} style={styles.unit}>
        {unit}
      </MapText>
    </Card>
  );
});

const styles = StyleSheet.create({
  legend: {
    maxWidth: 264,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingTop: 0,
    paddingBottom: 7,
    borderRadius: RADIUS.control,
  },
  rainClass: { flexGrow: 1, gap: 3 },
  swatch: { height: SWATCH_HEIGHT },
  firstSwatch: {
    borderTopLeftRadius: SWATCH_HEIGHT / 2,
    borderBottomLeftRadius: SWATCH_HEIGHT / 2,
  },
  lastSwatch: {
    borderTopRightRadius: SWATCH_HEIGHT / 2,
    borderBottomRightRadius: SWATCH_HEIGHT / 2,
  },
  limit: { minWidth: 18, paddingRight: 5, fontSize: LABEL_FONT_SIZE },
  unit: { marginLeft: SPACING.xs, fontSize: LABEL_FONT_SIZE },
});
