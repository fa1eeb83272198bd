import { FileError } from '@/lib/exchange/format';
import { formatCount } from '@/lib/format/words';
import { houseLabel } from '@/lib/places/address';
import type { HouseNumber } from '@/lib/records/types';

import type { Asker } from '../questions';
import type { LeftOut } from '../reading';
import { MAX_ROWS } from '../sheet';
import { StreetBook } from '../StreetBook';
import { lengthFault } from '../table/rowFaults';
import { quoted } from '../words/plain';
import { expandItems } from './expandItems';
import type { KnownPlaces } from './KnownPlaces';
import type { Clause } from './LineReader';
import type { Line } from './lines';
import { isDoNotCall } from './vocabulary';

export interface Statement extends Clause {
  line: Line;
}

/** A door may be named in its street's list, as a do-not-call and with an outcome. */
const MAX_MENTIONS = MAX_ROWS * 3;
const MOST_STREETS_OFFERED = 40;

/** Puts each statement's doors on a street, and asks where a bare number could be on several. */
export class DoorPlacer {
  readonly book = new StreetBook();
  readonly leftOut: LeftOut[] = [];
  private street: string | undefined;
  private building: string | undefined;
  private doorCount = 0;
  private mentions = 0;

  constructor(
    private readonly places: KnownPlaces,
    private readonly asker: Asker,
  ) {}

  /** `isSummary` says that a bare number stands below all the streets, and so need not be on the last. */
  place({ street: own, items, label, line }: Statement, isSummary: boolean): void {
    if (own !== undefined && own !== this.street) this.building = undefined;
    const street =
      own ??
      this.street ??
      this.streetOfSlip(
        items.map(({ text }) => ({ number: text })),
        line,
      );
    const fault = street === undefined ? 'No street' : lengthFault({ street, number: '' });
    if (street === undefined || fault) return this.leaveOut(line, fault, isDoNotCall(label));
    // "DNC: 7 Oak Rd" is said in passing, and the street that the lines were about stays.
    if (!label || items.length === 0 || own === undefined || !this.book.hasStreet(street))
      this.street = street;
    this.book.open(street);

    const isKnown = (door: HouseNumber): boolean => this.has(street, door);
    for (const listed of expandItems(items, {
      asker: this.asker,
      at: line.at,
      street,
      isKnown,
    })) {
      const door = this.inBuilding(listed);
      const tooLong = door.number === '' ? 'No house number' : lengthFault({ street, ...door });
      const home =
        own === undefined && isDoNotCall(label) ? this.streetOfFlag(street, door, line, isSummary) : street;
      if (tooLong) this.leaveOut(line, tooLong, isDoNotCall(label));
      else if (label === 'except') this.book.remove(street, door);
      else if (home !== undefined) {
        const outcomes = label && label !== 'flag' ? [label] : undefined;
        if (this.book.add(home, { ...door, doNotCall: isDoNotCall(label), outcomes })) this.doorCount += 1;
      }
      if (this.doorCount > MAX_ROWS || ++this.mentions > MAX_MENTIONS) {
        throw new FileError(`That makes more than ${formatCount(MAX_ROWS)} houses. Paste a part at a time.`);
      }
    }
  }

  private has(street: string, door: HouseNumber): boolean {
    return this.book.find(street, door) !== undefined || this.places.isStored(street, door);
  }

  /** "Flat 3" is in the building last named. With none, the street is the building. */
  private inBuilding({ number, unit }: HouseNumber): HouseNumber {
    if (number !== '' && unit) this.building = number;
    if (number !== '' || !unit) return { number, unit: unit || undefined };
    return this.building === undefined ? { number: unit } : { number: this.building, unit };
  }

  private streetsWith(doors: readonly HouseNumber[]): string[] {
    return this.places.streets
      .slice(0, MOST_STREETS_OFFERED)
      .filter((street) => doors.every((door) => this.has(street, door)));
  }

  /** For numbers with no street above them. */
  private streetOfSlip(doors: readonly HouseNumber[], line: Line): string | undefined {
    const fitting = this.streetsWith(doors);
    const streets = fitting.length > 0 ? fitting : this.places.streets.slice(0, MOST_STREETS_OFFERED);
    return streets.length > 1 ? this.askStreet('slip', 'Which street is this?', streets, line) : streets[0];
  }

  private streetOfFlag(
    street: string,
    door: HouseNumber,
    line: Line,
    isSummary: boolean,
  ): string | undefined {
    const others = isSummary
      ? this.streetsWith([door]).filter((other) => other !== street && this.book.hasStreet(other))
      : [];
    if (others.length === 0) return street;
    const title = `Which street is do-not-call ${houseLabel(door)} on?`;
    return this.askStreet(`flag ${houseLabel(door)}`, title, [...others, street], line);
  }

  private askStreet(id: string, title: string, streets: readonly string[], line: Line): string | undefined {
    const options = Object.fromEntries(streets.map((street) => [street, street]));
    return this.asker.ask({
      id: `street of ${id}`,
      topic: 'placing',
      title,
      detail: quoted(line.typed),
      options,
    });
  }

  private leaveOut({ at, typed }: Line, cause = '', isDoNotCall: boolean): void {
    const last = this.leftOut.at(-1);
    if (last?.at === at) last.isDoNotCall ||= isDoNotCall;
    else this.leftOut.push({ at, text: typed, cause, isDoNotCall });
  }
}
