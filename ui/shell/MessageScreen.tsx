import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { PAGE_MARGIN, usePalette } from '../../theme';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { MessageCard } from '../components/MessageCard';

interface MessageScreenProps {
  icon: Icon;
  messageKey: 'unknownLink' | 'unexpectedError';
  onAction: () => void;
}

/** A full-screen message with one action. It needs no navigator. */
export function MessageScreen({ icon, messageKey, onAction }: MessageScreenProps): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  return (
    <ScrollView
      style={{ backgroundColor: palette.background }}
      contentContainerStyle={styles.content}
    >
      <MessageCard
        graphic={<IconTile icon={icon} size={64} />}
        title={t(`common.${messageKey}.title`)}
        message={t(`common.${messageKey}.message`)}
      >
        <Button label={t(`common.${messageKey}.action`)} onPress={onAction} />
      </MessageCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: PAGE_MARGIN },
});
