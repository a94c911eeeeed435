import { useMemo, type ReactNode } from 'react';
import { formatPlaceName, type Place } from '../../core/places/place';
import type { RadarMapProps } from '../../core/services/radarMap';
import { useFormatter } from '../../state/hooks';
import { useServices } from '../../state/RuntimeProvider';
import { usePalette } from '../../theme';
import { useAnimationDuration } from '../components/useAnimationDuration';
import { MAP_COLORS } from './mapColors';

interface PlaceMapProps extends Pick<
  RadarMapProps,
  'targetCamera' | 'images' | 'visibleImageId' | 'onCameraChange'
> {
  place: Place;
}

/** The injected map in the app's colours and language, with a marker at `place`. */
export function PlaceMap({ place, ...mapProps }: PlaceMapProps): ReactNode {
  const { RadarMap } = useServices();
  const { scheme } = usePalette();
  const formatter = useFormatter();
  const animationMs = useAnimationDuration();
  const marker = useMemo(
    () => ({ lat: place.lat, lon: place.lon, label: formatPlaceName(place, formatter) }),
    [place, formatter],
  );
  return (
    <RadarMap
      {...mapProps}
      colors={MAP_COLORS[scheme]}
      language={formatter.locale.language}
      cameraAnimationMs={animationMs}
      marker={marker}
    />
  );
}
