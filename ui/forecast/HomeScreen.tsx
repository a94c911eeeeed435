import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { RefreshControl, type ScrollView } from 'react-native';
import type { Place } from '../../core/places/place';
import { highlightHour } from '../../state/forecast/highlightHour';
import { HourSelectionContext } from '../../state/forecast/hourSelection';
import { useHomeState } from '../../state/forecast/useHomeState';
import { useCurrentPlace, useFormatter } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { usePalette } from '../../theme';
import { ActiveAlertsCard } from '../alerts/ActiveAlertsCard';
import { TabScreen } from '../components/TabScreen';
import { NoPlacesScreen } from '../places/NoPlacesScreen';
import { ForecastFooter } from './ForecastFooter';
import { NarrowHome } from './NarrowHome';
import { useHomeLayout } from './useHomeLayout';
import { useHourSelection } from './useHourSelection';
import { WideHome } from './WideHome';

/** Stays mounted when `place` changes, so that the chart keeps its size and draws at once. */
function PlaceForecast({ place }: { place: Place }): ReactNode {
  const runtime = useRuntime();
  const palette = usePalette();
  const home = useHomeState(place);
  const scrollViewRef = useRef<ScrollView>(null);
  const selectionStore = useHourSelection(place.id, scrollViewRef);
  const Content = useHomeLayout().usesWideLayout ? WideHome : NarrowHome;
  useScrollToTop(scrollViewRef);

  return (
    <HourSelectionContext value={selectionStore}>
      <TabScreen
        ref={scrollViewRef}
        testID="home"
        isFullWidth
        refreshControl={
          <RefreshControl
            refreshing={home.isRefreshing}
            onRefresh={home.refresh}
            tintColor={palette.primary}
            colors={[palette.primary]}
            progressBackgroundColor={palette.surface}
          />
        }
      >
        <Content
          home={home}
          alertsCard={
            <ActiveAlertsCard
              place={place}
              weather={home.weather}
              onSelectTime={(time) => highlightHour(runtime, time)}
            />
          }
        />
        {home.overview && <ForecastFooter forecast={home.overview.forecast} />}
      </TabScreen>
    </HourSelectionContext>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useFormatter();
  const place = useCurrentPlace();
  return place ? (
    <PlaceForecast place={place} />
  ) : (
    <NoPlacesScreen title={t('common.tabs.forecast')} />
  );
}
