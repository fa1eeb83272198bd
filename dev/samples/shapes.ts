export interface SampleShape {
  territories: number;
  streetsEach: number;
  housesEach: number;
  visits: number;
  returnVisits: number;
  /** Pads every name to its limit. */
  longNames?: boolean;
  /** Gives every visit notes, interests and requests of this length. */
  noteLength?: number;
  seed?: number;
}

export const SAMPLES = {
  Small: { territories: 3, streetsEach: 4, housesEach: 20, visits: 260, returnVisits: 8 },
  Usual: { territories: 10, streetsEach: 6, housesEach: 30, visits: 10_000, returnVisits: 50 },
  'Ten times': { territories: 100, streetsEach: 6, housesEach: 30, visits: 100_000, returnVisits: 500 },
  'Long names': {
    territories: 2,
    streetsEach: 2,
    housesEach: 8,
    visits: 80,
    returnVisits: 6,
    longNames: true,
  },
} satisfies Record<string, SampleShape>;
