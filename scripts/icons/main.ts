// Renders the app's icons to assets/icons/; see "Generated files" in docs/development.md.
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../dev/chromium';
import {
  COLORS_ON_DARK,
  COLORS_ON_LIGHT,
  createSvg,
  drawBackground,
  drawMark,
  SILHOUETTE_COLORS,
} from './artwork';

const OUTPUT_DIRECTORY = 'assets/icons';
/** Launchers show the inner 72 of an adaptive icon's 108 dp, in a shape as small as a circle. */
const ADAPTIVE_SCALE = 0.64;

const ICONS = [
  { name: 'icon', sizePx: 1024, content: drawBackground() + drawMark(COLORS_ON_DARK, 1) },
  { name: 'adaptive-icon', sizePx: 1024, content: drawMark(COLORS_ON_DARK, ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', sizePx: 1024, content: drawMark(SILHOUETTE_COLORS, ADAPTIVE_SCALE) },
  { name: 'notification-icon', sizePx: 96, content: drawMark(SILHOUETTE_COLORS, 1.36) },
  { name: 'splash-icon', sizePx: 1024, content: drawMark(COLORS_ON_LIGHT, 1.2) },
  { name: 'splash-icon-dark', sizePx: 1024, content: drawMark(COLORS_ON_DARK, 1.2) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, sizePx, content } of ICONS) {
    await page.setContent(createSvg(content, sizePx));
    await page
      .locator('svg')
      .screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
