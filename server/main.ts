import { createServerContext } from './context';
import { createApi } from './http/api';
import { exitWithError, serveUntilTerminated } from './lifecycle';
import { createProductionDependencies } from './productionDependencies';

async function main(): Promise<void> {
  const context = await createServerContext(createProductionDependencies());
  await serveUntilTerminated(context, await createApi(context));
}

main().catch(exitWithError);
