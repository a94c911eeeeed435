import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HomeState } from '../../state/forecast/useHomeState';
import { useSettings } from '../../state/hooks';
import { CARD_GAP } from '../../theme';
import { PlaceSwitcher } from '../places/PlaceSwitcher';
import { ChartCard } from './chart/ChartCard';
import { ForecastHeader } from './ForecastHeader';
import { ListCard } from './list/ListCard';
import { MissingForecast } from './MissingForecast';
import { RainCard } from './RainCard';
import { ReadingsCard } from './ReadingsCard';
import { StatusBanner } from './StatusBanner';
import { useHomeLayout } from './useHomeLayout';
import { WeekCard } from './WeekCard';

/** Keeps the chart in proportion in the tall window of a split view. */
const MAX_TOP_SECTION_HEIGHT = 790;

interface NarrowHomeProps {
  home: HomeState;
  alertsCard: ReactNode;
}

/** One column, in which the chart takes the height that is left above the tab bar. */
export function NarrowHome({ home, alertsCard }: NarrowHomeProps): ReactNode {
  const { overview } = home;
  const { viewportHeight } = useHomeLayout();
  const ForecastCard = useSettings().forecastView === 'chart' ? ChartCard : ListCard;
  return (
    <>
      <View
        style={[styles.topSection, { minHeight: Math.min(viewportHeight, MAX_TOP_SECTION_HEIGHT) }]}
      >
        <PlaceSwitcher />
        <View style={styles.header}>
          <ForecastHeader home={home} />
        </View>
        <StatusBanner home={home} />
        <RainCard home={home} />
        {overview ? <ForecastCard overview={overview} /> : <MissingForecast home={home} />}
      </View>
      {overview && (
        <>
          {alertsCard}
          <WeekCard overview={overview} />
          <ReadingsCard overview={overview} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topSection: { gap: CARD_GAP },
  // The header's line height already sets it apart from its neighbours.
  header: { marginVertical: -3 },
});
