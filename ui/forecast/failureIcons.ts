import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';

export const FAILURE_ICONS = { offline: WifiSlashIcon, requestFailed: CloudWarningIcon };
