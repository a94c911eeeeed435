import type { Feature, Position } from 'geojson';
import { containsPoint } from '../../core/map/bounds';
import { CENTRAL_EUROPE } from './regions';

function moveByQuarter(from: Position, to: Position): Position {
  return from.map((value, axis) => 0.75 * value + 0.25 * (to[axis] ?? value));
}

/** One pass of Chaikin's algorithm within central Europe. End points stay, so lines still meet. */
function cutCorners(line: Position[]): Position[] {
  return line.flatMap((position, index) => {
    const [lon = 0, lat = 0] = position;
    const previous = line[index - 1];
    const next = line[index + 1];
    if (!previous || !next || !containsPoint(CENTRAL_EUROPE, { lat, lon })) return [position];
    return [moveByQuarter(position, previous), moveByQuarter(position, next)];
  });
}

function smoothLine(line: Position[]): Position[] {
  return cutCorners(cutCorners(line));
}

/** Natural Earth's vertices are kilometres apart, which looks angular at town zoom. */
export function smoothFeature(feature: Feature): Feature {
  const { geometry } = feature;
  switch (geometry.type) {
    case 'LineString':
      return {
        ...feature,
        geometry: { ...geometry, coordinates: smoothLine(geometry.coordinates) },
      };
    case 'Polygon':
      return {
        ...feature,
        geometry: { ...geometry, coordinates: geometry.coordinates.map(smoothLine) },
      };
    default:
      return feature;
  }
}
