import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getRainClass } from '../../core/radar/rainClasses';
import type { TimelineSlot } from '../../core/radar/timeline';
import { usePalette } from '../../theme';

export const RAIN_BARS_HEIGHT = 46;
const DRY_BAR_HEIGHT = 3;
/** The rate in mm/h that fills the height at least, so that drizzle stays small. */
const MIN_SCALE_RATE = 10;

/** The rain rate at the selected place in each slot, in the colours of the map. */
export const RainBars = memo(function RainBars({
  slots,
}: {
  slots: readonly TimelineSlot[];
}): ReactNode {
  const palette = usePalette();
  const scaleRate = Math.max(MIN_SCALE_RATE, ...slots.map((slot) => slot.mmPerHour ?? 0));

  function getBarStyle(mmPerHour: number): ViewStyle {
    // The square root keeps light rain visible beside a downpour.
    const heightShare = Math.sqrt(mmPerHour / scaleRate);
    return {
      height: DRY_BAR_HEIGHT + heightShare * (RAIN_BARS_HEIGHT - DRY_BAR_HEIGHT),
      backgroundColor: palette.radarClasses[getRainClass(mmPerHour) - 1] ?? palette.outline,
    };
  }

  return (
    <View style={styles.bars}>
      {slots.map(({ offsetMinutes, mmPerHour, frame }) => (
        <View
          key={offsetMinutes}
          style={[
            styles.bar,
            mmPerHour !== null && getBarStyle(mmPerHour),
            frame === null && styles.dimmed,
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bars: { height: RAIN_BARS_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, marginHorizontal: 1, borderRadius: 2.5 },
  dimmed: { opacity: 0.35 },
});
