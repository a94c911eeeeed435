export type PushPlatform = 'ios' | 'android';

export interface PushToken {
  platform: PushPlatform;
  /** The token as APNs or FCM issued it. */
  value: string;
}

/** `token` is "ios:…" or "android:…", as `registrationSchema` ensures. */
export function parsePushToken(token: string): PushToken {
  const platform = token.startsWith('ios:') ? 'ios' : 'android';
  return { platform, value: token.slice(`${platform}:`.length) };
}
