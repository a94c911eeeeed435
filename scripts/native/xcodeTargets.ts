import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  PBXCopyFilesBuildPhase,
  PBXGroup,
  PBXNativeTarget,
  XcodeProject,
  type PBXFileSystemSynchronizedRootGroup,
} from '@bacons/xcode';
import plist from '@expo/plist';

const IOS_DIRECTORY = 'ios';

export interface XcodeTarget {
  bundleId: unknown;
  deploymentTarget: string;
  entitlements: Record<string, unknown>;
  infoPlist: Record<string, unknown>;
  embeddedProducts: (string | undefined)[];
  /** The directories whose files the target builds, relative to the project root. */
  directories: string[];
}

const project = XcodeProject.open(path.join(IOS_DIRECTORY, 'Nieselo.xcodeproj/project.pbxproj'));
const nativeTargets = project.rootObject.props.targets.filter((target) =>
  PBXNativeTarget.is(target),
);

function readPlist(relativePath: unknown): Record<string, unknown> {
  return plist.parse(readFileSync(path.join(IOS_DIRECTORY, String(relativePath)), 'utf8'));
}

function getEmbeddedProducts(target: PBXNativeTarget): (string | undefined)[] {
  return target.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path))
    .sort();
}

function getGroupDirectory(group: PBXFileSystemSynchronizedRootGroup): string {
  const parentGroup = group.getReferrers().find((referrer) => PBXGroup.is(referrer));
  return path.join(IOS_DIRECTORY, parentGroup?.props.path ?? '', group.props.path ?? '');
}

export function getTargetNames(): string[] {
  return nativeTargets.map((target) => target.props.name).sort();
}

/** Reads a target of the project that `expo prebuild` generated. */
export function readTarget(name: string): XcodeTarget {
  const target = nativeTargets.find((candidate) => candidate.props.name === name);
  assert(target, `the Xcode project has no target with name=${name}`);
  const settings = target.getDefaultConfiguration().props.buildSettings;
  const groups = target.props.fileSystemSynchronizedGroups ?? [];
  return {
    bundleId: settings.PRODUCT_BUNDLE_IDENTIFIER,
    deploymentTarget:
      settings.SDKROOT === 'watchos'
        ? `watchOS ${settings.WATCHOS_DEPLOYMENT_TARGET}`
        : `iOS ${settings.IPHONEOS_DEPLOYMENT_TARGET}`,
    entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS),
    infoPlist: readPlist(settings.INFOPLIST_FILE),
    embeddedProducts: getEmbeddedProducts(target),
    directories: groups.map(getGroupDirectory),
  };
}
