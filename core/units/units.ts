import { z } from 'zod';

export const TEMP_UNITS = ['C', 'F'] as const;
export const PRECIP_UNITS = ['mm', 'in'] as const;
export const WIND_UNITS = ['ms', 'kmh', 'kn', 'mph'] as const;

export const unitsSchema = z.object({
  tempUnit: z.enum(TEMP_UNITS),
  precipUnit: z.enum(PRECIP_UNITS),
  windUnit: z.enum(WIND_UNITS),
});

export type Units = z.infer<typeof unitsSchema>;
export type Unit = Units[keyof Units];

/** A displayed value is the SI value (°C, mm, m/s) × `scale` + `offset`. */
export interface UnitDefinition {
  symbol: string;
  scale: number;
  offset: number;
  decimals: number;
}

export const UNIT_DEFINITIONS: Record<Unit, UnitDefinition> = {
  C: { symbol: '°C', scale: 1, offset: 0, decimals: 0 },
  F: { symbol: '°F', scale: 9 / 5, offset: 32, decimals: 0 },
  mm: { symbol: 'mm', scale: 1, offset: 0, decimals: 1 },
  in: { symbol: 'in', scale: 1 / 25.4, offset: 0, decimals: 2 },
  ms: { symbol: 'm/s', scale: 1, offset: 0, decimals: 0 },
  kmh: { symbol: 'km/h', scale: 3.6, offset: 0, decimals: 0 },
  kn: { symbol: 'kn', scale: 1.94384, offset: 0, decimals: 0 },
  mph: { symbol: 'mph', scale: 2.23694, offset: 0, decimals: 0 },
};

export function convertFromSi(siValue: number, unit: UnitDefinition): number {
  return siValue * unit.scale + unit.offset;
}

export function convertToSi(value: number, unit: UnitDefinition): number {
  return (value - unit.offset) / unit.scale;
}
