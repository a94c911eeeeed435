import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactNode } from 'react';
import type { Runtime } from './runtime';
import type { Services } from './services';

const ServicesContext = createContext<Services | null>(null);
const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  services: Services;
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ services, runtime, children }: RuntimeProviderProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a RuntimeProvider ancestor');
  return services;
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider ancestor');
  return runtime;
}
