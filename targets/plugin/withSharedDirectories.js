const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { PBXFileSystemSynchronizedRootGroup, XcodeProject } = require('@bacons/xcode');
const { build } = require('@bacons/xcode/json');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');
const tsx = require('tsx/cjs/api');

const WIDGETS = 'NieseloWidgets';
const NOTIFICATION_SERVICE = 'NieseloNotificationService';
const WATCH = 'NieseloWatch';
const COMPLICATIONS = 'NieseloComplications';

const IOS_RESOURCES = 'TargetResources/iOS';
const WATCH_RESOURCES = 'TargetResources/watchOS';

/** The directories are relative to ios/. */
const TARGET_NAMES_BY_DIRECTORY = {
  '../modules/nieselo-apple/ios/Core': [WIDGETS, NOTIFICATION_SERVICE, WATCH, COMPLICATIONS],
  '../modules/nieselo-apple/ios/Shared': [WIDGETS, NOTIFICATION_SERVICE, WATCH, COMPLICATIONS],
  '../targets/common/views': [WIDGETS, WATCH, COMPLICATIONS],
  '../targets/common/widgets': [WIDGETS, COMPLICATIONS],
  [IOS_RESOURCES]: [WIDGETS],
  [WATCH_RESOURCES]: [WATCH, COMPLICATIONS],
};

function addDirectory(project, directory, targetNames) {
  const { mainGroup, targets } = project.rootObject.props;
  const group = PBXFileSystemSynchronizedRootGroup.create(project, {
    path: directory,
    sourceTree: '<group>',
  });
  mainGroup.props.children.push(group);
  for (const { props } of targets.filter((target) => targetNames.includes(target.props.name))) {
    props.fileSystemSynchronizedGroups.push(group);
  }
}

function updateProject(projectPath, languages) {
  const project = XcodeProject.open(projectPath);
  for (const [directory, targetNames] of Object.entries(TARGET_NAMES_BY_DIRECTORY)) {
    addDirectory(project, directory, targetNames);
  }
  const { props } = project.rootObject;
  props.knownRegions = [...new Set([...props.knownRegions, ...languages])];
  writeFileSync(projectPath, build(project.toJSON()));
}

/**
 * Adds shared code and generated resources to the targets of @bacons/apple-targets. Its own
 * `_shared` directory can neither select targets nor be part of the local module's pod.
 */
module.exports = function withSharedDirectories(config) {
  function applyChanges(mod) {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const { writeResources } = tsx.require('./resources.ts', __filename);
    writeResources(path.join(platformProjectRoot, IOS_RESOURCES), 'iOS');
    writeResources(path.join(platformProjectRoot, WATCH_RESOURCES), 'watchOS');
    updateProject(IOSConfig.Paths.getPBXProjectPath(projectRoot), Object.keys(config.locales));
    return mod;
  }
  // A finalized mod runs after the one that creates the targets.
  return withFinalizedMod(config, ['ios', applyChanges]);
};
