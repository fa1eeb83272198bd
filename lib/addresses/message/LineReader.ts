import type { Asker } from '../questions';
import { mentionsDoNotCall } from '../words/doNotCall';
import { quoted } from '../words/plain';
import type { Clause, LineReading } from './clause';
import { askAboutName, hasRange, isWholeStreet, type NameMeaning } from './doubtfulNames';
import type { KnownPlaces } from './KnownPlaces';
import type { Line } from './lines';
import {
  bareName,
  clauseOnStreetAfter,
  isPostcode,
  leadsToDoors,
  placeOfName,
  type NameSpot,
} from './nameSpot';
import { partsOf, withLabelsAimed, type DoorItem, type Part } from './parts';
import { isDoNotCall, type Label } from './vocabulary';

const YEAR = /^(?:19|20)\d\d$/;
const PLURAL = /(?:call|dnc)'?s$/i;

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
      const { fresh: before, street, hasAddress } = this;
      const next = this.parts[index + 1];
      this.fresh = undefined;
      if ((part.joint === 'stop' || part.joint === 'close') && !this.reading.heading) this.label = undefined;
      if (part.kind === 'doors') this.takeDoors(part.items, part, next);
      else if (part.kind === 'name') this.takeName({ part, next, before, street, hasAddress });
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
      else if (isDoNotCall(label) && !PLURAL.test(text))
        scope = this.askScope(text, last, clause.items.length);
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

  private takeName(spot: NameSpot): void {
    const { part, next } = spot;
    const follows = clauseOnStreetAfter(spot);
    const mayBeShort = this.label !== undefined || next?.kind !== 'doors' || next.joint === 'colon';
    const name = this.places.recognise(part.text, mayBeShort);

    if (name.kind === 'street') {
      const isInTalk = this.isTalking || Boolean(name.rest);
      if (isInTalk && !follows && !leadsToDoors(spot) && !this.doorsBelow()) return this.skipName(spot);
      if (name.rest) this.skip(name.rest);
      return this.takeStreet(name.street, follows);
    }
    const meaning = name.kind === 'doubtful' ? this.meaningOf(spot, follows) : undefined;
    if (meaning === 'street') this.takeStreet(part.text, follows);
    else if (meaning === 'house') this.takeDoors([{ text: part.text }], part);
    else if (meaning && meaning !== 'none') this.labelOnwards(meaning);
    else this.skipName(spot);
  }

  private meaningOf(spot: NameSpot, follows: Clause | undefined): NameMeaning | undefined {
    const place =
      this.parts.length === 1 ? this.doorsBelow() && 'aboveDoors' : placeOfName(spot, this.places);
    if (!place || (place === 'afterDoors' && this.line.isDoorsOnly)) return undefined;
    const { part, next } = spot;
    const hasStreetful = follows
      ? hasRange(follows.items)
      : isWholeStreet((next?.kind === 'doors' ? next.items : this.doorsBelow()) ?? []);
    if (hasStreetful && place !== 'amongDoors' && !this.label) return 'street';
    return askAboutName(this.asker, part.text, place, this.line.text);
  }

  private skipName({ part: { text, joint }, next, before }: NameSpot): void {
    const number =
      before && joint === 'space' && this.isPartOfTalk(before) ? before.items.pop()?.text : undefined;
    if (number !== undefined && before?.items.length === 0) this.reading.clauses.pop();
    this.skip(number ? `${number} ${text}` : text, isDoNotCall(this.label) && joint === 'comma');
    // A remark on one door does not end a list, as in "Spoke: 4 nice lady, 6", but it may end in its year.
    const isYear = YEAR.test(next?.text ?? '') && before?.items.every((item) => !/\d{4}/.test(item.text));
    this.isTalking = !before || number !== undefined || next?.joint !== 'comma' || isYear === true;
  }

  /** Whether a clause's last number belongs to the words after it: "3 more to come", "50667 Köln". */
  private isPartOfTalk({ street, items }: Clause): boolean {
    if (items.length > 1 || this.hasAddress) return isPostcode(items.at(-1));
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
