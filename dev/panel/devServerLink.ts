import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { alertPushSchema, type AlertPush } from '../../core/alerts/alertPush';
import { createHttpClient } from '../../core/http/httpClient';
import { RequestError } from '../../core/http/requestError';
import type { Unsubscribe } from '../../core/services/system';
import { SECOND_MS } from '../../core/time/duration';
import { getHttpClientOptions } from '../../state/providers';
import type { FakeServices } from '../services/createFakeServices';

const POLL_INTERVAL_MS = SECOND_MS;
const pushesSchema = z.object({ pushes: z.array(alertPushSchema) });

interface DevServerState {
  /** The failure of the latest exchange. */
  errorMessage: string | null;
  /** The latest push of each rule, until it is dismissed or its countdown ends. */
  pushes: AlertPush[];
}

/** Keeps the dev server on the app's weather and clock, and stands in for the push relay. */
export interface DevServerLink {
  store: StoreApi<DevServerState>;
  startPolling(): Unsubscribe;
  dismissPush(push: AlertPush): void;
}

export function createDevServerLink(services: FakeServices): DevServerLink {
  const { environment, clock, config, push: gateway } = services;
  const http = createHttpClient('Dev server', getHttpClientOptions(services, config.serverUrl));
  const store = createStore<DevServerState>(() => ({ errorMessage: null, pushes: [] }));
  let sentSimulationKey: string | null = null;
  let isExchanging = false;

  function dismissPush({ ruleId }: AlertPush): void {
    store.setState(({ pushes }) => ({ pushes: pushes.filter((push) => push.ruleId !== ruleId) }));
  }

  async function sendChangedScenario(): Promise<void> {
    const { scenario, clockOffsetMs } = environment.getState();
    const simulationKey = JSON.stringify([scenario, clockOffsetMs]);
    if (simulationKey === sentSimulationKey) return;
    await http.sendRequest({
      method: 'PUT',
      path: '/dev/scenario',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ scenario, now: clock.now() }),
    });
    await http.sendRequest({ method: 'POST', path: '/dev/evaluations' });
    sentSimulationKey = simulationKey;
  }

  async function deliverPushes(): Promise<void> {
    const token = await gateway.register();
    if (token === null) return;
    const response = await http.sendRequest({ path: '/dev/pushes', query: { token } });
    for (const push of response.parseJson(pushesSchema).pushes) {
      await gateway.send(token, push);
      dismissPush(push);
      if (push.action !== 'end') store.setState(({ pushes }) => ({ pushes: [push, ...pushes] }));
    }
  }

  async function exchangeWithServer(): Promise<void> {
    if (isExchanging) return;
    isExchanging = true;
    try {
      await sendChangedScenario();
      await deliverPushes();
      store.setState({ errorMessage: null });
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      // A server that restarts has lost the scenario.
      sentSimulationKey = null;
      store.setState({ errorMessage: error.message });
    } finally {
      isExchanging = false;
    }
  }

  function startPolling(): Unsubscribe {
    const timer = setInterval(exchangeWithServer, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return { store, startPolling, dismissPush };
}
