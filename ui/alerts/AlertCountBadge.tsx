import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { summarizeRules } from '../../core/alerts/alertText';
import type { PlaceWeather } from '../../core/forecast/placeWeather';
import type { Place } from '../../core/places/place';
import { useDeliveryIssues } from '../../state/alerts/useDeliveryIssues';
import { useRules } from '../../state/hooks';
import { RADIUS, SPACING, usePalette } from '../../theme';
import { Text } from '../components/Text';
import { DELIVERY_ISSUE_ICONS } from './alertAppearance';
import { useAlertContext } from './useAlertContext';

interface AlertCountBadgeProps {
  place: Place;
  weather: PlaceWeather;
}

/** "3 alerts · Wind Mon 17:00". Its icon is crossed out while the alerts cannot be delivered. */
export function AlertCountBadge({ place, weather }: AlertCountBadgeProps): ReactNode {
  const palette = usePalette();
  const context = useAlertContext(place, weather);
  const { text, isActive } = summarizeRules(useRules(place.id), context);
  const [issue] = useDeliveryIssues(place).placeIssues;
  const bellIcon = isActive ? BellRingingIcon : BellIcon;
  const BadgeIcon = issue ? DELIVERY_ISSUE_ICONS[issue] : bellIcon;
  const color = isActive ? 'warningText' : 'textSecondary';
  const backgroundColor = isActive ? palette.warningSurface : palette.background;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <BadgeIcon size={13} weight="fill" color={palette[color]} />
      <Text
        aria-label={issue && `${text}, ${context.formatter.t(`alerts.issue.${issue}`)}`}
        variant="caption"
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  label: { flexShrink: 1 },
});
