module.exports = {
  name: 'Glint',
  slug: 'glint-preview',
  platforms: ['web'],
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: require.resolve('../assets/icons/honey.png'),
  },
};
