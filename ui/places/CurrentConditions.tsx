import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary } from '../../core/places/placeSummary';
import { Text } from '../components/Text';
import { WeatherSymbol } from '../components/WeatherSymbol';

/** `minWidth` fits two digits, so that the symbols of a list line up. */
const SIZES = {
  large: { symbolSize: 36, variant: 'title', minWidth: 46 },
  small: { symbolSize: 32, variant: 'heading', minWidth: 40 },
} as const;

interface CurrentConditionsProps {
  summary: PlaceSummary;
  size: keyof typeof SIZES;
  /** A line below the temperature. */
  children?: ReactNode;
}

/** The symbol and temperature at the end of a place's row. */
export function CurrentConditions({ summary, size, children }: CurrentConditionsProps): ReactNode {
  const { current, isStale } = summary;
  const { symbolSize, variant, minWidth } = SIZES[size];
  if (!current) return null;
  return (
    <View style={styles.conditions}>
      <WeatherSymbol symbolCode={current.symbolCode} size={symbolSize} />
      <View style={[styles.temperatures, { minWidth }]}>
        <Text
          variant={variant}
          color={isStale ? 'textSecondary' : 'textPrimary'}
          aria-label={`${current.condition}, ${current.temperature}`}
        >
          {current.temperature}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  conditions: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  temperatures: { alignItems: 'flex-end' },
});
