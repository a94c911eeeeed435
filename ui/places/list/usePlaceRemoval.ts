import type { Icon } from 'phosphor-react-native';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { Place } from '../../../core/places/place';
import { useFormatter } from '../../../state/hooks';
import { turnOffMyLocation } from '../../../state/location/turnOffMyLocation';
import { useRuntime } from '../../../state/RuntimeProvider';
import { deletePlace } from '../../../state/userData/deletePlace';

export interface PlaceRemoval {
  icon: Icon;
  label: string;
  removePlace: () => void;
}

/** A saved place is deleted; My location is only turned off. Both can be undone. */
export function usePlaceRemoval(place: Place): PlaceRemoval {
  const runtime = useRuntime();
  const { t } = useFormatter();

  return place.isMyLocation
    ? {
        icon: GpsSlashIcon,
        label: t('places.turnOff'),
        removePlace: () => turnOffMyLocation(runtime),
      }
    : {
        icon: TrashIcon,
        label: t('common.delete'),
        removePlace: () => deletePlace(runtime, place),
      };
}
