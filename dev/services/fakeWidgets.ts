import type { WidgetPublisher } from '../../core/services/widgets';

export type FakeWidgets = WidgetPublisher;

export function createFakeWidgets(): FakeWidgets {
  return {};
}
