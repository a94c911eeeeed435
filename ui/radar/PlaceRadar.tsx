import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../core/places/place';
import { createTimeline } from '../../core/radar/timeline';
import { useNow, useSession } from '../../state/hooks';
import { useRadarOverlay } from '../../state/radar/useRadarOverlay';
import { usePlaceWeather } from '../../state/weather/usePlaceWeather';
import { usePalette } from '../../theme';
import { MapControlsLayout } from './MapControlsLayout';
import { MapToolbar } from './MapToolbar';
import { OutOfViewCard } from './OutOfViewCard';
import { PlaceMap } from './PlaceMap';
import { RadarNotices } from './RadarNotices';
import { TimelineCard } from './TimelineCard';
import { usePlayback } from './usePlayback';
import { useRadarCamera } from './useRadarCamera';

export function PlaceRadar({ place }: { place: Place }): ReactNode {
  const { radarClasses } = usePalette();
  const now = useNow();
  const isForeground = useSession((session) => session.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const { nowcast } = usePlaceWeather(place).weather;

  const camera = useRadarCamera(place);
  const { status, runTime, frames, images, setPriorityOffset, reloadOverlay } = useRadarOverlay(
    { viewport: camera.viewport, colors: radarClasses, minRunTime: nowcast?.runTime ?? 0 },
    isVisible,
  );
  const hasTimeline = status !== 'outOfView';
  const slots = useMemo(() => createTimeline(frames, nowcast, now), [frames, nowcast, now]);
  const playback = usePlayback(slots, isVisible && hasTimeline);
  const { offsetMinutes, selectedSlot } = playback;
  useEffect(() => setPriorityOffset(offsetMinutes), [setPriorityOffset, offsetMinutes]);

  return (
    <View style={styles.screen}>
      <PlaceMap
        place={place}
        targetCamera={camera.targetCamera}
        images={images}
        visibleImageId={selectedSlot.frame?.image.id ?? null}
        onCameraChange={camera.setCurrentCamera}
      />
      <MapControlsLayout
        notices={
          <RadarNotices place={place} status={status} runTime={runTime} onRetry={reloadOverlay} />
        }
      >
        <MapToolbar hasLegend={hasTimeline} onRecenter={camera.showPlace} />
        {hasTimeline ? (
          <TimelineCard place={place} slots={slots} playback={playback} />
        ) : (
          <OutOfViewCard place={place} onShowCoverage={camera.showCoverage} />
        )}
      </MapControlsLayout>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
