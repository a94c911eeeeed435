import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatPlaceName, type Place } from '../../core/places/place';
import { useCurrentPlace, useFormatter, usePlaces } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { selectPlace } from '../../state/userData/placeActions';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, usePalette } from '../../theme';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { LocationArrowIcon } from '../location/LocationArrowIcon';

/** Leaves part of the previous pill visible, as a hint that the row scrolls. */
const SCROLL_MARGIN = 56;

export function PlaceSwitcher(): ReactNode {
  const runtime = useRuntime();
  const palette = usePalette();
  const formatter = useFormatter();
  const places = usePlaces();
  const currentPlaceId = useCurrentPlace()?.id;
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByPlaceId, setOffsetsByPlaceId] = useState<Record<string, number>>({});
  const currentOffset = offsetsByPlaceId[currentPlaceId ?? ''] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, currentOffset - SCROLL_MARGIN) });
  }, [currentOffset]);

  function renderPill(place: Place): ReactNode {
    const isSelected = place.id === currentPlaceId;
    const name = formatPlaceName(place, formatter);
    const contentColor = isSelected ? 'background' : 'textSecondary';
    return (
      <Touchable
        key={place.id}
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        style={[
          styles.pill,
          { backgroundColor: isSelected ? palette.textPrimary : palette.surfaceFloating },
        ]}
        onLayout={({ nativeEvent: { layout } }) =>
          setOffsetsByPlaceId((offsets) => ({ ...offsets, [place.id]: layout.x }))
        }
        onPress={() => {
          runtime.services.haptics.playSelection();
          selectPlace(runtime, place.id);
        }}
      >
        {place.isMyLocation ? (
          <LocationArrowIcon size={17} color={palette[contentColor]} />
        ) : (
          <Text
            weight="semibold"
            color={contentColor}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {name}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.switcher}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.pills}
      >
        {places.map(renderPill)}
      </ScrollView>
      <IconButton
        icon={MagnifyingGlassIcon}
        color="primary"
        label={formatter.t('common.addPlace')}
        onPress={() => router.navigate('/search')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', gap: SPACING.sm },
  scrollView: { flex: 1, borderRadius: MIN_TOUCH_SIZE / 2 },
  pills: { gap: 6 },
  pill: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  name: { maxWidth: 200, paddingHorizontal: 14 },
});
