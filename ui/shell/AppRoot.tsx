import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSession } from '../../state/hooks';
import { loadStoredData } from '../../state/loadStoredData';
import { useRuntime } from '../../state/RuntimeProvider';
import { AppearanceProvider } from './AppearanceProvider';
import { UnexpectedErrorScreen } from './UnexpectedErrorScreen';

const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Figtree_800ExtraBold };

/** Shows `children` in the app's appearance once the fonts and the stored data are loaded. */
export function AppRoot({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const loadStatus = useSession((session) => session.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) runtime.services.system.hideSplashScreen();
  }, [runtime, isLoading]);

  if (isLoading) return null;
  if (loadStatus === 'failed')
    return <UnexpectedErrorScreen retry={() => loadStoredData(runtime)} />;
  return (
    <GestureHandlerRootView>
      <AppearanceProvider>{children}</AppearanceProvider>
    </GestureHandlerRootView>
  );
}
