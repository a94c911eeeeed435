const { getAppGroupEntitlements, WATCH_COLORS } = require('../plugin/targetConfig');

/** @type {import('@bacons/apple-targets').ConfigFunction} */
module.exports = (appConfig) => ({
  type: 'watch',
  name: 'NieseloWatch',
  displayName: 'Nieselo',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  entitlements: getAppGroupEntitlements(appConfig),
  colors: WATCH_COLORS,
  icon: '../../assets/icons/icon.png',
});
