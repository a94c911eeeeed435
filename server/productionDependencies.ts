import { parseConfig } from './config';
import type { ServerDependencies } from './context';
import { createLogger } from './logger';
import { createRelayPushSender } from './push/relayPushSender';

export function createProductionDependencies(): ServerDependencies {
  const config = parseConfig(process.env);
  const services = {
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: { now: Date.now },
    fetch,
  };
  return { ...services, pushSender: createRelayPushSender(services) };
}
