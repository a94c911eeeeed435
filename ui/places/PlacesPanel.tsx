import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../core/places/place';
import { useCurrentPlace, useFormatter, usePlaces } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { selectPlace } from '../../state/userData/placeActions';
import { RADIUS, SPACING, usePalette } from '../../theme';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { SectionLabel } from '../components/SectionLabel';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { CurrentConditions } from './CurrentConditions';
import { PlaceSentence } from './PlaceSentence';
import { usePlaceRowData } from './usePlaceRowData';

function PanelRow({ place, isSelected }: { place: Place; isSelected: boolean }): ReactNode {
  const runtime = useRuntime();
  const palette = usePalette();
  const rowData = usePlaceRowData(place);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.row, { backgroundColor: isSelected ? palette.primarySoft : palette.surface }]}
      onPress={() => {
        runtime.services.haptics.playSelection();
        selectPlace(runtime, place.id);
      }}
    >
      <View style={styles.texts}>
        <Text weight="semibold">{rowData.name}</Text>
        <PlaceSentence summary={rowData} />
      </View>
      <CurrentConditions summary={rowData} size="small" />
    </Touchable>
  );
}

/** The place switcher of a large screen's side column. */
export function PlacesPanel(): ReactNode {
  const { t } = useFormatter();
  const places = usePlaces();
  const currentPlaceId = useCurrentPlace()?.id;
  return (
    <Card style={styles.panel}>
      <View style={styles.header}>
        <SectionLabel style={styles.texts}>{t('common.tabs.places')}</SectionLabel>
        <IconButton
          icon={PlusIcon}
          label={t('common.addPlace')}
          onPress={() => router.navigate('/search')}
        />
      </View>
      <View role="radiogroup" aria-label={t('common.tabs.places')}>
        {places.map((place) => (
          <PanelRow key={place.id} place={place} isSelected={place.id === currentPlaceId} />
        ))}
      </View>
    </Card>
  );
}

const ROW_INSET = 6;
const ROW_PADDING = SPACING.lg - ROW_INSET;

const styles = StyleSheet.create({
  panel: { padding: ROW_INSET, paddingTop: 2 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: ROW_PADDING },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: ROW_PADDING,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
});
