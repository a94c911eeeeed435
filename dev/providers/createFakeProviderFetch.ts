import type { Clock, Fetch } from '../../core/services/system';
import type { FaultKey, Scenario } from '../scenario';
import { handleRadarRequest } from './brightSkyRadar';
import { handleWeatherRequest } from './brightSkyWeather';
import type { EndpointRequest } from './endpoint';
import { createFaultResponse, waitForResponse } from './faults';
import {
  createQuotaResponse,
  handleNameSearchRequest,
  handlePostalCodeSearchRequest,
} from './geoNames';
import { handleForecastRequest } from './metNorway';

export interface FakeProviderOptions {
  clock: Pick<Clock, 'now'>;
  getScenario(): Scenario;
}

interface Route {
  faultKey: FaultKey;
  handleRequest(request: EndpointRequest): Response;
}

const ROUTES: Record<string, Route> = {
  '/weatherapi/locationforecast/2.0/complete': {
    faultKey: 'forecastFault',
    handleRequest: handleForecastRequest,
  },
  '/radar': { faultKey: 'radarFault', handleRequest: handleRadarRequest },
  '/weather': { faultKey: 'gustFault', handleRequest: handleWeatherRequest },
  '/searchJSON': { faultKey: 'searchFault', handleRequest: handleNameSearchRequest },
  '/postalCodeSearchJSON': {
    faultKey: 'searchFault',
    handleRequest: handlePostalCodeSearchRequest,
  },
};

/** A `fetch` that answers as MET Norway, Bright Sky and GeoNames. It ignores the URL's host. */
export function createFakeProviderFetch({ clock, getScenario }: FakeProviderOptions): Fetch {
  return async (url, init = {}) => {
    const { pathname, searchParams: query } = new URL(url);
    const route = ROUTES[pathname];
    if (!route) return new Response('404 Not Found', { status: 404 });

    const scenario = getScenario();
    const fault = scenario[route.faultKey];
    await waitForResponse(fault, init.signal);
    const request = { query, headers: new Headers(init.headers), now: clock.now(), scenario };
    const isOverQuota = route.faultKey === 'searchFault' && fault === 'rateLimited';
    if (isOverQuota) return createQuotaResponse(request);
    return createFaultResponse(fault) ?? route.handleRequest(request);
  };
}
