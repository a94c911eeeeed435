/** The artwork is drawn in a square of this size with its origin in the centre. */
const CANVAS_SIZE = 1024;

const DROP_PATH =
  'M-19-329Q0-350 19-329C112-226 252-72 252 86A252 252 0 0 1-252 86C-252-72-112-226-19-329Z';

/** A day of the meteogram's temperature curve, which also reads as the water line of the drop. */
const CURVE_PATH = 'M-340 150C-240 150-200 24-100 24S30 150 130 150S270 30 370 30';

const SUN = { x: 176, y: -158, radius: 134 };
/** Separates the shapes, so that they stay distinct in one colour. */
const GAP_WIDTH = 26;
const RADAR_RING_RADII = [372, 492, 612, 732];
const DROP_CENTER_Y = 86;

function fillCanvas(fill: string): string {
  return `<rect x="-50%" y="-50%" width="100%" height="100%" fill="${fill}"/>`;
}

type Gradient = readonly [topColor: string, bottomColor: string];
type MarkColors = Record<'drop' | 'water' | 'sun', Gradient>;

function defineGradient(id: string, [topColor, bottomColor]: Gradient): string {
  return `
    <linearGradient id="${id}" x1="0.35" x2="0.6" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>`;
}

export const COLORS_ON_DARK: MarkColors = {
  drop: ['#EAFAFF', '#7FD8F6'],
  water: ['#45C6F3', '#1583CB'],
  sun: ['#FFD866', '#F29A24'],
};
export const COLORS_ON_LIGHT: MarkColors = {
  drop: ['#6FD2F5', '#2DAEE3'],
  water: ['#1787C2', '#124670'],
  sun: ['#FFC53D', '#E08A1E'],
};
const WHITE: Gradient = ['#FFF', '#FFF'];
/** Android uses only the alpha channel of monochrome and notification icons. */
export const SILHOUETTE_COLORS: MarkColors = { drop: WHITE, water: WHITE, sun: WHITE };

/** A drop, divided by the curve, in front of the sun. */
export function drawMark(colors: MarkColors, scale: number): string {
  const gradients = Object.entries(colors).map(([id, gradient]) => defineGradient(id, gradient));
  return `
    ${gradients.join('')}
    <mask id="inside">
      <path d="${DROP_PATH}" fill="#FFF"/>
      <path d="${CURVE_PATH}" fill="none" stroke="#000" stroke-width="${GAP_WIDTH}"/>
    </mask>
    <mask id="outside">
      ${fillCanvas('#FFF')}
      <path d="${DROP_PATH}" stroke="#000" stroke-width="${2 * GAP_WIDTH}"/>
    </mask>
    <g transform="scale(${scale})">
      <circle cx="${SUN.x}" cy="${SUN.y}" r="${SUN.radius}" fill="url(#sun)" mask="url(#outside)"/>
      <g mask="url(#inside)">
        <path d="${CURVE_PATH}V-350H-340Z" fill="url(#drop)"/>
        <path d="${CURVE_PATH}V350H-340Z" fill="url(#water)"/>
      </g>
    </g>`;
}

/** Navy, with the range rings of a radar around the drop. */
export function drawBackground(): string {
  const rings = RADAR_RING_RADII.map(
    (radius) => `<circle cy="${DROP_CENTER_Y}" r="${radius}" fill="#3FA9EF" fill-opacity="0.045"/>`,
  );
  return `${defineGradient('sky', ['#0D2A52', '#050E22'])}${fillCanvas('url(#sky)')}${rings.join('')}`;
}

export function createSvg(content: string, sizePx: number): string {
  const viewBox = [-CANVAS_SIZE / 2, -CANVAS_SIZE / 2, CANVAS_SIZE, CANVAS_SIZE].join(' ');
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`;
}
