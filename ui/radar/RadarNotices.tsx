import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../core/places/coordinates';
import { isInRadarCoverage } from '../../core/radar/coverage';
import { isRadarRunStale } from '../../core/radar/nowcast';
import type { Timestamp } from '../../core/time/duration';
import { useFormatter, useNow, useSession } from '../../state/hooks';
import type { RadarOverlay } from '../../state/radar/useRadarOverlay';
import { useRuntime } from '../../state/RuntimeProvider';
import { prefetchPlaceWeather } from '../../state/weather/placeWeather';
import { RADIUS, SPACING, usePalette } from '../../theme';
import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { FadeIn } from '../components/FadeIn';
import { Touchable } from '../components/Touchable';
import { MapText } from './MapText';

interface RadarNoticesProps {
  place: Coordinates;
  status: RadarOverlay['status'];
  runTime: Timestamp;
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

/** Names the age of a run that cannot be updated or is stale. */
function RunAgeBanner({ runTime }: { runTime: Timestamp }): ReactNode {
  const { t, formatDataAge } = useFormatter();
  const now = useNow();
  const isOnline = useSession((session) => session.isOnline);
  const ageText = formatDataAge(now - runTime);
  if (!isOnline) {
    return <Banner icon={WifiSlashIcon} title={ageText} message={t('radar.offline')} />;
  }
  if (!isRadarRunStale(runTime, now)) return null;
  return <Banner icon={ClockIcon} title={t('radar.delayed')} message={ageText} />;
}

export function RadarNotices({ place, status, runTime, onRetry }: RadarNoticesProps): ReactNode {
  const { t } = useFormatter();
  const runtime = useRuntime();

  function retryRadar(): void {
    onRetry();
    void prefetchPlaceWeather(runtime, place);
  }

  return (
    <View style={styles.notices}>
      {/* With large text, a banner can be taller than the space above the controls. */}
      <ScrollView
        aria-live="polite"
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.banners}
      >
        {!isInRadarCoverage(place) && (
          <Banner icon={BroadcastIcon} title={t('radar.outsideCoverage')} />
        )}
        {status === 'failed' && (
          <Touchable aria-label={t('radar.unavailable')} onPress={retryRadar}>
            <Banner icon={ArrowClockwiseIcon} title={t('radar.unavailable')} />
          </Touchable>
        )}
        {status === 'ready' && <RunAgeBanner runTime={runTime} />}
      </ScrollView>
      {status === 'loading' && <LoadingNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    flexShrink: 1,
    pointerEvents: 'box-none',
  },
  scrollView: { flexGrow: 0, borderRadius: RADIUS.card },
  banners: { gap: SPACING.sm },
  loadingAnchor: { alignSelf: 'center', pointerEvents: 'none' },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
  },
});
