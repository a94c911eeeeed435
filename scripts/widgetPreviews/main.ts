// Renders the images of Android's widget gallery to assets/widgets/ from the widgets' own trees.
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { widgets } from '../../config/androidWidgets.json';
import { getChromiumLaunchOptions } from '../../dev/chromium';

const OUTPUT_DIRECTORY = 'assets/widgets';

async function bundlePage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['scripts/widgetPreviews/page.tsx'],
    bundle: true,
    write: false,
    jsx: 'automatic',
    tsconfigRaw: {},
    alias: { 'react-native': 'react-native-web' },
    // The widget library's ES module build imports names that react-native-web lacks.
    mainFields: ['browser', 'main'],
    define: { global: 'globalThis' },
    loader: { '.ttf': 'dataurl' },
  });
  return outputFiles.map((file) => file.text).join('');
}

async function renderPreviews(): Promise<void> {
  const script = await bundlePage();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  await page.setContent('<!doctype html><main></main>');
  await page.addScriptTag({ content: script });
  for (const { name } of widgets) {
    const path = `${OUTPUT_DIRECTORY}/${name}.png`;
    await page.locator(`#${name}`).screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderPreviews();
