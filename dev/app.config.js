const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: true },
  web: { favicon: '../assets/brand/icon.png' },
};
