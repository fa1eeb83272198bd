import { FIELDS } from '@/lib/records/fields/table';

import type { ListedTerritory } from '../reading';
import { plain } from '../words/plain';
import { splitTitle } from '../words/splitTitle';
import type { KnownPlaces } from './KnownPlaces';
import type { Line } from './lines';
import { partsOf } from './parts';
import { TERRITORY_NUMBER, TERRITORY_WORD } from './vocabulary';

export interface Title extends Pick<ListedTerritory, 'name' | 'number' | 'town'> {
  /** The line that says this and nothing else. */
  line?: Line;
}

const NUMBERED = new RegExp(`\\b${TERRITORY_NUMBER}`);
const NAMED = new RegExp(`^${TERRITORY_WORD} ?: ?(?=.)`);
const OPENING_LINES = 3;

function numberedTitle(line: Line, places: KnownPlaces): Title | undefined {
  const match = NUMBERED.exec(plain(line.text));
  if (!match) return undefined;
  const end = match.index + match[0].length;
  const number = line.text.slice(end - (match[1] ?? '').length, end);
  const [name, ...more] = partsOf(line.text.slice(end), places.isStreet);
  if (match.index > 0 || more.length > 0) return { number };
  if (!name) return { number, line };
  return name.kind === 'name' && places.recognise(name.text, false).kind === 'doubtful'
    ? { name: name.text, number, line }
    : { number };
}

/** "North 4" on top of a message is a territory, though further down it could be a door. */
function openingTitle([line, next]: readonly Line[], places: KnownPlaces): Title | undefined {
  if (!line || !next || line.text.length > FIELDS.territories.name.max) return undefined;
  const prefix = NAMED.exec(plain(line.text))?.[0] ?? '';
  const title = { ...splitTitle(line.text.slice(prefix.length).replace(/:$/, '')), line };
  const [name, doors, ...more] = partsOf(title.name, places.isStreet);
  const isOneNumber =
    !doors || (doors.kind === 'doors' && doors.joint === 'space' && /^\d+$/.test(doors.text));
  if (name?.kind !== 'name' || !isOneNumber || more.length > 0) return undefined;
  if (prefix) return title;
  if (places.recognise(name.text, false).kind !== 'doubtful') return undefined;
  const below = partsOf(next.text, places.isStreet).find(({ kind }) => kind === 'name');
  return title.number || (below && plain(below.text) !== plain(name.text)) ? title : undefined;
}

/** What a message says of its territory, if anything. */
export function titleOf(lines: readonly Line[], places: KnownPlaces): Title | undefined {
  const numbered = lines.slice(0, OPENING_LINES).map((line) => numberedTitle(line, places));
  return numbered.find(Boolean) ?? openingTitle(lines, places);
}
