import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import type { Place } from '../../../core/places/place';
import { MIN_TOUCH_SIZE, usePalette } from '../../../theme';
import { Card } from '../../components/Card';
import { LocationArrowIcon } from '../../location/LocationArrowIcon';
import { PlaceCardContent } from './PlaceCardContent';

interface LeadingIconProps {
  place: Place;
  handleGesture: PanGesture | null;
}

interface PlaceCardProps extends LeadingIconProps, AccessibilityProps {
  isDragged: boolean;
  onPress?: () => void;
}

/** The drag handle, or the kind of a place that cannot be moved. */
function LeadingIcon({ place, handleGesture }: LeadingIconProps): ReactNode {
  const palette = usePalette();
  const KindIcon = place.isMyLocation ? LocationArrowIcon : MapPinIcon;
  if (!handleGesture) {
    return (
      <View style={styles.leading}>
        <KindIcon size={18} weight="fill" color={palette.primary} />
      </View>
    );
  }
  return (
    <GestureDetector gesture={handleGesture}>
      <View style={styles.leading}>
        <DotsSixVerticalIcon size={20} weight="bold" color={palette.textSecondary} />
      </View>
    </GestureDetector>
  );
}

export function PlaceCard({
  place,
  handleGesture,
  isDragged,
  ...pressableProps
}: PlaceCardProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable role="button" testID="place-card" {...pressableProps}>
      {({ pressed }) => (
        <Card
          color={pressed || isDragged ? 'surfaceMuted' : 'surface'}
          style={[styles.card, isDragged && { boxShadow: palette.floatingShadow }]}
        >
          <LeadingIcon place={place} handleGesture={handleGesture} />
          <PlaceCardContent place={place} />
        </Card>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  leading: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
