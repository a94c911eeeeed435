import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../core/places/coordinates';
import { isInRadarCoverage } from '../../core/radar/coverage';
import { isRadarRunStale } from '../../core/radar/nowcast';
import { useFormatter, useNow } from '../../state/hooks';
import type { RadarOverlay } from '../../state/radar/useRadarOverlay';
import { useRuntime } from '../../state/RuntimeProvider';
import { prefetchPlaceWeather } from '../../state/weather/placeWeather';
import { usePlaceWeather } from '../../state/weather/usePlaceWeather';
import { SPACING, usePalette } from '../../theme';
import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { FadeIn } from '../components/FadeIn';
import { Touchable } from '../components/Touchable';
import { MapText } from './MapText';

interface RadarNoticesProps {
  place: Coordinates;
  status: RadarOverlay['status'];
  onRetry(): void;
}

function LoadingNotice(): ReactNode {
  const { t } = useFormatter();
  const palette = usePalette();
  return (
    <FadeIn style={styles.loadingAnchor}>
      <Card style={styles.loading}>
        <ActivityIndicator color={palette.primary} />
        <MapText variant="label">{t('radar.loading')}</MapText>
      </Card>
    </FadeIn>
  );
}

export function RadarNotices({ place, status, onRetry }: RadarNoticesProps): ReactNode {
  const { t, formatDataAge } = useFormatter();
  const runtime = useRuntime();
  const now = useNow();
  const { nowcast } = usePlaceWeather(place).weather;
  const isDelayed = status === 'ready' && nowcast !== null && isRadarRunStale(nowcast.runTime, now);

  function retryRadar(): void {
    onRetry();
    void prefetchPlaceWeather(runtime, place);
  }

  return (
    <View aria-live="polite" style={styles.notices}>
      {!isInRadarCoverage(place) && (
        <Banner icon={BroadcastIcon} title={t('radar.outsideCoverage')} />
      )}
      {status === 'failed' && (
        <Touchable aria-label={t('radar.unavailable')} onPress={retryRadar}>
          <Banner icon={ArrowClockwiseIcon} title={t('radar.unavailable')} />
        </Touchable>
      )}
      {isDelayed && (
        <Banner
          icon={ClockIcon}
          title={t('radar.delayed')}
          message={formatDataAge(now - nowcast.runTime)}
        />
      )}
      {status === 'loading' && <LoadingNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  loadingAnchor: { alignSelf: 'center', pointerEvents: 'none' },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
  },
});
