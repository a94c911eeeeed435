import type { Icon } from 'phosphor-react-native';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { ThermometerHotIcon } from 'phosphor-react-native/src/icons/ThermometerHot';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { AlertType } from '../../core/alerts/rule';

export const ALERT_TYPE_ICONS: Record<AlertType, Icon> = {
  rainSoon: CloudRainIcon,
  frost: SnowflakeIcon,
  heat: ThermometerHotIcon,
  wind: WindIcon,
  heavyRain: DropIcon,
};
