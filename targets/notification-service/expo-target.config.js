const { getAppGroupEntitlements } = require('../plugin/targetConfig');

/** @type {import('@bacons/apple-targets').ConfigFunction} */
module.exports = (appConfig) => ({
  type: 'notification-service',
  name: 'NieseloNotificationService',
  displayName: 'Nieselo',
  bundleIdentifier: '.notification-service',
  deploymentTarget: '16.4',
  entitlements: getAppGroupEntitlements(appConfig),
});
