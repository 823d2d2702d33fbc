import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

const { rootObject } = XcodeProject.open('ios/Glint.xcodeproj/project.pbxproj');

/** `filePath` is relative to ios/, as the paths in build settings are. */
export function readProjectFile(filePath) {
  return readFileSync(path.join('ios', filePath), 'utf8');
}

export function readPlist(filePath) {
  return plist.parse(readProjectFile(filePath));
}

/** Reads the Release configuration and the members of a target of the prebuilt project. */
export function readTarget(targetName) {
  const { props } = rootObject.props.targets.find((target) => target.props.name === targetName);
  const { buildSettings } = props.buildConfigurationList.props.buildConfigurations.find(
    (configuration) => configuration.props.name === 'Release',
  ).props;
  return {
    buildSettings,
    infoPlist: readPlist(buildSettings.INFOPLIST_FILE),
    entitlements: readPlist(buildSettings.CODE_SIGN_ENTITLEMENTS),
    filePaths: props.buildPhases
      .flatMap((phase) => phase.props.files)
      .map((file) => file.props.fileRef.props.path),
    directoryPaths: props.fileSystemSynchronizedGroups?.map((group) => group.props.path),
  };
}
