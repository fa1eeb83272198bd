import type { Clause } from './clause';
import type { NamePlace } from './doubtfulNames';
import type { KnownPlaces } from './KnownPlaces';
import type { DoorItem, Part } from './parts';
import { unquoted } from './tokens';

/** A name with what stands around it in its line, which is all that tells a street from a house or a town. */
export interface NameSpot {
  part: Part;
  next: Part | undefined;
  /** The doors right before it. */
  before: Clause | undefined;
  /** The street that the line is listing doors of. */
  street: string | undefined;
  /** A whole address, such as "12 Maple St", has just ended. */
  hasAddress: boolean;
}

export function isPostcode(item: DoorItem | undefined): boolean {
  return /^\d{4,5}(?:-\d{3,4})?$/.test(item?.text ?? '');
}

/** Without its quotes, or the full stop of its sentence. "Rd." and "Hauptstr." keep theirs. */
export function bareName(name: string): string {
  if (/^["“].+["”]$/.test(name)) return unquoted(name) || name;
  return /[a-z]{4}\.$/i.test(name) && !/str\.$/i.test(name) ? name.slice(0, -1) : name;
}

/** "Oak Rd 1, 3" or "Oak Rd NH 1". */
export function leadsToDoors({ next, before }: NameSpot): boolean {
  if (next?.kind === 'label') return !next.isAfter;
  return next?.kind === 'doors' && (next.joint !== 'comma' || !before);
}

/** The doors before the name, if it would be their street: "2, 4 Oak Rd" or "12, Rue de la Paix". */
export function clauseOnStreetAfter(spot: NameSpot): Clause | undefined {
  const { part, next, before, street } = spot;
  const isJoined = part.joint === 'space';
  const isTheirs = leadsToDoors(spot) ? isJoined && !street && next?.joint !== 'colon' : isJoined || !street;
  return isTheirs ? before : undefined;
}

/** Undefined where it could be neither a street nor a house, as with the town after an address. */
export function placeOfName(spot: NameSpot, places: KnownPlaces): NamePlace | undefined {
  const { part, next, before, street, hasAddress } = spot;
  const follows = clauseOnStreetAfter(spot);
  if (hasAddress && (!follows || isPostcode(follows.items[0]))) return undefined;
  if (follows && part.joint === 'space') return street ? undefined : 'afterDoors';

  const isAfterComma = next?.joint === 'comma';
  const opensList = street !== undefined && part.joint === 'colon' && (!next || isAfterComma);
  if (!opensList && leadsToDoors(spot)) return 'beforeDoors';
  // After a single door, as in "Av. Juárez 12, Centro", it is a district.
  const isInList =
    part.joint === 'comma' &&
    before &&
    (before.items.length > 1 || next?.kind === 'doors' || !/\d/.test(before.items[0]?.text ?? ''));
  const isBeforeStreet =
    next?.kind === 'name' && isAfterComma && places.recognise(next.text, false).kind === 'street';
  return opensList || isInList || isBeforeStreet ? 'amongDoors' : undefined;
}
