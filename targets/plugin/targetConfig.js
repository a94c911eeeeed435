const tsx = require('tsx/cjs/api');

const { PALETTES } = tsx.require('../../theme/palettes.ts', __filename);

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** The palette tokens that targets/common/views/Theme.swift reads. */
const COLOR_TOKENS = [
  'surface',
  'surfaceEmphasis',
  'onEmphasis',
  'onEmphasisSecondary',
  'onEmphasisAccent',
  'onEmphasisPrecipitation',
  'textPrimary',
  'textSecondary',
  'nightShade',
  'precipitation',
  'temperatureLine',
  'temperatureHigh',
  'temperatureLow',
  'warningSurface',
  'warningText',
];

function createColorSets(getColor) {
  return {
    $accent: getColor('primary'),
    $widgetBackground: getColor('surface'),
    ...Object.fromEntries(COLOR_TOKENS.map((token) => [token, getColor(token)])),
  };
}

function getAppGroupEntitlements(appConfig) {
  return { [APP_GROUPS_KEY]: appConfig.ios.entitlements[APP_GROUPS_KEY] };
}

module.exports = {
  IOS_COLORS: createColorSets((token) => ({
    light: PALETTES.light[token],
    dark: PALETTES.dark[token],
  })),
  /** watchOS is always dark and ignores the dark variant of an asset. */
  WATCH_COLORS: createColorSets((token) => PALETTES.dark[token]),
  getAppGroupEntitlements,
};
