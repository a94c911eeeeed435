const { getAppGroupEntitlements, WATCH_COLORS } = require('../plugin/targetConfig');

/** @type {import('@bacons/apple-targets').ConfigFunction} */
module.exports = (appConfig) => ({
  type: 'watch-widget',
  name: 'NieseloComplications',
  displayName: 'Nieselo',
  bundleIdentifier: '.watch.complications',
  deploymentTarget: '10.0',
  entitlements: getAppGroupEntitlements(appConfig),
  colors: WATCH_COLORS,
  frameworks: ['AppIntents'],
});
