import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';
import type { Size } from './frame';

type SvgAttributes = Record<string, string | number | undefined>;

interface DrawingProps extends Size {
  /** From `createSvgElement`. Text is not drawn in SVG, where Figtree is unavailable. */
  elements: string[];
  /** The side length of a square coordinate system; by default the units are dp. */
  viewBoxSize?: number;
}

/** Attribute values are not escaped, so they must not come from the user. */
export function createSvgElement(
  name: string,
  attributes: SvgAttributes,
  children: string[] = [],
): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return `<${name}${attributeText}>${children.join('')}</${name}>`;
}

export function Drawing({ width, height, viewBoxSize, elements }: DrawingProps): ReactElement {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width,
    height,
    viewBox: `0 0 ${viewBoxSize ?? width} ${viewBoxSize ?? height}`,
    fill: 'none',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return (
    <SvgWidget svg={createSvgElement('svg', attributes, elements)} style={{ width, height }} />
  );
}
