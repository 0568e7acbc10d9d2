import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  IOSConfig,
  withFinalizedMod,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

const TARGET_NAME = 'expo-sharing-extension';
const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';
const DISPLAY_NAME_PATTERN = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

const withExtensionFiles: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const directory = join(platformProjectRoot, TARGET_NAME);
      const infoPlist = await readFile(join(directory, 'Info.plist'), 'utf8');
      await writeFile(
        join(directory, 'Info.plist'),
        infoPlist.replace(DISPLAY_NAME_PATTERN, `$1${config.name}`),
      );
      const appDirectory = IOSConfig.Paths.getSourceRoot(projectRoot);
      await copyFile(join(appDirectory, PRIVACY_MANIFEST_NAME), join(directory, PRIVACY_MANIFEST_NAME));
      return modConfig;
    },
  ]);

const withPrivacyManifestResource: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const path = `${TARGET_NAME}/${PRIVACY_MANIFEST_NAME}`;
    if (project.hasFile(path)) return modConfig;
    const [targetId] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    const { buildPhase } = project.addBuildPhase(
      [path],
      'PBXResourcesBuildPhase',
      'Privacy Manifest',
      targetId,
    );
    // CocoaPods rejects a file reference that belongs to no group.
    const { fileRef } = project.pbxBuildFileSection()[buildPhase.files[0].value];
    const mainGroup = project.getPBXGroupByKey(project.getFirstProject().firstProject.mainGroup);
    mainGroup.children.push({ value: fileRef, comment: PRIVACY_MANIFEST_NAME });
    return modConfig;
  });

/**
 * Gives expo-sharing's iOS extension the app's name and privacy manifest, for which it has no options.
 * List it before the plugin that adds the extension, because project changes run in reverse order.
 */
const withShareExtensionMetadata: ConfigPlugin = (config) =>
  withPlugins(config, [withExtensionFiles, withPrivacyManifestResource]);

export default withShareExtensionMetadata;
