import type { Icon } from 'phosphor-react-native';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { AlertType } from '../../core/alerts/rule';
import type { DeliveryIssue } from '../../state/alerts/useDeliveryIssues';
import type { ColorToken } from '../../theme';

/** The colour of the quantity that a type watches, as in the meteogram. */
export const ALERT_TYPE_COLORS: Record<AlertType, ColorToken> = {
  rainSoon: 'precipitation',
  frost: 'temperatureLow',
  heat: 'temperatureHigh',
  wind: 'textPrimary',
  heavyRain: 'primary',
};

export const DELIVERY_ISSUE_ICONS: Record<DeliveryIssue, Icon> = {
  notificationsOff: BellSlashIcon,
  notSynced: CloudSlashIcon,
};

/** The colour of a threshold line and of the weather beyond it. */
export function getThresholdColor(type: AlertType): ColorToken {
  return type === 'frost' ? 'temperatureLow' : 'danger';
}
