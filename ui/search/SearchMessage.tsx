import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { MessageCard } from '../components/MessageCard';

const ICONS = {
  noResults: MapTrifoldIcon,
  offline: WifiSlashIcon,
  rateLimited: HourglassMediumIcon,
  serviceError: CloudWarningIcon,
};

interface SearchMessageProps {
  kind: keyof typeof ICONS;
  query?: string;
  onRetry?: () => void;
}

/** Takes the place of the results, directly below the field, where the keyboard leaves it visible. */
export function SearchMessage({ kind, query, onRetry }: SearchMessageProps): ReactNode {
  const { t } = useFormatter();
  const title = t(`search.${kind}.title`, { query });
  const iconColor = kind === 'noResults' ? 'primary' : 'warningText';
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <MessageCard
      graphic={<IconTile icon={ICONS[kind]} color={iconColor} size={56} />}
      title={title}
      message={t(`search.${kind}.message`)}
    >
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
    </MessageCard>
  );
}
