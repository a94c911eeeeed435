import { describe, expect, it, jest } from '@jest/globals';
import { createAppleLiveActivities } from '../../../platform/apple/liveActivities';
import { installNativeModule } from './fakeNativeModule';

function createService({ pushToStartToken = null, tokensByEventId = {} } = {}) {
  const nativeModule = installNativeModule('LiveActivities', {
    getPushToStartToken: async () => pushToStartToken,
    getActivityTokensByEventId: async () => tokensByEventId,
    endActivitiesExcept: jest.fn(async () => {}),
  });
  return { nativeModule, service: createAppleLiveActivities() };
}

describe('createAppleLiveActivities', () => {
  it('prefixes the push-to-start token with the platform', async () => {
    const { service } = createService({ pushToStartToken: '80ab' });
    expect(await service.getTokens()).toStrictEqual({ pushToStartToken: 'ios:80ab' });
  });

  it('lists the prefixed activity tokens in the order of their event ids', async () => {
    const { service } = createService({ tokensByEventId: { b: '02', a: '01' } });
    expect((await service.getTokens()).activityTokens).toEqual([
      { eventId: 'a', token: 'ios:01' },
      { eventId: 'b', token: 'ios:02' },
    ]);
  });

  it('has no token fields while live activities are off', async () => {
    expect(await createService().service.getTokens()).toStrictEqual({});
  });

  it('reports token changes until the listener unsubscribes', () => {
    const { service, nativeModule } = createService();
    const listener = jest.fn();
    const unsubscribe = service.onTokensChange(listener);

    nativeModule.emit('onTokensChange');
    unsubscribe();
    nativeModule.emit('onTokensChange');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('passes on the rules whose activities stay', async () => {
    const { service, nativeModule } = createService();
    await service.endActivitiesExcept(['rule']);
    expect(nativeModule.endActivitiesExcept).toHaveBeenCalledWith(['rule']);
  });
});
