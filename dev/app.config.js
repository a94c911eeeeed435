const { version } = require('../package.json');

module.exports = {
  name: 'Nieselo',
  slug: 'nieselo',
  scheme: 'nieselo',
  version,
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
