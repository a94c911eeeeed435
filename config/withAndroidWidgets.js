const path = require('node:path');
const {
  AndroidConfig,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} = require('expo/config-plugins');
const { widgets } = require('./androidWidgets.json');

const FONT_WEIGHTS = ['400Regular', '700Bold', '800ExtraBold'];
/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** For descriptions, this is the name that react-native-android-widget refers to. */
function getResourceName(widget, field) {
  return `widget_${widget.name.toLowerCase()}_${field}`;
}

function getStringResources(language) {
  return widgets.flatMap((widget) =>
    ['label', 'description'].map((field) =>
      AndroidConfig.Resources.buildResourceItem({
        name: getResourceName(widget, field),
        value: widget[field][language],
      }),
    ),
  );
}

/** Replaces the library's descriptions, which it marks as untranslatable. */
function withEnglishStrings(config) {
  return withStringsXml(config, (mod) => {
    mod.modResults = AndroidConfig.Strings.setStringItem(getStringResources('en'), mod.modResults);
    return mod;
  });
}

function withGermanStrings(config) {
  async function writeStrings(mod) {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
      mod.modRequest.projectRoot,
    );
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, 'values-de', 'widget_strings.xml'),
      xml: { resources: { string: getStringResources('de') } },
    });
    return mod;
  }
  return withDangerousMod(config, ['android', writeStrings]);
}

const libraryOptions = {
  fonts: FONT_WEIGHTS.map((weight) =>
    require.resolve(`@expo-google-fonts/figtree/${weight}/Figtree_${weight}.ttf`),
  ),
  widgets: widgets.map((widget) => ({
    ...widget,
    label: `@string/${getResourceName(widget, 'label')}`,
    description: widget.description.en,
    previewImage: `./assets/widgets/${widget.name}.png`,
    minHeight: '110dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  })),
};

/** Configures react-native-android-widget and translates the widgets' labels and descriptions. */
module.exports = function withAndroidWidgets(config) {
  // Mods run in reverse order, so the English strings are written after the library's.
  return withPlugins(config, [
    withEnglishStrings,
    withGermanStrings,
    ['react-native-android-widget', libraryOptions],
  ]);
};
