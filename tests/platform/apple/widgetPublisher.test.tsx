import { describe, expect, it, jest } from '@jest/globals';
import { buildWidgetSnapshot } from '../../../core/widgets/buildSnapshot';
import { createAppleWidgetPublisher } from '../../../platform/apple/widgetPublisher';
import { createTestFormatter, MUNICH, NOW } from '../../support/factories';
import { installNativeModule } from './fakeNativeModule';

function createPublisher() {
  const nativeModule = installNativeModule('WidgetPublisher', {
    setSnapshot: jest.fn(async () => {}),
    getInstalledPlaceIds: async () => [MUNICH.id],
  });
  return { nativeModule, publisher: createAppleWidgetPublisher() };
}

describe('createAppleWidgetPublisher', () => {
  it('publishes the snapshot as JSON', async () => {
    const { publisher, nativeModule } = createPublisher();
    const snapshot = buildWidgetSnapshot([], createTestFormatter(), NOW);
    await publisher.publish(snapshot);
    expect(nativeModule.setSnapshot).toHaveBeenCalledWith(JSON.stringify(snapshot));
  });

  it('clears the snapshot with null', async () => {
    const { publisher, nativeModule } = createPublisher();
    await publisher.clear();
    expect(nativeModule.setSnapshot).toHaveBeenCalledWith(null);
  });

  it('returns the places of the installed widgets', async () => {
    expect(await createPublisher().publisher.getInstalledPlaceIds()).toEqual([MUNICH.id]);
  });

  it('reports refresh requests of the watch app until the handler unsubscribes', () => {
    const { publisher, nativeModule } = createPublisher();
    const handler = jest.fn(async () => {});
    const unsubscribe = publisher.onRefreshRequest(handler);

    nativeModule.emit('onRefreshRequest');
    unsubscribe();
    nativeModule.emit('onRefreshRequest');

    expect(handler.mock.calls).toEqual([['watchApp']]);
  });
});
