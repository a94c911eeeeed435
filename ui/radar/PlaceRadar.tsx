import { useIsFocused } from 'expo-router';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPlaceName, type Place } from '../../core/places/place';
import { createTimeline } from '../../core/radar/timeline';
import { formatOutlookText } from '../../core/radar/timelineText';
import { useFormatter, useNow, useSession } from '../../state/hooks';
import { useRadarOverlay } from '../../state/radar/useRadarOverlay';
import { useServices } from '../../state/RuntimeProvider';
import { usePlaceWeather } from '../../state/weather/usePlaceWeather';
import { usePalette } from '../../theme';
import { IconButton } from '../components/IconButton';
import { useAnimationDuration } from '../components/useAnimationDuration';
import { MAP_COLORS } from './mapColors';
import { MapControlsLayout } from './MapControlsLayout';
import { OutOfViewCard } from './OutOfViewCard';
import { RadarLegend } from './RadarLegend';
import { RadarNotices } from './RadarNotices';
import { TimelineCard } from './TimelineCard';
import { usePlayback } from './usePlayback';
import { useRadarCamera } from './useRadarCamera';
import { useRadarLayout } from './useRadarLayout';

export function PlaceRadar({ place }: { place: Place }): ReactNode {
  const { RadarMap } = useServices();
  const palette = usePalette();
  const formatter = useFormatter();
  const now = useNow();
  const animationMs = useAnimationDuration();
  const isForeground = useSession((session) => session.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const { weather } = usePlaceWeather(place);
  const { nowcast, forecast } = weather;

  const camera = useRadarCamera(place, useRadarLayout());
  const overlay = useRadarOverlay(
    { viewport: camera.viewport, colors: palette.radarClasses, minRunTime: nowcast?.runTime ?? 0 },
    isVisible,
  );
  const { frames, status, setPriorityOffset } = overlay;
  const hasTimeline = status !== 'outOfView';
  const slots = useMemo(() => createTimeline(frames, nowcast, now), [frames, nowcast, now]);
  const playback = usePlayback(slots, isVisible && hasTimeline);
  const { offsetMinutes, frame } = playback.selectedSlot;
  useEffect(() => setPriorityOffset(offsetMinutes), [setPriorityOffset, offsetMinutes]);

  const placeName = formatPlaceName(place, formatter);
  const marker = useMemo(
    () => ({ lat: place.lat, lon: place.lon, label: placeName }),
    [place, placeName],
  );
  const outlookText = formatOutlookText(weather, place.timeZone, now, formatter);

  return (
    <View style={styles.screen}>
      <RadarMap
        colors={MAP_COLORS[palette.scheme]}
        language={formatter.locale.language}
        targetCamera={camera.targetCamera}
        cameraAnimationMs={animationMs}
        marker={marker}
        images={overlay.images}
        visibleImageId={frame?.image.id ?? null}
        onCameraChange={camera.setCurrentCamera}
      />
      <MapControlsLayout
        notices={
          <RadarNotices
            place={place}
            nowcast={nowcast}
            status={status}
            onRetry={overlay.reloadOverlay}
          />
        }
        legend={hasTimeline && <RadarLegend />}
        mapButton={
          <IconButton
            icon={CrosshairIcon}
            label={formatter.t('radar.recenter', { place: placeName })}
            onPress={camera.showPlace}
          />
        }
        card={
          hasTimeline ? (
            <TimelineCard
              place={place}
              forecast={forecast}
              outlookText={outlookText}
              slots={slots}
              playback={playback}
            />
          ) : (
            <OutOfViewCard
              placeName={placeName}
              outlookText={outlookText}
              onShowCoverage={camera.showCoverage}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
