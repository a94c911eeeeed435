import { execFileSync } from 'node:child_process';

export interface ExpoModule {
  packageName: string;
  /** On iOS. */
  modules?: { class: string }[];
  appDelegateSubscribers?: string[];
  /** On Android. */
  projects?: { sourceDir: string }[];
}

export type ReactNativeLibraries = Record<
  string,
  { platforms: { android?: { sourceDir: string } } }
>;

function runAutolinking<Output>(command: string, platform: string): Output {
  const scriptPath = require.resolve('expo/bin/autolinking');
  const commandArguments = [scriptPath, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, commandArguments, { encoding: 'utf8' }));
}

export function resolveExpoModules(platform: 'apple' | 'android'): ExpoModule[] {
  return runAutolinking<{ modules: ExpoModule[] }>('resolve', platform).modules;
}

export function resolveReactNativeLibraries(platform: 'ios' | 'android'): ReactNativeLibraries {
  return runAutolinking<{ dependencies: ReactNativeLibraries }>('react-native-config', platform)
    .dependencies;
}
