import { ExpoRoot } from 'expo-router';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { startRuntime } from './state/runtime';
import { RuntimeProvider } from './state/RuntimeProvider';
import type { Services } from './state/services';
import { AppRoot } from './ui/shell/AppRoot';
import { WidgetPlacePicker } from './ui/widgets/WidgetPlacePicker';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Starts the runtime and returns the root component. Its children are drawn above the screens. */
export function createApp(services: Services): ComponentType<PropsWithChildren> {
  const runtime = startRuntime(services);

  services.registerWidgetPlacePicker?.((pickerProps) => (
    <RuntimeProvider services={services} runtime={runtime}>
      <AppRoot>
        <WidgetPlacePicker {...pickerProps} />
      </AppRoot>
    </RuntimeProvider>
  ));

  return function App({ children }: PropsWithChildren): ReactNode {
    return (
      <RuntimeProvider services={services} runtime={runtime}>
        <ExpoRoot context={routeContext} />
        {children}
      </RuntimeProvider>
    );
  };
}
