import { getSymbolShapes, SYMBOL_SIZE, type SymbolShape } from '../../core/forecast/symbolShapes';
import { PALETTES, type ColorScheme } from '../../theme/palettes';
import { SYMBOL_CODES } from './symbolCodes';

export type ApplePlatform = 'iOS' | 'watchOS';

export interface ResourceFile {
  path: string;
  contents: string | Buffer;
}

interface ImageVariant {
  scheme: ColorScheme;
  appearances?: { appearance: string; value: string }[];
}

const CATALOG_NAME = 'WeatherSymbols.xcassets';
const CATALOG_INFO = { author: 'xcode', version: 1 };
/** The image that WeatherSymbol.swift shows for a code without one. */
const FALLBACK_CODE = 'unknown';

const IMAGE_VARIANTS: Record<ApplePlatform, ImageVariant[]> = {
  iOS: [
    { scheme: 'light' },
    { scheme: 'dark', appearances: [{ appearance: 'luminosity', value: 'dark' }] },
  ],
  watchOS: [{ scheme: 'dark' }],
};

function renderShape(shape: SymbolShape, scheme: ColorScheme): string {
  const color = PALETTES[scheme][shape.color];
  const paint = shape.strokeWidth
    ? `fill="none" stroke="${color}" stroke-width="${shape.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`
    : `fill="${color}"`;
  const transform = shape.transform ? ` transform="${shape.transform}"` : '';
  return `<path d="${shape.path}" ${paint}${transform}/>`;
}

function renderSymbol(code: string, scheme: ColorScheme): string {
  const size = `width="${SYMBOL_SIZE}" height="${SYMBOL_SIZE}" viewBox="0 0 ${SYMBOL_SIZE} ${SYMBOL_SIZE}"`;
  const paths = getSymbolShapes(code).map((shape) => renderShape(shape, scheme));
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${paths.join('')}</svg>`;
}

function createImageSet(code: string, variants: ImageVariant[]): ResourceFile[] {
  const directory = `${CATALOG_NAME}/${code}.imageset`;
  const manifest = {
    images: variants.map(({ scheme, appearances }) => ({
      filename: `${scheme}.svg`,
      idiom: 'universal',
      appearances,
    })),
    info: CATALOG_INFO,
    properties: { 'preserves-vector-representation': true },
  };
  return [
    { path: `${directory}/Contents.json`, contents: JSON.stringify(manifest) },
    ...variants.map(({ scheme }) => ({
      path: `${directory}/${scheme}.svg`,
      contents: renderSymbol(code, scheme),
    })),
  ];
}

/** An asset catalog with the app's weather symbols, each named after its code. */
export function createSymbolCatalog(platform: ApplePlatform): ResourceFile[] {
  const codes = [...SYMBOL_CODES, FALLBACK_CODE];
  return [
    { path: `${CATALOG_NAME}/Contents.json`, contents: JSON.stringify({ info: CATALOG_INFO }) },
    ...codes.flatMap((code) => createImageSet(code, IMAGE_VARIANTS[platform])),
  ];
}
