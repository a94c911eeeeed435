import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactNode } from 'react';
import { formatPlaceName, formatPlaceRegion, type Place } from '../../../core/places/place';
import { useFormatter } from '../../../state/hooks';
import { useRuntime } from '../../../state/RuntimeProvider';
import { renamePlace } from '../../../state/userData/placeActions';
import { usePalette } from '../../../theme';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { PlaceNameForm } from './PlaceNameForm';

export function PlaceNameCard({ place }: { place: Place }): ReactNode {
  const runtime = useRuntime();
  const palette = usePalette();
  const formatter = useFormatter();
  const { t } = formatter;
  const [isEditing, setIsEditing] = useState(false);
  const name = formatPlaceName(place, formatter);
  return (
    <RowGroup label={t('alerts.detail.name')}>
      {isEditing ? (
        <PlaceNameForm
          name={name}
          onRename={(text) => renamePlace(runtime, place.id, text)}
          onClose={() => setIsEditing(false)}
        />
      ) : (
        <Row
          aria-label={t('alerts.detail.rename', { place: name })}
          title={name}
          subtitle={
            place.isMyLocation ? t('alerts.detail.myLocationHint') : formatPlaceRegion(place)
          }
          accessory={<PencilSimpleIcon size={20} color={palette.primary} />}
          onPress={() => setIsEditing(true)}
        />
      )}
    </RowGroup>
  );
}
