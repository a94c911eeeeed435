import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import { URL_SCHEME } from '../../core/links';
import { resolveExpoModules, resolveReactNativeLibraries } from './autolinking';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const APP_MANIFEST_PATH = path.join('android/app', MANIFEST_PATH);
const WIDGET_NAMES = ['NextRain', 'ActiveAlerts', 'Meteogram', 'Overview'];

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION', // alerts for My location
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE', // offline state
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // resumes the background tasks
  'VIBRATE',
  'WAKE_LOCK', // background tasks and pushes
].map((name) => `android.permission.${name}`);

/** The manifests of Maven dependencies are not available without Gradle. */
function findLibraryManifests(): string[] {
  const projects = [
    ...resolveExpoModules('android').flatMap((entry) => entry.projects ?? []),
    ...Object.values(resolveReactNativeLibraries('android')).flatMap(
      (library) => library.platforms.android ?? [],
    ),
  ];
  return projects.map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH)).filter(existsSync);
}

/** The result of the manifest merger: all requested permissions but those that the app removes. */
async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const documents = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const entries = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return getMainApplicationOrThrow(await readAndroidManifestAsync(APP_MANIFEST_PATH));
}

describe('Android app', () => {
  it('requests only the permissions that it uses, those of its libraries included', async () => {
    const permissions = await mergePermissions([APP_MANIFEST_PATH, ...findLibraryManifests()]);
    assert.deepEqual(permissions, EXPECTED_PERMISSIONS);
  });

  it('opens the links of the widgets', async () => {
    const manifest = await readAndroidManifestAsync(APP_MANIFEST_PATH);
    assert(AndroidConfig.Scheme.hasScheme(URL_SCHEME, manifest));
  });

  it('keeps its data out of backups', async () => {
    const application = await readApplication();
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('declares a receiver for each widget', async () => {
    const application = await readApplication();
    assert.deepEqual(
      application.receiver?.map(({ $ }) => $['android:name']),
      WIDGET_NAMES.map((name) => `.widget.${name}`),
    );
  });

  for (const name of WIDGET_NAMES) {
    it(`configures the widget ${name} with the place picker`, () => {
      const providerPath = `android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`;
      assert.match(
        readFileSync(providerPath, 'utf8'),
        /android:configure="app\.nieselo\.WidgetConfigurationActivity"/,
      );
    });
  }
});
