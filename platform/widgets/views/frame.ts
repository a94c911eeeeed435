import type { ColorProp } from 'react-native-android-widget';
import { clamp } from '../../../core/math';
import type { Timestamp } from '../../../core/time/duration';
import type { WidgetLabels, WidgetPlace } from '../../../core/widgets/snapshot';
import {
  FONT_FAMILIES,
  PALETTES,
  type ColorScheme,
  type ColorToken,
  type Palette,
} from '../../../theme';

/** The smallest size in dp that every layout fits at a text scale of 1. */
const MIN_WIDTH = 130;
const MIN_HEIGHT = 110;
const MAX_TEXT_SCALE = 1.3;
const MIN_PADDING = 10;
const MAX_PADDING = 16;
const PADDING_FRACTION = 1 / 12;
/** Figtree's line height per font size. */
const LINE_HEIGHT_FACTOR = 1.2;
/** Upper bounds of the mean character width per font size, in a sentence and in a bold number. */
const TEXT_WIDTH_FACTOR = 0.52;
const NUMBER_WIDTH_FACTOR = 0.6;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 46 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 34 },
  reading: { fontFamily: FONT_FAMILIES.bold, fontSize: 15 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 13 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 13 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 11 },
};

export type TextStyleName = keyof typeof TEXT_STYLES;

/** In dp. */
export interface Size {
  width: number;
  height: number;
}

export interface WidgetDimensions extends Size {
  fontScale: number;
}

/** The colours and measures of one widget. A widget cannot measure itself, so layouts calculate. */
export interface WidgetFrame {
  palette: Palette;
  /** The system's font scale, as far as the widget has room for it. */
  textScale: number;
  padding: number;
  /** The space above the age. */
  ageMargin: number;
  /** The area within the padding, between the title and the age. */
  body: Size;
}

export interface PlaceWidgetProps {
  frame: WidgetFrame;
  place: WidgetPlace;
  labels: WidgetLabels;
  /** The age of the forecast; empty without one. */
  ageText: string;
  now: Timestamp;
}

function getStalePalette(palette: Palette): Palette {
  const { textSecondary, symbolStormCloud: grey } = palette;
  return {
    ...palette,
    textPrimary: textSecondary,
    temperatureHigh: textSecondary,
    temperatureLow: textSecondary,
    temperatureLine: textSecondary,
    precipitation: grey,
    symbolSun: grey,
    symbolTwilight: grey,
    symbolMoon: grey,
    symbolRain: grey,
    symbolSnow: grey,
  };
}

export function getLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * LINE_HEIGHT_FACTOR);
}

export function getTextHeight(styleName: TextStyleName, textScale: number): number {
  return getLineHeight(TEXT_STYLES[styleName].fontSize * textScale);
}

export function estimateTextWidth(
  text: string,
  styleName: TextStyleName,
  textScale: number,
): number {
  return text.length * TEXT_WIDTH_FACTOR * TEXT_STYLES[styleName].fontSize * textScale;
}

/** The font size of `styleName`, reduced until `text` fits `size` in one line. */
export function fitFontSize(
  text: string,
  styleName: TextStyleName,
  { width, height }: Size,
): number {
  const widthLimit = width / (text.length * NUMBER_WIDTH_FACTOR);
  return Math.floor(
    Math.min(TEXT_STYLES[styleName].fontSize, widthLimit, height / LINE_HEIGHT_FACTOR),
  );
}

/** Every palette colour is hexadecimal or `rgba()`, as the library's type requires. */
export function getColor({ palette }: WidgetFrame, token: ColorToken): ColorProp {
  return palette[token] as ColorProp;
}

export function createFrame(
  dimensions: WidgetDimensions,
  scheme: ColorScheme,
  isStale: boolean,
): WidgetFrame {
  // A launcher reports a size of 0 until it has placed the widget.
  const width = dimensions.width || MIN_WIDTH;
  const height = dimensions.height || MIN_HEIGHT;
  const textScale = clamp(
    Math.min(dimensions.fontScale, width / MIN_WIDTH, height / MIN_HEIGHT),
    1,
    MAX_TEXT_SCALE,
  );
  const padding = clamp(
    Math.round(Math.min(width, height) * PADDING_FRACTION),
    MIN_PADDING,
    MAX_PADDING,
  );
  const ageMargin = padding - MIN_PADDING;
  const textHeight = getTextHeight('reading', textScale) + getTextHeight('caption', textScale);
  return {
    palette: isStale ? getStalePalette(PALETTES[scheme]) : PALETTES[scheme],
    textScale,
    padding,
    ageMargin,
    body: { width: width - 2 * padding, height: height - 2 * padding - textHeight - ageMargin },
  };
}
