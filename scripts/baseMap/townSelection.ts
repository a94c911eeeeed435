import type { Language } from '../../core/i18n/locale';
import { getWorldSizePt } from '../../core/map/camera';
import { projectToMercator } from '../../core/map/mercator';
import type { Coordinates } from '../../core/places/coordinates';

export const LABEL_MAX_ZOOM = 8;
const MIN_POPULATION_BY_ZOOM = new Map([
  [3, 1_000_000],
  [4, 180_000],
  [5, 50_000],
  [6, 16_000],
  [7, 5000],
  [LABEL_MAX_ZOOM, 1500],
]);
const CHARACTER_WIDTH_PT = 7.5;
const LABEL_HEIGHT_PT = 22;
/** A town below this multiple of the level's minimum population needs extra space around it. */
const MAJOR_TOWN_FACTOR = 3;
const MINOR_TOWN_GAP_PT = 20;

export interface Town extends Coordinates {
  name: string;
  localizedNames?: Record<Language, string>;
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

function isOverlapping(first: LabelBox, second: LabelBox, gapPt: number): boolean {
  return (
    Math.abs(first.y - second.y) < LABEL_HEIGHT_PT + gapPt &&
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gapPt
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
      const gapPt = town.population < minPopulation * MAJOR_TOWN_FACTOR ? MINOR_TOWN_GAP_PT : 0;
      if (boxes.some((other) => isOverlapping(box, other, gapPt))) continue;
      boxes.push(box);
      addedTowns.push(town);
      remainingTowns.delete(town);
    }
    townsByZoom.set(zoom, addedTowns);
  }
  return townsByZoom;
}
