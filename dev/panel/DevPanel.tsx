import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { AlertPush } from '../../core/alerts/alertPush';
import { useRuntime } from '../../state/RuntimeProvider';
import { PaletteContext, PALETTES, SPACING } from '../../theme';
import type { FakeServices } from '../services/createFakeServices';
import { ControlSheet } from './ControlSheet';
import { createDevServerLink } from './devServerLink';
import { startEnvironmentEffects } from './environmentEffects';
import { PanelHandle } from './PanelHandle';
import { PushBanner } from './PushBanner';

/** An overlay that controls the simulation. It is always dark, to stand apart from the app. */
export function DevPanel({ services }: { services: FakeServices }): ReactNode {
  const { environment } = services;
  const runtime = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const [serverLink] = useState(() => createDevServerLink(services));
  const { pushes } = useStore(serverLink.store);

  useEffect(() => serverLink.startPolling(), [serverLink]);
  useEffect(() => startEnvironmentEffects(runtime, environment), [runtime, environment]);

  function tapPush(push: AlertPush): void {
    serverLink.dismissPush(push);
    setIsOpen(false);
    void services.push.tapPush(push);
  }

  return (
    <PaletteContext value={PALETTES.dark}>
      <View style={[StyleSheet.absoluteFill, initialWindowMetrics?.insets, styles.overlay]}>
        {pushes.map((push) => (
          <PushBanner
            key={push.ruleId}
            push={push}
            onTap={tapPush}
            onDismiss={serverLink.dismissPush}
          />
        ))}
        {isOpen ? (
          <ControlSheet
            environment={environment}
            serverLink={serverLink}
            onClose={() => setIsOpen(false)}
          />
        ) : (
          <PanelHandle onPress={() => setIsOpen(true)} />
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none', padding: SPACING.sm, gap: SPACING.sm },
});
