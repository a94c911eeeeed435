import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../core/places/place';
import { getPrecipitationType } from '../../core/radar/rainOutlook';
import { hasUpcomingRain, type TimelineSlot } from '../../core/radar/timeline';
import { formatIntensity, formatSlotOffset, formatSlotTime } from '../../core/radar/timelineText';
import { useFormatter } from '../../state/hooks';
import { usePlaceWeather } from '../../state/weather/usePlaceWeather';
import { SPACING } from '../../theme';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { MapText } from './MapText';
import { RateReadout } from './RateReadout';
import { TimelineScrubber } from './TimelineScrubber';
import { useOutlookText } from './useOutlookText';
import type { Playback } from './usePlayback';

const PLAY_BUTTON_SIZE = 48;

interface TimelineCardProps {
  place: Place;
  slots: readonly TimelineSlot[];
  playback: Playback;
}

export function TimelineCard({ place, slots, playback }: TimelineCardProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { weather, isNowcastPending } = usePlaceWeather(place);
  const outlookText = useOutlookText(place);
  const { selectedSlot, isPlaying } = playback;
  const offsetText = formatSlotOffset(selectedSlot, formatter);
  const timeText = formatSlotTime(selectedSlot, place.timeZone, formatter);
  const precipitationType = getPrecipitationType(weather.forecast, selectedSlot.time);
  const intensityText = isNowcastPending
    ? t('common.loading')
    : formatIntensity(selectedSlot.mmPerHour, precipitationType, formatter);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={isPlaying ? PauseIcon : PlayIcon}
          iconWeight="fill"
          color="primary"
          size={PLAY_BUTTON_SIZE}
          label={t(isPlaying ? 'radar.pause' : 'radar.play')}
          isDisabled={selectedSlot.frame === null}
          onPress={playback.togglePlayback}
        />
        <View accessible>
          <MapText variant="heading" color="textPrimary" isTabular>
            {offsetText}
          </MapText>
          <MapText>{timeText}</MapText>
        </View>
        <RateReadout
          mmPerHour={selectedSlot.mmPerHour}
          intensity={intensityText}
          placeName={place.name}
        />
      </View>
      <TimelineScrubber
        slots={slots}
        selectedSlot={selectedSlot}
        valueText={[offsetText, timeText, intensityText].join(', ')}
        note={hasUpcomingRain(slots) ? undefined : outlookText}
        onSelect={playback.selectOffset}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
