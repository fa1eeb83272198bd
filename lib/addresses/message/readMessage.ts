import { mapInSteps, within, type Steps } from '@/lib/basics/steps';

import type { Asker } from '../questions';
import type { LeftOut, Reading } from '../reading';
import { takeTownFromLine } from '../towns';
import { mentionsDoNotCall } from '../words/doNotCall';
import { hintsAtRefusal } from '../words/refusals';
import type { LineReading } from './clause';
import { DoorPlacer, type Statement } from './DoorPlacer';
import { hasRange } from './doubtfulNames';
import { KnownPlaces, type KnownStreet } from './KnownPlaces';
import { LineReader } from './LineReader';
import { filledLines, type Line } from './lines';
import { asOwnMessage, type OwnLine } from './ownMessages';
import { doorItemsIn, partsOf, type DoorItem } from './parts';
import { Sections } from './Sections';
import { titleOf } from './titles';
import { isDoNotCall } from './vocabulary';

const LINES_PER_STEP = 50;
const LINES_SHARE = 0.7;
/** Far more than one street's list, and it bounds the work that a line can cause. */
const LONGEST_LINE = 10_000;
const SAYS_NONE = /\b(?:no|sin|sem) (?:new )?(?:dn|do.not|n[aã]?o )/i;

function bareDoorsIn(line: OwnLine | undefined, places: KnownPlaces): DoorItem[] | undefined {
  const parts = line && !line.street ? partsOf(line.text, places.isStreet) : [];
  const doors = doorItemsIn(parts);
  return doors.length > 0 && parts.every(({ kind }) => kind !== 'name') ? doors : undefined;
}

function readLine(line: Line, below: OwnLine | undefined, places: KnownPlaces, asker: Asker): LineReading {
  const postal = line.isDoorsOnly ? undefined : takeTownFromLine(line.text, asker);
  const text = postal?.rest ?? line.text;
  const reading = new LineReader({ ...line, text }, places, asker, () => bareDoorsIn(below, places)).read();
  return postal?.town ? { ...reading, unused: [...reading.unused, postal.town] } : reading;
}

function unplaced({ at, typed }: Line): LeftOut {
  return { at, text: typed, cause: 'No door could be found for it', isDoNotCall: true };
}

function unusedIn(
  line: Line,
  { clauses, heading, unused, missesDoNotCall }: LineReading,
): LeftOut | undefined {
  const { at, typed, text } = line;
  const rest = unused.join(' … ');
  const speaksOfOne = mentionsDoNotCall(rest)
    ? /\d/.test(rest) || !SAYS_NONE.test(rest)
    : hintsAtRefusal(rest);
  if (missesDoNotCall || speaksOfOne) return unplaced(line);
  if (unused.length === 0) return undefined;
  const isWhole = clauses.length === 0 && !heading && text !== '';
  return {
    at,
    text: isWhole ? typed : rest,
    cause: isWhole ? 'No address' : 'The rest of the line is used',
    isDoNotCall: false,
  };
}

/**
 * A bare number below all the streets need not be on the last, unless each street has its own such lines.
 * And a street that is named only for a do-not-call may be another one, mistyped.
 */
function looseStatements(statements: readonly Statement[], known: readonly KnownStreet[]): Set<Statement> {
  const last = statements.findLastIndex(
    ({ street, label, items }) => street && (!label || items.length === 0),
  );
  const hasOwnLines = statements.slice(0, Math.max(0, last)).some(({ street, label }) => !street && label);
  const flagLines = new Set(statements.filter(({ label }) => isDoNotCall(label)).map(({ line }) => line));
  const listing = statements.filter(
    ({ line, label, items }) => !flagLines.has(line) || (!label && items.length > 1),
  );
  const sure = new Set([...listing.map(({ street }) => street), ...known.map(({ name }) => name)]);
  statements.forEach(({ street, items }) => hasRange(items) && sure.add(street));
  return new Set(
    statements.filter(({ street }, index) => (street ? !sure.has(street) : !hasOwnLines && index > last)),
  );
}

/** `known` are the streets of the territory that it is for. Throws a `FileError` past a limit. */
export function* readMessage(message: string, known: readonly KnownStreet[], asker: Asker): Steps<Reading> {
  const places = new KnownPlaces(known);
  const leftOut: LeftOut[] = [];
  const all = filledLines(message).filter(({ at, typed }) => {
    if (typed.length <= LONGEST_LINE) return true;
    leftOut.push({ at, text: typed, cause: 'The line is too long', isDoNotCall: mentionsDoNotCall(typed) });
    return false;
  });
  const own = asOwnMessage(all, places);
  const title = own ? own.title : titleOf(all, places);
  const lines: readonly OwnLine[] = own?.lines ?? all.filter((line) => line !== title?.line);

  const sections = new Sections(asker);
  const statements: Statement[] = [];
  const reading = mapInSteps([...lines.entries()], LINES_PER_STEP, ([index, line]) => {
    if (line.street !== undefined) {
      sections.close();
      statements.push({ street: places.learnStreet(line.street), items: [], line });
    }
    const said = sections.apply(line, readLine(line, lines[index + 1], places, asker));
    said.clauses.forEach((clause) => statements.push({ ...clause, line }));
    const unused = unusedIn(line, said);
    if (unused) leftOut.push(unused);
  });
  yield* within(0, LINES_SHARE, reading);

  const placer = new DoorPlacer(places, asker);
  const loose = looseStatements(own ? [] : statements, known);
  const placing = mapInSteps(statements, LINES_PER_STEP, (statement) =>
    placer.place(statement, loose.has(statement)),
  );
  yield* within(LINES_SHARE, 1, placing);

  const { streets } = placer.book;
  return {
    territories:
      streets.length > 0
        ? [{ key: '', name: title?.name, number: title?.number, town: title?.town, streets }]
        : [],
    leftOut: [
      ...leftOut,
      ...[...sections.bareHeadings, ...placer.unmarkedLines].map(unplaced),
      ...placer.leftOut,
    ].sort((a, b) => a.at - b.at),
    remarks: [],
  };
}
