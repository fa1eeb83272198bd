import { mentionsDoNotCall } from '../words/doNotCall';
import { splitTitle } from '../words/splitTitle';
import { looksLikeStreet } from '../words/streets';
import { hasRange } from './doubtfulNames';
import type { KnownPlaces } from './KnownPlaces';
import type { Line } from './lines';
import { doorItemsIn, onlyDoorsIn, partsOf } from './parts';
import type { Title } from './titles';
import { unquoted } from './tokens';
import { isSignOff } from './vocabulary';

// In Doorbook's own messages a line's place says what it is, so any name at all is read back as it was.

/** A line whose street, if it has one, is beyond doubt. Its text is what remains to be read. */
export interface OwnLine extends Line {
  street?: string;
}

export interface OwnMessage {
  title?: Title;
  lines: OwnLine[];
}

const REQUEST = /^Please fill in and send back\.?$/i;
const FIRST_REPLY_LINE = /^(?:Do not call|Not at home):/i;
const LAST_REPLY_LINE = /^New do not call:/i;
const REPLY_LINE = /^(?:(?:New )?do not call|Not at home|Spoke):/i;
const STREET_LINE = /^("(?:[^"]|"")+"|[^:"]+):(?: (.*))?$/;
const NAME = '(?:\\w+|"(?:[^"]|"")+")';
const WRITTEN_DOOR = new RegExp(`^${NAME}(?: unit ${NAME})?$`);
const NOT_AT_HOME_TITLE = /^Not at home: (.+)$/i;
const TRIED = /^(.+?) \(tried [^)]*\)(.*)$/i;
const NONE = /^None(?: on .+)?$/i;
const FLAGS_HEADING = /^Do not call:$/i;

function streetName(text: string): string {
  return (/^".+"$/.test(text) && unquoted(text)) || text;
}

function asStreetLine(line: Line): OwnLine | undefined {
  const [, name, doors = ''] = STREET_LINE.exec(line.typed) ?? [];
  return name === undefined || REPLY_LINE.test(line.typed)
    ? undefined
    : { ...line, street: streetName(name.trim()), text: doors, isDoorsOnly: true };
}

function asPartnerMessage(lines: readonly Line[]): OwnMessage | undefined {
  const request = lines.findIndex(({ text }) => REQUEST.test(text));
  if (request < 0 && !lines.some(({ text }) => LAST_REPLY_LINE.test(text))) return undefined;
  const title = lines[request - 1];
  const read = lines.map((line, index) => {
    const startsBlock =
      line.followsGap || index === request + 1 || LAST_REPLY_LINE.test(lines[index - 1]?.text ?? '');
    const street =
      startsBlock && FIRST_REPLY_LINE.test(lines[index + 1]?.text ?? '') ? asStreetLine(line) : undefined;
    const text = line.typed.includes('"') ? line.typed : line.text;
    return street ?? (REPLY_LINE.test(text) ? { ...line, text, isDoorsOnly: true } : line);
  });
  return {
    title: title && splitTitle(title.typed),
    lines: read.filter((_line, index) => index !== request && index !== request - 1),
  };
}

/** Release 1.0 wrote "5-7" and "Rose Cottage" without quotes. */
function asOneDoor(label: string): string {
  if (label.includes('"') && WRITTEN_DOOR.test(label)) return label;
  const [, number = label, unit] = /^(.+) unit (.+)$/i.exec(label) ?? [];
  const quote = (text: string): string => `"${text.replace(/["“”„«»]/g, '""')}"`;
  return unit === undefined ? quote(number) : `${quote(number)} unit ${quote(unit)}`;
}

function flaggedLines(lines: readonly Line[], places: KnownPlaces): OwnLine[] {
  const isInParagraphs = lines[0]?.followsGap && lines[1]?.followsGap === false;
  const isStreet = ({ typed, followsGap }: Line, index: number): boolean =>
    index === 0 ||
    (isInParagraphs
      ? followsGap
      : !/^[\d"]/.test(typed) && (places.isStreet(typed) || looksLikeStreet(typed)));
  return lines.map((line, index) => {
    const next = lines[index + 1];
    if (isSignOff(line.text) && !next) return line;
    if (!isStreet(line, index))
      return { ...line, text: `Do not call: ${asOneDoor(line.typed)}`, isDoorsOnly: true };
    return next && !isStreet(next, index + 1) ? { ...line, street: streetName(line.typed), text: '' } : line;
  });
}

function asNotAtHomeList(lines: readonly Line[], places: KnownPlaces): OwnMessage | undefined {
  const top = lines.findIndex(({ typed }) => NOT_AT_HOME_TITLE.test(typed));
  const first = lines.findIndex(({ typed }) => TRIED.test(typed) || NONE.test(typed));
  if (top < 0 || first <= top) return undefined;
  const start = TRIED.test(lines[first]?.typed ?? '') ? Math.max(first - 1, top + 1) : first;
  const heading = lines.findIndex(({ typed }, index) => index > first && FLAGS_HEADING.test(typed));

  const tried = lines
    .slice(start, heading < 0 ? undefined : heading)
    .flatMap((line, index, all): OwnLine | [] => {
      const [, label, added = ''] = TRIED.exec(line.typed) ?? [];
      if (label !== undefined) return { ...line, text: asOneDoor(label) + added };
      const isStreet =
        TRIED.test(all[index + 1]?.typed ?? '') && (line.followsGap || !mentionsDoNotCall(line.text));
      if (isStreet) return { ...line, street: streetName(line.typed), text: '' };
      return NONE.test(line.typed) ? [] : line;
    });
  const [town, ...others] = lines.slice(top + 1, start);
  return {
    title: { ...splitTitle(NOT_AT_HOME_TITLE.exec(lines[top]?.typed ?? '')?.[1] ?? ''), town: town?.typed },
    lines: [
      ...lines.slice(0, top),
      ...others,
      ...tried,
      ...(heading < 0 ? [] : flaggedLines(lines.slice(heading + 1), places)),
    ],
  };
}

/** "Oak Rd 1, 3" on top is one more street, and "Yew Hill" or "North 4" a title. */
function isBareTitle(text: string, places: KnownPlaces): boolean {
  const parts = partsOf(text, places.isStreet);
  const doors = doorItemsIn(parts);
  if (text.includes(':') || parts.some(({ kind }) => kind === 'label') || doors.length > 1 || hasRange(doors))
    return false;
  if (/^(?:territory )?\d+$/i.test(text)) return true;
  const { kind } = places.recognise(text, false);
  return kind === 'street' ? doors.length === 0 : kind === 'doubtful';
}

/** A title, and then a paragraph of one line for each street. */
function asChosenDoors([first, ...rest]: readonly Line[], places: KnownPlaces): OwnMessage | undefined {
  if (!first || rest.length === 0 || !rest.every(({ followsGap }) => followsGap)) return undefined;
  const title = splitTitle(first.typed);
  const lines = rest
    .flatMap((line) => asStreetLine(line) ?? [])
    .filter(
      ({ street = '', text }) =>
        onlyDoorsIn(text) &&
        !mentionsDoNotCall(street) &&
        partsOf(street, places.isStreet).at(-1)?.kind !== 'label',
    );
  return lines.length === rest.length && (title.number || isBareTitle(title.name, places))
    ? { title, lines }
    : undefined;
}

export function asOwnMessage(lines: readonly Line[], places: KnownPlaces): OwnMessage | undefined {
  return asPartnerMessage(lines) ?? asNotAtHomeList(lines, places) ?? asChosenDoors(lines, places);
}
