import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastOverview } from '../../core/forecast/overview';
import { useFormatter } from '../../state/hooks';
import { SPACING } from '../../theme';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { SectionLabel } from '../components/SectionLabel';
import { Readout } from './chart/Readout';
import { StaleColors } from './StaleColors';
import { SunRow } from './SunRow';
import { useHomeLayout } from './useHomeLayout';

/** Sunrise and sunset, below the chart's readout where that is in the side column. */
export function ReadingsCard({ overview }: { overview: ForecastOverview }): ReactNode {
  const { t } = useFormatter();
  const { readoutPosition } = useHomeLayout();
  return (
    <Card isPadded={false}>
      {readoutPosition === 'sideColumn' && (
        <View style={styles.readings}>
          <SectionLabel>{t('forecast.readout.title')}</SectionLabel>
          <StaleColors forecast={overview.forecast}>
            <Readout overview={overview} />
          </StaleColors>
          <Divider />
        </View>
      )}
      <SunRow overview={overview} />
    </Card>
  );
}

const styles = StyleSheet.create({ readings: { gap: 6, padding: SPACING.lg, paddingBottom: 0 } });
