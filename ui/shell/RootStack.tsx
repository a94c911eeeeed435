import { router, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';

// Pushed like any other screen. iOS does not dismiss a presented screen while a `Dialog` on it is
// still fading out, and react-native-screens would then wait for that dismissal for ever.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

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
