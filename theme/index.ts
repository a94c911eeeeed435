export * from './palettes';
export * from './tokens';
export * from './typography';
export * from './usePalette';
