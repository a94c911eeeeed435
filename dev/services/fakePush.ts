import type { NotificationService, PushGateway } from '../../core/services/push';
import type { EnvironmentStore } from './environment';

export type FakePushGateway = PushGateway;
export type FakeNotifications = NotificationService;

export function createFakePushGateway(_environment: EnvironmentStore): FakePushGateway {
  return {} as FakePushGateway;
}

export function createFakeNotifications(_environment: EnvironmentStore): FakeNotifications {
  return {} as FakeNotifications;
}
