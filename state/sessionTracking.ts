import { shallow } from 'zustand/vanilla/shallow';
import { createFormatter } from '../core/i18n/formatter';
import type { BaseRuntime } from './baseRuntime';

/** Keeps the session's time, formatter, connectivity and foreground state current. */
export function startSessionTracking({ services, session, userData }: BaseRuntime): void {
  const { clock, lifecycle, network, system } = services;

  function updateFormatter(): void {
    const { formatter } = session.getState();
    const { units } = userData.getState().settings;
    const locale = system.getLocale();
    if (shallow(locale, formatter.locale) && shallow(units, formatter.units)) return;
    session.setState({ formatter: createFormatter(locale, units) });
  }

  async function updateConnectivity(): Promise<void> {
    session.setState({ isOnline: await network.isOnline() });
  }

  clock.onTick(() => session.setState({ now: clock.now() }));
  network.onChange((isOnline) => session.setState({ isOnline }));
  userData.subscribe(({ settings }, previous) => {
    if (settings.units !== previous.settings.units) updateFormatter();
  });
  lifecycle.onChange((isForeground) => {
    session.setState({ isForeground, now: clock.now() });
    if (!isForeground) return;
    // A suspended app receives no events, and the user may have changed system settings.
    updateFormatter();
    void updateConnectivity();
  });
  void updateConnectivity();
}
