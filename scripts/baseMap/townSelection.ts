import { getWorldSizePt } from '../../core/map/camera';
import { projectToMercator } from '../../core/map/mercator';
import type { Coordinates } from '../../core/places/coordinates';

export const LABEL_MAX_ZOOM = 8;
const MIN_POPULATION_BY_ZOOM = new Map([
  [3, 1_000_000],
  [4, 180_000],
  [5, 50_000],
  [6, 12_000],
  [7, 3000],
  [LABEL_MAX_ZOOM, 1000],
]);
const CHARACTER_WIDTH_PT = 6.5;
const HORIZONTAL_GAP_PT = 16;
const VERTICAL_SPACING_PT = 38;

export interface Town extends Coordinates {
  name: string;
  countryCode: string;
  population: number;
}

interface LabelBox {
  x: number;
  y: number;
  width: number;
}

function createLabelBox(town: Town, zoom: number): LabelBox {
  const { x, y } = projectToMercator(town);
  const worldSizePt = getWorldSizePt(zoom);
  return { x: x * worldSizePt, y: y * worldSizePt, width: town.name.length * CHARACTER_WIDTH_PT };
}

function isOverlapping(first: LabelBox, second: LabelBox): boolean {
  return (
    Math.abs(first.y - second.y) < VERTICAL_SPACING_PT &&
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + HORIZONTAL_GAP_PT
  );
}

/**
 * The towns that first appear at each zoom level: the largest ones whose labels have room.
 * This fills rural areas and thins out conurbations, which a population limit alone does not.
 */
export function groupTownsByMinZoom(towns: readonly Town[]): Map<number, Town[]> {
  const remainingTowns = new Set(
    [...towns].sort((left, right) => right.population - left.population),
  );
  const townsByZoom = new Map<number, Town[]>();

  for (const [zoom, minPopulation] of MIN_POPULATION_BY_ZOOM) {
    const boxes = [...townsByZoom.values()].flat().map((town) => createLabelBox(town, zoom));
    const addedTowns: Town[] = [];
    for (const town of remainingTowns) {
      if (town.population < minPopulation) break;
      const box = createLabelBox(town, zoom);
      if (boxes.some((other) => isOverlapping(box, other))) continue;
      boxes.push(box);
      addedTowns.push(town);
      remainingTowns.delete(town);
    }
    townsByZoom.set(zoom, addedTowns);
  }
  return townsByZoom;
}
