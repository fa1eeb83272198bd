import type { Asker } from '../questions';
import { mentionsDoNotCall } from '../words/doNotCall';
import { quoted } from '../words/plain';
import { askAboutName, hasRange, isWholeStreet, type NamePlace } from './doubtfulNames';
import type { KnownPlaces } from './KnownPlaces';
import type { Line } from './lines';
import { partsOf, withLabelsAimed, type DoorItem, type Part } from './parts';
import { unquoted } from './tokens';
import { isDoNotCall, type Label } from './vocabulary';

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

const POSTCODE = /^\d{4,5}(?:-\d{3,4})?$/;

/** Without its quotes, or the full stop of its sentence. "Rd." and "Hauptstr." keep theirs. */
function bareName(name: string): string {
  if (/^["“].+["”]$/.test(name)) return unquoted(name) || name;
  return /[a-z]{4}\.$/i.test(name) && !/str\.$/i.test(name) ? name.slice(0, -1) : name;
}

/** Reads one line from left to right, pairing doors with streets and labels. */
export class LineReader {
  private readonly reading: LineReading = { clauses: [], unused: [] };
  private readonly parts: Part[];
  private street: string | undefined;
  private label: Label | undefined;
  /** After mere talk, a lone number is a time or a count more often than a door. */
  private isTalking = false;
  /** An address is complete, so a name that follows is its town. */
  private hasAddress = false;
  /** The clause made of the part just read, if that was doors. */
  private fresh: Clause | undefined;

  constructor(
    private readonly line: Line,
    private readonly places: KnownPlaces,
    private readonly asker: Asker,
    /** The doors that the next line starts with, if it names no street. */
    private readonly doorsBelow: () => readonly DoorItem[] | undefined,
  ) {
    const parts = partsOf(line.text, places.isStreet);
    for (const { text } of parts.filter(({ kind }) => kind === 'aside')) {
      if (!text.startsWith('(tried ')) this.skip(text, mentionsDoNotCall(text) && /\d/.test(text));
    }
    const isHouse = ({ kind, text }: Part): boolean =>
      kind === 'name' && places.isHouse(text) && !places.isStreet(text);
    this.parts = withLabelsAimed(
      parts.map((part) => (isHouse(part) ? { ...part, kind: 'doors', items: [{ text: part.text }] } : part)),
    );
  }

  read(): LineReading {
    this.parts.forEach((part, index) => {
      const before = this.fresh;
      this.fresh = undefined;
      if ((part.joint === 'stop' || part.joint === 'close') && !this.reading.heading) this.label = undefined;
      if (part.kind === 'doors') this.takeDoors(part.items, part, this.parts[index + 1]);
      else if (part.kind === 'name') this.takeName(part, this.parts[index + 1], before);
      else if (part.kind === 'label' && part.isAfter) this.labelBackwards(part.label, part, before);
      else if (part.kind === 'label') this.labelOnwards(part.label);
    });
    const { reading } = this;
    if (
      isDoNotCall(reading.heading) &&
      !this.line.text.endsWith(':') &&
      this.parts.length + reading.unused.length > 1
    ) {
      return { ...reading, heading: undefined, missesDoNotCall: true };
    }
    return reading;
  }

  private skip(text: string, isDoNotCall = false): void {
    this.reading.unused.push(text);
    this.reading.missesDoNotCall ||= isDoNotCall;
  }

  private takeDoors(items: DoorItem[], { text, joint }: Part, next?: Part): void {
    // "Total: 45" has no doors, unlike "DNC as follows: 7" and "Yours are: 1-9 Oak Rd".
    const isMeant =
      (joint === 'colon' || isWholeStreet(items)) && (this.label ?? this.street ?? next?.kind === 'name');
    if (this.isTalking && !isMeant) return this.skip(text, isDoNotCall(this.label));
    items.forEach((item) => this.places.learnHouse(item.text));
    this.fresh = { street: this.street, items, label: this.label };
    this.reading.clauses.push(this.fresh);
    this.reading.heading = undefined;
    this.isTalking = false;
  }

  private labelOnwards(label: Label): void {
    if (isDoNotCall(this.reading.heading) && !isDoNotCall(label) && this.isTalking)
      this.reading.missesDoNotCall = true;
    this.label = label;
    this.reading.heading = label;
    this.isTalking = false;
    this.hasAddress = false;
  }

  private labelBackwards(label: Label, { text, joint }: Part, before: Clause | undefined): void {
    const { clauses } = this.reading;
    const clause = clauses.at(-1);
    const last = clause?.items.at(-1);
    if (!clause || !last || (this.isTalking && joint === 'space')) return this.skip(text, isDoNotCall(label));

    let scope: 'last' | 'all' | undefined = 'all';
    if (before && clause.items.length > 1) {
      const isWithinList = this.parts.at(-1)?.kind === 'doors' || clause.label !== undefined;
      if (joint === 'open' || isWithinList || hasRange(clause.items.slice(0, -1))) scope = 'last';
      else if (isDoNotCall(label)) scope = this.askScope(text, last, clause.items.length);
    }
    // In "spoke to 6, 8 not interested", the first label does not reach the 8.
    if (scope === 'last' && clause.label && !isDoNotCall(clause.label)) clause.items.pop();
    if (scope) clauses.push({ street: clause.street, items: scope === 'all' ? clause.items : [last], label });
    this.isTalking = false;
  }

  private askScope(label: string, last: DoorItem, count: number): 'last' | 'all' | undefined {
    return this.asker.ask({
      id: `scope ${last.text} ${this.line.text}`,
      topic: 'placing',
      title: `Which doors are ${quoted(label)}?`,
      detail: quoted(this.line.text),
      options: { last: `Only ${last.text}`, all: count === 2 ? 'Both' : `All ${count}` },
    });
  }

  private takeName(part: Part, next: Part | undefined, before: Clause | undefined): void {
    const isJoined = part.joint === 'space';
    const leads =
      next?.kind === 'label' ? !next.isAfter : next?.kind === 'doors' && (next.joint !== 'comma' || !before);
    const follows =
      before && (leads ? isJoined && !this.street && next?.joint !== 'colon' : isJoined || !this.street)
        ? before
        : undefined;

    const name = this.places.recognise(
      part.text,
      this.label !== undefined || next?.kind !== 'doors' || next.joint === 'colon',
    );
    if (name.kind === 'street') {
      const isInPassing = !follows && !leads && (this.isTalking || Boolean(name.rest)) && !this.doorsBelow();
      if (isInPassing) return this.skipName(part, next, before);
      if (name.rest) this.skip(name.rest);
      return this.takeStreet(name.street, follows);
    }
    const place = name.kind === 'doubtful' ? this.placeOfName(part, next, leads, follows) : undefined;
    const doors = follows?.items ?? (next?.kind === 'doors' ? next.items : this.doorsBelow()) ?? [];
    const isPlainStreet =
      place !== 'amongDoors' && !this.label && (follows ? hasRange : isWholeStreet)(doors);
    const meaning =
      place && (isPlainStreet ? 'street' : askAboutName(this.asker, part.text, place, this.line.text));

    if (meaning === 'street') this.takeStreet(part.text, follows);
    else if (meaning === 'house') this.takeDoors([{ text: part.text }], part);
    else if (meaning && meaning !== 'none') this.labelOnwards(meaning);
    else this.skipName(part, next, before);
  }

  /** Undefined where it could be neither a street nor a house. */
  private placeOfName(
    { joint }: Part,
    next: Part | undefined,
    leads: boolean,
    follows: Clause | undefined,
  ): NamePlace | undefined {
    if (this.hasAddress && !follows) return undefined;
    if (follows && joint === 'space') {
      return this.street ||
        this.line.isDoorsOnly ||
        (this.hasAddress && POSTCODE.test(follows.items[0]?.text ?? ''))
        ? undefined
        : 'afterDoors';
    }
    if (leads) return 'beforeDoors';
    if (this.parts.length === 1) return this.doorsBelow() && 'aboveDoors';
    const listed = this.reading.clauses.at(-1)?.items.length;
    const isInList =
      joint === 'comma'
        ? listed !== undefined && (listed !== 1 || next?.kind === 'doors')
        : joint === 'colon' && listed === 0;
    const isBeforeStreet =
      next?.kind === 'name' &&
      next.joint === 'comma' &&
      this.parts.at(-1) === next &&
      this.places.recognise(next.text, false).kind === 'street';
    return isInList || isBeforeStreet ? 'amongDoors' : undefined;
  }

  private skipName({ text, joint }: Part, next: Part | undefined, before: Clause | undefined): void {
    const number =
      before && joint === 'space' && this.isPartOfTalk(before) ? before.items.pop()?.text : undefined;
    if (number !== undefined && before?.items.length === 0) this.reading.clauses.pop();
    this.skip(number ? `${number} ${text}` : text, isDoNotCall(this.label) && joint === 'comma');
    // A remark on one door does not end a list: "Spoke: 4 nice lady, 6".
    this.isTalking = !before || number !== undefined || next?.joint !== 'comma';
  }

  /** Whether a clause's last number belongs to the words after it: "3 more to come", "50667 Köln". */
  private isPartOfTalk({ street, items }: Clause): boolean {
    if (items.length > 1 || this.hasAddress) return POSTCODE.test(items.at(-1)?.text ?? '');
    return !street && this.parts.every(({ kind }) => kind !== 'label');
  }

  private takeStreet(name: string, follows: Clause | undefined): void {
    const isNew = !this.places.isStreet(name);
    const street = this.places.learnStreet(bareName(name));
    this.isTalking = false;
    this.hasAddress = follows !== undefined;
    if (!follows) {
      // "Oak Rd 1-9, DNC 7, Ash Close 2-5" goes on to a street that is no do-not-call.
      if (isNew && !this.reading.heading && this.parts[0]?.kind !== 'label') this.label = undefined;
      this.street = street;
      this.reading.clauses.push({ street, items: [] });
    } else if (follows.street && !follows.label && follows.items.length > 1) {
      this.reading.clauses.push({ street, items: follows.items.splice(-1) });
    } else follows.street = street;
  }
}
