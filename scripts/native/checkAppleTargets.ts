import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { FONT_FAMILIES } from '../../theme/typography';
import { getTargetNames, readTarget } from './xcodeTargets';

const APP_GROUP = 'group.app.nieselo';
const MODEL_DIRECTORIES = ['modules/nieselo-apple/ios/Core', 'modules/nieselo-apple/ios/Shared'];
const VIEW_DIRECTORIES = [...MODEL_DIRECTORIES, 'targets/common/views'];
const WIDGET_DIRECTORIES = [...VIEW_DIRECTORIES, 'targets/common/widgets'];
const WIDGET_EXTENSION = { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' };

const EXPECTED_TARGETS = {
  Nieselo: {
    bundleId: 'app.nieselo',
    deploymentTarget: 'iOS 16.4',
    extension: undefined,
    directories: [],
  },
  NieseloComplications: {
    bundleId: 'app.nieselo.watch.complications',
    deploymentTarget: 'watchOS 10.0',
    extension: WIDGET_EXTENSION,
    directories: ['targets/watch-widget', ...WIDGET_DIRECTORIES, 'ios/TargetResources/watchOS'],
  },
  NieseloNotificationService: {
    bundleId: 'app.nieselo.notification-service',
    deploymentTarget: 'iOS 16.4',
    extension: {
      NSExtensionPointIdentifier: 'com.apple.usernotifications.service',
      NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).NotificationService',
    },
    directories: ['targets/notification-service', ...MODEL_DIRECTORIES],
  },
  NieseloWatch: {
    bundleId: 'app.nieselo.watch',
    deploymentTarget: 'watchOS 10.0',
    extension: undefined,
    directories: ['targets/watch', ...VIEW_DIRECTORIES, 'ios/TargetResources/watchOS'],
  },
  NieseloWidgets: {
    bundleId: 'app.nieselo.widgets',
    deploymentTarget: 'iOS 17.0',
    extension: WIDGET_EXTENSION,
    directories: ['targets/widget', ...WIDGET_DIRECTORIES, 'ios/TargetResources/iOS'],
  },
};

const FONT_FILES = Object.values(FONT_FAMILIES).map((family) => `${family}.ttf`);

function getColorSetPaths(): string[] {
  const source = readFileSync('targets/common/views/Theme.swift', 'utf8');
  return [...source.matchAll(/Color\("(.+)"\)/g)].map(
    ([, name]) => `Assets.xcassets/${name}.colorset`,
  );
}

function findMissingResources(targetName: string, resourcePaths: string[]): string[] {
  const { directories } = readTarget(targetName);
  return resourcePaths.filter(
    (resourcePath) =>
      !directories.some((directory) => existsSync(path.join(directory, resourcePath))),
  );
}

describe('Xcode project', () => {
  it('has the app and its four targets', () => {
    assert.deepEqual(getTargetNames(), Object.keys(EXPECTED_TARGETS));
  });

  it('embeds the extensions and the watch app in the app', () => {
    assert.deepEqual(readTarget('Nieselo').embeddedProducts, [
      'NieseloNotificationService.appex',
      'NieseloWatch.app',
      'NieseloWidgets.appex',
    ]);
  });

  it('embeds the complications in the watch app', () => {
    assert.deepEqual(readTarget('NieseloWatch').embeddedProducts, ['NieseloComplications.appex']);
  });

  it('gives the watch app an icon', () => {
    const iconPath = 'Assets.xcassets/AppIcon.appiconset/Contents.json';
    assert.deepEqual(findMissingResources('NieseloWatch', [iconPath]), []);
  });

  it('uses the App Group that the Swift code opens', () => {
    const source = readFileSync('modules/nieselo-apple/ios/Shared/AppGroup.swift', 'utf8');
    assert.equal(source.match(/appGroupIdentifier = "(.+)"/)?.[1], APP_GROUP);
  });

  for (const [name, expected] of Object.entries(EXPECTED_TARGETS)) {
    it(`sets the identity and sources of ${name}`, () => {
      const { bundleId, deploymentTarget, directories, infoPlist } = readTarget(name);
      const extension = infoPlist.NSExtension;
      assert.deepEqual({ bundleId, deploymentTarget, extension, directories }, expected);
    });

    it(`entitles ${name} to the App Group`, () => {
      const { entitlements } = readTarget(name);
      assert.deepEqual(entitlements['com.apple.security.application-groups'], [APP_GROUP]);
    });
  }

  for (const name of ['NieseloWidgets', 'NieseloWatch', 'NieseloComplications']) {
    it(`registers the fonts of ${name}`, () => {
      assert.deepEqual(readTarget(name).infoPlist.UIAppFonts, FONT_FILES);
    });

    it(`bundles the resources that the views of ${name} load`, () => {
      const resourcePaths = [
        ...FONT_FILES,
        ...getColorSetPaths(),
        'WeatherSymbols.xcassets/unknown.imageset',
        'Localizable.xcstrings',
        'gallery-en.json',
        'gallery-de.json',
      ];
      assert.deepEqual(findMissingResources(name, resourcePaths), []);
    });
  }
});
