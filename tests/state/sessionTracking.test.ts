import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../core/time/duration';
import { updateSettings } from '../../state/userData/settingsActions';
import { BERLIN_ZONE, IMPERIAL_UNITS, normalizeSpaces, NOW, US_LOCALE } from '../support/factories';
import { startTestRuntime } from '../support/startTestRuntime';

it('advances the time with the clock', async () => {
  const { runtime, updateEnvironment } = await startTestRuntime();
  updateEnvironment({ clockOffsetMs: MINUTE_MS });
  expect(runtime.session.getState().now).toBe(Date.parse('2027-04-11T12:16:00Z'));
});

it('applies a changed clock format on the return to the foreground', async () => {
  const { runtime, updateEnvironment } = await startTestRuntime();
  updateEnvironment({ isForeground: false, locale: US_LOCALE });
  updateEnvironment({ isForeground: true });
  expect(normalizeSpaces(runtime.session.getState().formatter.formatTime(NOW, BERLIN_ZONE))).toBe(
    '2:15 PM',
  );
});

it('applies changed units', async () => {
  const { runtime } = await startTestRuntime();
  updateSettings(runtime, { units: IMPERIAL_UNITS });
  expect(runtime.session.getState().formatter.formatDegrees(10)).toBe('50°');
});

it('keeps the formatter when another setting changes', async () => {
  const { runtime } = await startTestRuntime();
  const { formatter } = runtime.session.getState();
  updateSettings(runtime, { chartRange: '7d' });
  expect(runtime.session.getState().formatter).toBe(formatter);
});
