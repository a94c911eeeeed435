import type { DeviceLocale } from '../i18n/locale';
import type { Appearance } from '../settings/settings';
import type { Timestamp } from '../time/duration';

export type Unsubscribe = () => void;

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

export interface AppConfig {
  version: string;
  /** The alert server. */
  serverUrl: string;
  /** Identifies the operator to MET Norway. */
  contactUrl: string;
  geoNamesUsername: string;
}

export interface Clock {
  now(): Timestamp;
  /** Calls `listener` when a new minute begins. */
  onTick(listener: () => void): Unsubscribe;
}

export interface Logger {
  warn(message: string): void;
}

export interface KeyValueStorage {
  /** Resolves to null for a missing key and rejects on a read error. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AppStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** False while the system runs the app for a background task. */
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** The system runs `task` periodically while the app is closed. */
  onBackgroundRefresh(task: () => Promise<void>): void;
}

export interface Haptics {
  playSelection(): void;
  playImpact(): void;
}

export interface OperatingSystem {
  getLocale(): DeviceLocale;
  /** Applies `appearance` to native controls such as the keyboard and switches. */
  setAppearance(appearance: Appearance): void;
  /** The colour behind all screens, visible during rotation. */
  setWindowColor(color: string): void;
  hideSplashScreen(): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
