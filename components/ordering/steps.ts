export const STEPS = [
  { label: 'Move up', glyph: 'arrowUp', places: -1 },
  { label: 'Move down', glyph: 'arrowDown', places: 1 },
] as const;
