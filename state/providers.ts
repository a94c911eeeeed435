import { formatUserAgent, type HttpClientOptions } from '../core/http/httpClient';
import {
  BRIGHT_SKY_URL,
  createBrightSkyClient,
  type BrightSkyClient,
} from '../core/providers/brightSky/client';
import {
  createGeoNamesClient,
  GEO_NAMES_URL,
  type GeoNamesClient,
} from '../core/providers/geoNames/client';
import {
  createMetNorwayClient,
  MET_NORWAY_URL,
  type MetNorwayClient,
} from '../core/providers/metNorway/client';
import type { HeadlessServices } from '../core/services/services';

export interface Providers {
  metNorway: MetNorwayClient;
  brightSky: BrightSkyClient;
  geoNames: GeoNamesClient;
}

export function getHttpClientOptions(
  { fetch, clock, config }: HeadlessServices,
  baseUrl: string,
): HttpClientOptions {
  return { fetch, clock, baseUrl, userAgent: formatUserAgent(config.version, config.contactUrl) };
}

export function createProviders(services: HeadlessServices): Providers {
  const { config, logger } = services;
  return {
    metNorway: createMetNorwayClient(getHttpClientOptions(services, MET_NORWAY_URL), logger),
    brightSky: createBrightSkyClient(getHttpClientOptions(services, BRIGHT_SKY_URL)),
    geoNames: createGeoNamesClient(
      getHttpClientOptions(services, GEO_NAMES_URL),
      config.geoNamesUsername,
    ),
  };
}
