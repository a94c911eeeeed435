import { router, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';

// Full screen, because safe-area insets and keyboard avoidance are measured from the window.
const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' } as const;

export function RootStack(): ReactNode {
  const { session } = useRuntime();
  const pendingPath = useSession((state) => state.pendingPath);

  useEffect(() => {
    if (pendingPath === null) return;
    session.setState({ pendingPath: null });
    router.navigate(pendingPath);
  }, [session, pendingPath]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      <Stack.Screen name="onboarding" options={{ animation: 'fade', gestureEnabled: false }} />
      <Stack.Screen name="search" options={MODAL_OPTIONS} />
      <Stack.Screen name="rule" options={MODAL_OPTIONS} />
      <Stack.Screen name="forecast/[placeId]" options={{ animation: 'none' }} />
    </Stack>
  );
}
