// Runs in the browser and renders each widget into an element whose id is the widget's name.
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { createFormatter } from '../../core/i18n/formatter';
import { getDefaultUnits } from '../../core/units/defaultUnits';
import { buildWidgetSnapshot } from '../../core/widgets/buildSnapshot';
import { createEnvironment } from '../../dev/services/environment';
import { renderWidget, WIDGET_NAMES, type WidgetName } from '../../platform/widgets/renderWidget';
import { SAMPLE_DATA, SAMPLE_TIME } from './sampleData';
import { toHtml } from './toHtml';

const FONT_URLS = { Figtree_400Regular, Figtree_700Bold, Figtree_800ExtraBold };
const HEIGHT = 184;
const WIDTHS: Record<WidgetName, number> = {
  NextRain: 172,
  ActiveAlerts: 356,
  Meteogram: 356,
  Overview: 172,
};

const { locale } = createEnvironment().getState();
const formatter = createFormatter(locale, getDefaultUnits(locale));
const snapshot = buildWidgetSnapshot([SAMPLE_DATA], formatter, SAMPLE_TIME);

function Previews(): ReactNode {
  return WIDGET_NAMES.map((widgetName) => {
    const size = { width: WIDTHS[widgetName], height: HEIGHT };
    const { light } = renderWidget({
      ...size,
      widgetName,
      snapshot,
      placeId: null,
      now: SAMPLE_TIME,
      fontScale: 1,
    });
    return (
      <figure key={widgetName} id={widgetName} style={size}>
        {toHtml(light)}
      </figure>
    );
  });
}

for (const [family, url] of Object.entries(FONT_URLS)) {
  document.fonts.add(new FontFace(family, `url(${url})`));
}
AppRegistry.registerComponent('previews', () => Previews);
AppRegistry.runApplication('previews', { rootTag: document.querySelector('main') });
