import type { DoorItem } from './parts';
import type { Label } from './vocabulary';

/** Some doors and what is said of them. Without a street, they are on one named in another line. */
export interface Clause {
  street?: string;
  items: DoorItem[];
  label?: Label;
}

export interface LineReading {
  clauses: Clause[];
  /** A label with no doors, which may head the lines below. */
  heading?: Label;
  unused: string[];
  /** Something unused is, or may be, a do-not-call. */
  missesDoNotCall?: boolean;
}
