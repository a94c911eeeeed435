const { getAppGroupEntitlements, IOS_COLORS } = require('../plugin/targetConfig');

/** @type {import('@bacons/apple-targets').ConfigFunction} */
module.exports = (appConfig) => ({
  type: 'widget',
  name: 'NieseloWidgets',
  displayName: 'Nieselo',
  bundleIdentifier: '.widgets',
  deploymentTarget: '17.0',
  entitlements: getAppGroupEntitlements(appConfig),
  colors: IOS_COLORS,
});
