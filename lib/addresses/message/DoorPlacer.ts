import { FileError } from '@/lib/exchange/format';
import { formatCount } from '@/lib/format/words';
import { houseLabel } from '@/lib/places/address';
import type { HouseNumber } from '@/lib/records/types';

import { lengthFault } from '../lengthFault';
import type { Asker } from '../questions';
import type { LeftOut } from '../reading';
import { MAX_ROWS } from '../sheet';
import { StreetBook } from '../StreetBook';
import { quoted } from '../words/plain';
import type { Clause } from './clause';
import { expandItems } from './expandItems';
import type { KnownPlaces } from './KnownPlaces';
import type { Line } from './lines';
import { isDoNotCall } from './vocabulary';

export interface Statement extends Clause {
  line: Line;
}

/** A door may be named in its street's list, as a do-not-call and with an outcome. */
const MAX_MENTIONS = MAX_ROWS * 3;

function isWrittenByUs({ label, line }: Statement): boolean {
  return label === 'flag' && line.isDoorsOnly === true;
}

/** Puts each statement's doors on a street, and asks where a bare number could be on several. */
export class DoorPlacer {
  readonly book = new StreetBook();
  readonly leftOut: LeftOut[] = [];
  private street: string | undefined;
  private building: string | undefined;
  private doorCount = 0;
  private mentions = 0;
  private flagLine: Line | undefined;
  private readonly repeats: { street: string; door: HouseNumber; line: Line }[] = [];

  constructor(
    private readonly places: KnownPlaces,
    private readonly asker: Asker,
  ) {}

  /** Lines that go on from a do-not-call to a door already listed, and then say nothing of it. */
  get unmarkedLines(): Set<Line> {
    const unmarked = this.repeats.filter(({ street, door }) => {
      const listed = this.book.find(street, door);
      return listed && !listed.doNotCall && !listed.outcomes;
    });
    return new Set(unmarked.map(({ line }) => line));
  }

  /** `isLoose` says that its do-not-calls may be meant for another street that has the same numbers. */
  place(statement: Statement, isLoose: boolean): void {
    const { street: own, items, label, line } = statement;
    if (own !== undefined && own !== this.street) this.building = undefined;
    const street = own ?? this.street ?? (items.length > 0 ? this.streetOfSlip(statement) : undefined);
    const fault = street === undefined ? 'No street' : lengthFault({ street, number: '' });
    if (street === undefined || fault) return this.leaveOut(statement, fault);
    // "DNC: 7 Oak Rd" is said in passing, and the street that the lines were about stays.
    if (!isDoNotCall(label) || this.street === undefined) this.street = street;
    if (!isDoNotCall(label)) this.book.open(street);

    const isKnown = (door: HouseNumber): boolean => this.has(street, door);
    const isLabelled = label !== undefined && !isWrittenByUs(statement);
    const setting = { asker: this.asker, at: line.at, street, isKnown, isLabelled };
    for (const listed of expandItems(items, setting)) {
      const door = isLabelled ? this.asMeant(street, this.inBuilding(listed)) : this.inBuilding(listed);
      const home = door && isLoose && isDoNotCall(label) ? this.streetOfFlag(street, door, line) : street;
      if (door && home !== undefined) this.placeDoor(home, door, statement);
      this.mentions += 1;
      if (this.doorCount > MAX_ROWS || this.mentions > MAX_MENTIONS) {
        throw new FileError(`That makes more than ${formatCount(MAX_ROWS)} houses. Paste a part at a time.`);
      }
    }
  }

  private placeDoor(street: string, door: HouseNumber, statement: Statement): void {
    const { label, line } = statement;
    const fault = door.number === '' ? 'No house number' : lengthFault({ street, ...door });
    if (fault) return this.leaveOut(statement, fault);
    if (label === 'except') {
      if (!this.book.find(street, door)?.doNotCall) this.book.remove(street, door);
      return;
    }
    if (isDoNotCall(label)) {
      const isUnitMissing =
        !isWrittenByUs(statement) && this.places.isBuilding(street, door) && !this.has(street, door);
      if (isUnitMissing) this.leaveOut(statement, `It does not say which unit of ${door.number}`);
      this.flagLine = line;
    } else if (line === this.flagLine && this.has(street, door)) this.repeats.push({ street, door, line });
    const outcomes = label && label !== 'flag' ? [label] : undefined;
    if (this.book.add(street, { ...door, doNotCall: isDoNotCall(label), outcomes })) this.doorCount += 1;
    this.places.learnFlat(street, door);
  }

  /** Whoever works a building writes "101" for its flat 101, where the street has no such house. */
  private asMeant(street: string, door: HouseNumber): HouseNumber | undefined {
    const flat =
      door.unit || this.has(street, door) ? undefined : this.places.flatCalled(street, door.number);
    if (!flat) return door;
    const answer = this.asker.ask({
      id: `flats ${street} ${flat.number}`,
      topic: 'placing',
      title: `What are numbers such as ${door.number} on ${street}?`,
      options: { flats: `Units of ${flat.number}`, houses: 'Houses' },
    });
    return answer && (answer === 'flats' ? flat : door);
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
    return this.places.firstStreets.filter((street) => doors.every((door) => this.has(street, door)));
  }

  /** For numbers with no street above them. */
  private streetOfSlip({ items, line }: Statement): string | undefined {
    const fitting = this.streetsWith(items.map(({ text }) => ({ number: text })));
    const streets = fitting.length > 0 ? fitting : this.places.firstStreets;
    return streets.length > 1 ? this.askStreet('slip', 'Which street is this?', streets, line) : streets[0];
  }

  private streetOfFlag(street: string, door: HouseNumber, line: Line): string | undefined {
    const others = this.streetsWith([door]).filter((other) => other !== street && this.book.hasStreet(other));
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

  private leaveOut({ line: { at, typed }, label, items }: Statement, cause = ''): void {
    const isMissed = isDoNotCall(label) && items.length > 0;
    const last = this.leftOut.at(-1);
    if (last?.at === at) last.isDoNotCall ||= isMissed;
    else this.leftOut.push({ at, text: typed, cause, isDoNotCall: isMissed });
  }
}
