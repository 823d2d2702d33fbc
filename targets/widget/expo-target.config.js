const APP_GROUPS_KEY = 'com.apple.security.application-groups';

// The target has no `colors` or `images`, which would create an asset catalog. It inherits the
// project's alternate icon names, and Xcode would look for those icons in that catalog.
module.exports = (appConfig) => ({
  type: 'widget',
  name: 'GlintWidgets',
  displayName: appConfig.name,
  bundleIdentifier: '.widgets',
  // The first version with containerBackground.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: appConfig.ios.entitlements[APP_GROUPS_KEY] },
});
