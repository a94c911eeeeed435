import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';
import { formatPlaceName, formatPlaceRegion, type Place } from '../../core/places/place';
import { useFormatter } from '../../state/hooks';
import { usePalette } from '../../theme';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { Text } from '../components/Text';

interface OptionRowProps {
  icon: Icon;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

interface WidgetPlaceOptionsProps {
  places: readonly Place[];
  selectedPlaceId: string | null;
  onSelect: (placeId: string | null) => void;
}

function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      accessory={isSelected && <CheckCircleIcon size={24} weight="fill" color={palette.primary} />}
    />
  );
}

export function WidgetPlaceOptions({
  places,
  selectedPlaceId,
  onSelect,
}: WidgetPlaceOptionsProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const [firstPlace] = places;
  return (
    <>
      <RowGroup>
        <OptionRow
          icon={ListNumbersIcon}
          title={t('widgets.picker.firstPlace')}
          subtitle={
            firstPlace &&
            t('widgets.picker.firstPlaceHint', { place: formatPlaceName(firstPlace, formatter) })
          }
          isSelected={selectedPlaceId === null}
          onPress={() => onSelect(null)}
        />
      </RowGroup>
      <RowGroup label={t('common.tabs.places')}>
        {places.map((place) => (
          <OptionRow
            key={place.id}
            icon={place.isMyLocation ? NavigationArrowIcon : MapPinIcon}
            title={formatPlaceName(place, formatter)}
            subtitle={formatPlaceRegion(place)}
            isSelected={place.id === selectedPlaceId}
            onPress={() => onSelect(place.id)}
          />
        ))}
      </RowGroup>
      <Text variant="detail" color="textSecondary" isCentered>
        {t('widgets.picker.hint')}
      </Text>
    </>
  );
}
