const { copyFile } = require('node:fs/promises');
const path = require('node:path');

const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

/**
 * Replaces the RGBA images that expo-alternate-app-icons generates with the opaque originals,
 * because App Store Connect rejects an icon with an alpha channel. `icons` are that plugin's options.
 */
module.exports = function withOpaqueAlternateIcons(config, icons) {
  return withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const catalogDirectory = path.join(
        IOSConfig.Paths.getSourceRoot(projectRoot),
        'Images.xcassets',
      );
      for (const { name, ios: iconPath } of icons) {
        const outputPath = path.join(
          catalogDirectory,
          `${name}.appiconset`,
          path.basename(iconPath),
        );
        await copyFile(path.join(projectRoot, iconPath), outputPath);
      }
      return modConfig;
    },
  ]);
};
