import {
  parseSymbolCode,
  type Daylight,
  type Intensity,
  type PrecipitationType,
  type WeatherCondition,
} from './condition';

/** Side length of the square that the shapes are drawn in. */
export const SYMBOL_SIZE = 32;

/** An SVG path that is stroked with round caps if it has a `strokeWidth`, and filled otherwise. */
export interface SymbolShape {
  path: string;
  color:
    | 'symbolSun'
    | 'symbolTwilight'
    | 'symbolMoon'
    | 'cloudCover'
    | 'symbolStormCloud'
    | 'symbolRain'
    | 'symbolSnow';
  strokeWidth?: number;
  transform?: string;
}

const CLOUD_PATH =
  'M9 25.5a6.6 6.6 0 0 1-.7-13.16A8.4 8.4 0 0 1 24.7 14.6 5.46 5.46 0 0 1 24.2 25.5Z';
const CLOUD: SymbolShape = { path: CLOUD_PATH, color: 'cloudCover' };
const STORM_CLOUD: SymbolShape = { path: CLOUD_PATH, color: 'symbolStormCloud' };
const FOG_LINES: SymbolShape = {
  path: 'M5 24.5h18M10 29h17',
  color: 'symbolStormCloud',
  strokeWidth: 2.2,
};
const LIGHTNING: SymbolShape = {
  path: 'M18.4 8 11.6 17h3.9l-1.6 6.5 6.9-9.3h-4Z',
  color: 'symbolSun',
};
// Centred on the origin.
const RAINDROP: SymbolShape = { path: 'M.9-2.4-.9 2.4', color: 'symbolRain', strokeWidth: 2.3 };
const SNOWFLAKE: SymbolShape = {
  path: 'M0-2.5v5M-2.2-1.25l4.4 2.5M-2.2 1.25l4.4-2.5',
  color: 'symbolSnow',
  strokeWidth: 1.25,
};

const CELESTIAL_BODIES: Record<Daylight, SymbolShape[]> = {
  day: [
    { path: 'M16 8.8a7.2 7.2 0 1 0 0 14.4 7.2 7.2 0 0 0 0-14.4Z', color: 'symbolSun' },
    {
      path: 'M16 2.5V5M16 27v2.5M2.5 16H5M27 16h2.5M6.5 6.5l1.7 1.7M23.8 23.8l1.7 1.7M6.5 25.5l1.7-1.7M23.8 8.2l1.7-1.7',
      color: 'symbolSun',
      strokeWidth: 2.3,
    },
  ],
  night: [{ path: 'M13.6 5.2A11 11 0 1 0 26.8 18.4 9.6 9.6 0 0 1 13.6 5.2Z', color: 'symbolMoon' }],
  twilight: [
    { path: 'M8 19a8 8 0 0 1 16 0Z', color: 'symbolTwilight' },
    {
      path: 'M16 4.5V7M5.7 8.7l1.8 1.8M26.3 8.7l-1.8 1.8M3.5 23h25',
      color: 'symbolTwilight',
      strokeWidth: 2.3,
    },
  ],
};

const PARTICLE_X_POSITIONS: Record<Intensity, number[]> = {
  light: [12, 19.5],
  moderate: [9, 16, 23],
  heavy: [6.7, 12.9, 19.1, 25.3],
};
const PARTICLE_Y = 27;
/** Snowflakes alternate above and below `PARTICLE_Y`, so that they stay apart at small sizes. */
const SNOWFLAKE_OFFSET = 1.6;

function transformShapes(shapes: SymbolShape[], x: number, y: number, scale = 1): SymbolShape[] {
  return shapes.map((shape) => ({ ...shape, transform: `translate(${x} ${y}) scale(${scale})` }));
}

function getParticleShapes(type: PrecipitationType, intensity: Intensity): SymbolShape[] {
  return PARTICLE_X_POSITIONS[intensity].flatMap((x, index) => {
    const isOdd = index % 2 === 1;
    const isSnowflake = type === 'snow' || (type === 'sleet' && isOdd);
    if (!isSnowflake) return transformShapes([RAINDROP], x, PARTICLE_Y);
    const offset = isOdd ? SNOWFLAKE_OFFSET : -SNOWFLAKE_OFFSET;
    return transformShapes([SNOWFLAKE], x, PARTICLE_Y + offset);
  });
}

function getDryShapes({ sky, daylight }: WeatherCondition): SymbolShape[] {
  const body = CELESTIAL_BODIES[daylight];
  switch (sky) {
    case 'clear':
      return body;
    case 'fair':
      return [...transformShapes(body, 0, 0, 0.88), ...transformShapes([CLOUD], 10.2, 12.2, 0.66)];
    case 'partlyCloudy':
      return [
        ...transformShapes(body, -0.5, 0.5, 0.7),
        ...transformShapes([CLOUD], 4.5, 5.5, 0.86),
      ];
    case 'cloudy':
      return [CLOUD];
    case 'fog':
      return [...transformShapes([CLOUD], 2, -2, 0.88), FOG_LINES];
    case 'unknown':
      return [{ ...CLOUD, strokeWidth: 2 }];
  }
}

/** The shapes of a weather symbol, in drawing order. */
export function getSymbolShapes(symbolCode: string): SymbolShape[] {
  const condition = parseSymbolCode(symbolCode);
  const { sky, daylight, precipitation, hasThunder } = condition;
  if (!precipitation) return getDryShapes(condition);

  const isSevere = hasThunder || precipitation.intensity === 'heavy';
  const cloud = [isSevere ? STORM_CLOUD : CLOUD];
  const isShower = sky === 'partlyCloudy';
  const skyShapes = isShower
    ? [
        ...transformShapes(CELESTIAL_BODIES[daylight], -0.5, -0.7, 0.58),
        ...transformShapes(cloud, 5, 1.5, 0.8),
      ]
    : transformShapes(cloud, 1, -2, 0.94);
  return [
    ...skyShapes,
    ...(hasThunder ? transformShapes([LIGHTNING], isShower ? 2 : 0, 0) : []),
    ...getParticleShapes(precipitation.type, precipitation.intensity),
  ];
}
