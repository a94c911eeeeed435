import path from 'node:path';
import type { Feature } from 'geojson';
import { EARTH_RADIUS_KM } from '../../core/places/coordinates';
import { RADAR_RANGE_KM, RADAR_SITES } from '../../core/radar/coverage';
import { queryShapefiles, type TileLayer } from './gdal';
import { EUROPE } from './regions';
import { smoothFeature } from './smoothing';

export const GEOGRAPHY_MAX_ZOOM = 6;

const EUROPE_SQL = `BuildMbr(${EUROPE.west}, ${EUROPE.south}, ${EUROPE.east}, ${EUROPE.north}, 4326)`;
const WORLD_SQL = 'BuildMbr(-180, -85.06, 180, 85.06, 4326)';

function selectInEurope(table: string, condition = 'TRUE'): string {
  return `SELECT ST_Intersection(MakeValid(geometry), ${EUROPE_SQL}) AS geometry FROM ${table}
    WHERE MbrIntersects(geometry, ${EUROPE_SQL}) AND (${condition})`;
}

function selectWorldwide(table: string): string {
  return `SELECT geometry FROM ${table}`;
}

function selectStateBorders(): string {
  return `WITH states AS MATERIALIZED (
      SELECT adm1_code, adm0_a3, geometry FROM ne_10m_admin_1_states_provinces_lakes
      WHERE adm0_a3 IN ('DEU', 'AUT'))
    SELECT ST_LineMerge(CollectionExtract(ST_Intersection(a.geometry, b.geometry), 2)) AS geometry
    FROM states a JOIN states b ON a.adm0_a3 = b.adm0_a3 AND a.adm1_code < b.adm1_code
    WHERE ST_Intersects(a.geometry, b.geometry)`;
}

/** The world without the range of each radar site, on the sphere of `isInRadarCoverage`. */
function selectCoverageMask(): string {
  const circles = RADAR_SITES.map(({ lat, lon }) => {
    const projection = `+proj=aeqd +lat_0=${lat} +lon_0=${lon} +R=${EARTH_RADIUS_KM * 1000}`;
    const circle = `ST_Buffer(MakePoint(0, 0), ${RADAR_RANGE_KM * 1000}, 90)`;
    return `SELECT ST_Transform(${circle}, 4326, NULL, '${projection}', 'EPSG:4326') AS circle`;
  });
  return `SELECT ST_Difference(${WORLD_SQL}, ST_Union(circle)) AS geometry
    FROM (${circles.join(' UNION ALL ')})`;
}

export function readGeographyLayers(naturalEarthDirectory: string): TileLayer[] {
  const readPhysical = (sql: string): Feature[] =>
    queryShapefiles(path.join(naturalEarthDirectory, 'physical'), sql).map(smoothFeature);
  const readCultural = (sql: string): Feature[] =>
    queryShapefiles(path.join(naturalEarthDirectory, 'cultural'), sql).map(smoothFeature);
  const roadCondition = "type IN ('Major Highway', 'Secondary Highway')";

  return [
    { name: 'coverage_mask', features: readPhysical(selectCoverageMask()) },
    { name: 'land', features: readPhysical(selectWorldwide('ne_10m_land')) },
    { name: 'lakes', features: readPhysical(selectWorldwide('ne_10m_lakes')) },
    {
      name: 'rivers',
      minZoom: 5,
      features: readPhysical(selectInEurope('ne_10m_rivers_lake_centerlines')),
    },
    {
      name: 'country_borders',
      features: readCultural(selectWorldwide('ne_10m_admin_0_boundary_lines_land')),
    },
    { name: 'state_borders', minZoom: 4, features: readCultural(selectStateBorders()) },
    {
      name: 'urban_areas',
      minZoom: 5,
      features: readCultural(selectInEurope('ne_10m_urban_areas')),
    },
    {
      name: 'roads',
      minZoom: 5,
      features: readCultural(selectInEurope('ne_10m_roads', roadCondition)),
    },
  ];
}
