import { SECOND_MS } from '../core/time/duration';
import type { BaseRuntime } from './baseRuntime';
import type { Toast } from './session';

export const TOAST_DURATION_MS = 6 * SECOND_MS;

export function dismissToast({ session }: Pick<BaseRuntime, 'session'>, toast: Toast): void {
  if (session.getState().toast === toast) session.setState({ toast: null });
}

export function showToast(runtime: Pick<BaseRuntime, 'session'>, toast: Toast): void {
  runtime.session.setState({ toast });
  setTimeout(() => dismissToast(runtime, toast), TOAST_DURATION_MS);
}
