import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { getAlertLocalizationKeys } from '../../core/alerts/activityPayload';
import { ALERT_TYPES } from '../../core/alerts/rule';
import { LANGUAGES, type Language } from '../../core/i18n/locale';
import { URL_SCHEME } from '../../core/links';
import { resolveExpoModules, resolveReactNativeLibraries } from './autolinking';
import { readTarget } from './xcodeTargets';

const PURPOSE_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
/** A build phase of expo-dev-client removes this key from release builds. */
const DEV_CLIENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

/** The sorted keys that have a text. */
function readStringKeys(language: Language, fileName: string): string[] {
  const source = readFileSync(`ios/Nieselo/Supporting/${language}.lproj/${fileName}`, 'utf8');
  return [...(source.match(/^\w+(?= = ".+";$)/gm) ?? [])].sort();
}

describe('iOS app', () => {
  const { entitlements, infoPlist } = readTarget('Nieselo');

  it('is entitled only to push and the App Group', () => {
    assert.deepEqual(Object.keys(entitlements).sort(), [
      'aps-environment',
      'com.apple.security.application-groups',
    ]);
  });

  it('supports live activities', () => {
    assert.equal(infoPlist.NSSupportsLiveActivities, true);
  });

  it('opens the links of the widgets', () => {
    assert(JSON.stringify(infoPlist.CFBundleURLTypes).includes(`"${URL_SCHEME}"`));
  });

  it('runs in the background only for My location, the refresh tasks and pushes', () => {
    const expectedModes = ['fetch', 'remote-notification', 'location', 'processing'];
    assert.deepEqual(infoPlist.UIBackgroundModes, expectedModes);
  });

  it('permits the background tasks that it registers', () => {
    const source = readFileSync('modules/nieselo-apple/ios/App/WidgetRefresh.swift', 'utf8');
    assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
      source.match(/taskIdentifier = "(.+)"/)?.[1],
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('asks only for the location', () => {
    const purposeKeys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_PURPOSE_KEY,
    );
    assert.deepEqual(purposeKeys.sort(), PURPOSE_KEYS);
  });

  for (const language of LANGUAGES) {
    it(`has every purpose text in ${language}`, () => {
      assert.deepEqual(readStringKeys(language, 'InfoPlist.strings'), PURPOSE_KEYS);
    });

    it(`has the generic text of every push in ${language}`, () => {
      const keys = ALERT_TYPES.flatMap((type) => Object.values(getAlertLocalizationKeys(type)));
      assert.deepEqual(readStringKeys(language, 'Localizable.strings'), keys.sort());
    });
  }

  it('links the local module and its lifecycle subscriber', () => {
    const local = resolveExpoModules('apple').find(
      (entry) => entry.packageName === 'nieselo-apple',
    );
    const classNames = local?.modules?.map((entry) => entry.class);
    assert.deepEqual(classNames, ['LiveActivitiesModule', 'WidgetPublisherModule']);
    assert.deepEqual(local?.appDelegateSubscribers, ['LifecycleSubscriber']);
  });

  it('does not link the library of the Android countdown', () => {
    assert.equal(resolveReactNativeLibraries('ios')['react-native-notify-kit'], undefined);
  });
});
