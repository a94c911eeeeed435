import { exitWithError, serveUntilTerminated } from '../../server/lifecycle';
import { getDevDatabaseUrl } from './database';
import { createDevApi } from './devApi';
import { createSimulation } from './simulation';

async function main(): Promise<void> {
  const simulation = await createSimulation({
    // A phone reaches the server over the local network.
    HOST: '0.0.0.0',
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  });
  await serveUntilTerminated(simulation.context, await createDevApi(simulation));
}

main().catch(exitWithError);
