import { Counter, Histogram, Registry } from 'prom-client';

/** The metrics of this instance. The monitoring routes add gauges for the shared database. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  taskDuration: Histogram<'task' | 'outcome'>;
  providerFailures: Counter<'resource'>;
  pushes: Counter<'action' | 'outcome'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'nieselo_http_request_duration_seconds',
      help: 'Duration of API requests',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    taskDuration: new Histogram({
      name: 'nieselo_task_duration_seconds',
      help: 'Duration of scheduled tasks',
      labelNames: ['task', 'outcome'],
      registers,
    }),
    providerFailures: new Counter({
      name: 'nieselo_provider_failures_total',
      help: 'Failed requests for forecasts, gusts and radar runs',
      labelNames: ['resource'],
      registers,
    }),
    pushes: new Counter({
      name: 'nieselo_pushes_total',
      help: 'Push attempts',
      labelNames: ['action', 'outcome'],
      registers,
    }),
  };
}
