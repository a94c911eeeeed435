const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always adds the mode "fetch". The app's tasks use "processing" and "location". */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
