import { createServerContext } from './context';
import { closeDatabase } from './database/connection';
import { evaluateAndDeliver } from './jobs/tasks';
import { exitWithError } from './lifecycle';
import { createProductionDependencies } from './productionDependencies';

async function main(): Promise<void> {
  const context = await createServerContext(createProductionDependencies());
  await evaluateAndDeliver(context);
  await closeDatabase(context.database);
}

main().catch(exitWithError);
