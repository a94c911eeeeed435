import type { LocationService } from '../../core/services/location';
import type { EnvironmentStore } from './environment';

export type FakeLocation = LocationService;

export function createFakeLocation(_environment: EnvironmentStore): FakeLocation {
  return {} as FakeLocation;
}
