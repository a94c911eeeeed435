import type { Settings } from '../../core/settings/settings';
import type { BaseRuntime } from '../baseRuntime';

export function updateSettings({ userData }: BaseRuntime, changes: Partial<Settings>): void {
  userData.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

export function completeOnboarding({ userData }: BaseRuntime): void {
  userData.setState({ hasCompletedOnboarding: true });
}
