import { namedRows } from '../sheet';

const SENTENCES = {
  title: (rows: string) => `Taken as the list’s title: ${rows}.`,
  streetAbove: (rows: string) => `An empty street cell takes the street above: ${rows}.`,
  territoryAbove: (rows: string) => `An empty territory cell takes the territory above: ${rows}.`,
  repeated: (rows: string) => `A repeated address is one house: ${rows}.`,
  flaggedBuilding: (rows: string) =>
    `A building marked do not call is a door of its own, and its units are not marked: ${rows}.`,
  badPin: (rows: string) => `The pin could not be read, so the house has none: ${rows}.`,
  badDate: (rows: string) => `The do-not-call is kept without its date: ${rows}.`,
  longNote: (rows: string) => `The note is too long to keep: ${rows}.`,
};

/** What was assumed while reading a table, and of which rows. */
export class Remarks {
  private readonly rows = new Map<keyof typeof SENTENCES, Set<number>>();

  get sentences(): string[] {
    return [...this.rows].map(([kind, rows]) => SENTENCES[kind](namedRows([...rows])));
  }

  note(kind: keyof typeof SENTENCES, at: number): void {
    this.rows.set(kind, (this.rows.get(kind) ?? new Set<number>()).add(at));
  }
}
