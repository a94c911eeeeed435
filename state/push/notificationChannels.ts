import type { BaseRuntime } from '../baseRuntime';

async function configureChannels({ services, session }: BaseRuntime): Promise<void> {
  const channelNames = session.getState().formatter.t('alerts.type', { returnObjects: true });
  try {
    await services.notifications.configureChannels(channelNames);
  } catch (error) {
    services.logger.warn(`configuring notification channels failed: ${String(error)}`);
  }
}

/** Creates the Android channels at launch, and keeps their names in the current language. */
export function startChannelUpdates(runtime: BaseRuntime): void {
  runtime.session.subscribe(({ formatter }, previous) => {
    const hasLanguageChanged = formatter.locale.language !== previous.formatter.locale.language;
    if (hasLanguageChanged) void configureChannels(runtime);
  });
  void configureChannels(runtime);
}
