import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RainBar } from '../../core/radar/rainBars';
import { useFormatter } from '../../state/hooks';
import { usePalette, type ColorToken } from '../../theme';
import { Text } from '../components/Text';
import { useHomeLayout } from './useHomeLayout';

const MAX_BAR_HEIGHT = 26;
const MIN_BAR_HEIGHT = 3;
const BARS_PER_HALF_HOUR = 6;

const BAR_STYLES: Record<RainBar['kind'], { color: ColorToken; opacity: number }> = {
  rain: { color: 'onEmphasisPrecipitation', opacity: 1 },
  drizzle: { color: 'onEmphasisPrecipitation', opacity: 0.55 },
  dry: { color: 'onEmphasis', opacity: 0.22 },
  unknown: { color: 'onEmphasis', opacity: 0.07 },
};

interface RainBarsProps {
  bars: readonly RainBar[];
  timeZone: string;
}

function TimeLabels({ bars, timeZone }: RainBarsProps): ReactNode {
  const { t, formatTime, locale } = useFormatter();
  const { density } = useHomeLayout();
  const fitsHalfHours = locale.uses24HourClock && density === 'regular';
  const labelStep = BARS_PER_HALF_HOUR * (fitsHalfHours ? 1 : 2);
  const labeledBars = bars.filter((_, index) => index % labelStep === 0);
  return (
    <View style={styles.labels}>
      {labeledBars.map(({ time }, index) => (
        <Text
          key={time}
          variant="caption"
          color="onEmphasisSecondary"
          maxFontSizeMultiplier={1.2}
          style={[
            styles.label,
            index === 0 && styles.firstLabel,
            index === labeledBars.length - 1 && styles.lastLabel,
          ]}
        >
          {index === 0 ? t('calendar.now') : formatTime(time, timeZone)}
        </Text>
      ))}
    </View>
  );
}

/** Illustrates the sentence above it, so screen readers skip it. */
export function RainBars({ bars, timeZone }: RainBarsProps): ReactNode {
  const palette = usePalette();
  return (
    <View testID="rain-bars" aria-hidden>
      <View style={styles.bars}>
        {bars.map(({ time, height, kind }) => (
          <View
            key={time}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, height * MAX_BAR_HEIGHT),
                backgroundColor: palette[BAR_STYLES[kind].color],
                opacity: BAR_STYLES[kind].opacity,
              },
            ]}
          />
        ))}
      </View>
      <TimeLabels bars={bars} timeZone={timeZone} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 2.5 },
  labels: { flexDirection: 'row', marginTop: 3 },
  label: { flex: 2, textAlign: 'center' },
  firstLabel: { flex: 1.2, textAlign: 'left' },
  lastLabel: { flex: 1.2, textAlign: 'right' },
});
