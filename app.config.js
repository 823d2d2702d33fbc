module.exports = {
  name: 'Glint',
  slug: 'glint',
  version: '1.0.0',
  scheme: 'glint',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.glint.brushing', supportsTablet: false },
};
