import { MINUTE_MS, SECOND_MS } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { expediteLocations } from '../database/forecastLocations';
import { expediteRainEvaluation } from '../database/radarState';
import { deliverPushes } from './deliverPushes';
import { evaluateForecastRules } from './evaluateForecastRules';
import { evaluateRainRules } from './evaluateRainRules';
import { pruneData } from './pruneData';
import { refreshLocations } from './refreshLocations';
import type { ScheduledTask } from './scheduler';

export const SCHEDULED_TASKS: readonly ScheduledTask[] = [
  {
    name: 'refreshForecasts',
    intervalMs: 5 * SECOND_MS,
    run: (context, signal) => refreshLocations(context, 'forecast', signal),
  },
  {
    name: 'refreshGusts',
    intervalMs: 5 * SECOND_MS,
    run: (context, signal) => refreshLocations(context, 'gusts', signal),
  },
  { name: 'evaluateForecastRules', intervalMs: 5 * SECOND_MS, run: evaluateForecastRules },
  { name: 'evaluateRainRules', intervalMs: 10 * SECOND_MS, run: evaluateRainRules },
  { name: 'deliverPushes', intervalMs: 2 * SECOND_MS, run: deliverPushes },
  { name: 'pruneData', intervalMs: 5 * MINUTE_MS, run: pruneData },
];

async function refreshAndEvaluateForecasts(context: ServerContext): Promise<void> {
  await refreshLocations(context, 'forecast');
  await refreshLocations(context, 'gusts');
  await evaluateForecastRules(context);
}

/** Evaluates every rule now, whatever the schedule says, and delivers the due pushes. */
export async function evaluateAndDeliver(context: ServerContext): Promise<void> {
  await expediteLocations(context.database, context.clock.now());
  await expediteRainEvaluation(context.database);
  await Promise.all([refreshAndEvaluateForecasts(context), evaluateRainRules(context)]);
  await deliverPushes(context);
}
