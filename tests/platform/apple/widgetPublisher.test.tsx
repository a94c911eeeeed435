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

  it.each([
    ['onWidgetRefreshRequest', 'widget'],
    ['onWatchRefreshRequest', 'watchApp'],
  ])('reports %s with the source %s', (eventName, expectedSource) => {
    const { publisher, nativeModule } = createPublisher();
    const handler = jest.fn(async () => {});
    publisher.onRefreshRequest(handler);

    nativeModule.emit(eventName);

    expect(handler.mock.calls).toEqual([[expectedSource]]);
  });

  it('reports no refresh request after the handler unsubscribes', () => {
    const { publisher, nativeModule } = createPublisher();
    const handler = jest.fn(async () => {});
    const unsubscribe = publisher.onRefreshRequest(handler);

    unsubscribe();
    nativeModule.emit('onWidgetRefreshRequest');
    nativeModule.emit('onWatchRefreshRequest');

    expect(handler).not.toHaveBeenCalled();
  });
});
