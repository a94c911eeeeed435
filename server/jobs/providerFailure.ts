import type { ServerContext } from '../context';
import type { CachedResource } from '../database/forecastLocations';

export function reportProviderFailure(
  { logger, metrics }: ServerContext,
  resource: CachedResource | 'radar',
  err: unknown,
): void {
  metrics.providerFailures.inc({ resource });
  logger.warn({ err, resource }, 'Refresh failed');
}
