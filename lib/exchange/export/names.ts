import { nameKey } from '@/lib/basics/text';
import { localDay } from '@/lib/format/localTime';
import { joinTitle } from '@/lib/places/address';
import { territoriesNamed } from '@/lib/places/identity';
import { FIELDS } from '@/lib/records/fields/table';
import { mustGet, type Records } from '@/lib/records/records';
import type { Territory } from '@/lib/records/types';
import type { FileFormat } from '@/lib/services/files';

import type { ExportOptions } from './scope';

const MAX_SLUG_LENGTH = 40;
/** Less, so that a whole name of three-byte letters stays within a file system's 255 bytes. */
const MAX_TOWN_LENGTH = 10;
/** All but letters and digits of any script: separators, dots, controls, direction marks, symbols and emoji. */
const UNSAFE_IN_NAMES = /[^a-z0-9\u00c0-\u061b\u061d-\u1fff\u3040-\ud7a3]+/g;

/** Among all on the phone, so that two which are exported one after the other can be told apart too. */
function namesakesOf(records: Records, { id, name }: Territory): Territory[] {
  return territoriesNamed(records, name).filter((other) => other.id !== id);
}

/** "Territory 12" needs no "No. 12", unless it has a namesake. "Mill Road 4" does, or it would read as a door. */
function numberIfNeeded(records: Records, territory: Territory): string | undefined {
  const { name, number } = territory;
  const isNamedByNumber = /^territory (\d+)$/i.exec(name)?.[1] === number;
  return isNamedByNumber && namesakesOf(records, territory).length === 0 ? undefined : number;
}

/** For text that Doorbook may read back. */
export function writtenTitle(records: Records, territory: Territory): string {
  return joinTitle(territory.name, numberIfNeeded(records, territory));
}

function townIfNeeded(records: Records, territory: Territory): string | undefined {
  const hasTwin = namesakesOf(records, territory).some(
    ({ number }) => nameKey(number) === nameKey(territory.number),
  );
  return hasTwin ? territory.town : undefined;
}

/** The name alone, unless another territory has it too. Then the number follows, and failing that the town. */
export function distinctName(records: Records, territory: Territory): string {
  if (namesakesOf(records, territory).length === 0) return territory.name;
  const town = townIfNeeded(records, territory);
  return writtenTitle(records, territory) + (town ? ` (${town})` : '');
}

function slugOf(text = '', maxLength = MAX_SLUG_LENGTH): string {
  const words = text.normalize('NFKC').toLowerCase().replace(UNSAFE_IN_NAMES, ' ').trim();
  return words.slice(0, maxLength).trim().replace(/ /g, '-');
}

function scopeWords(records: Records, { territoryId, contents, purpose }: ExportOptions): string[] {
  // A file's name shows in chats and notifications, so it never names the person.
  if (contents === 'person') return ['return-visit'];
  if (territoryId === undefined) return [purpose ?? (contents === 'backup' ? 'backup' : 'all-territories')];
  const territory = mustGet(records, 'territories', territoryId);
  const number = slugOf(numberIfNeeded(records, territory), FIELDS.territories.number.max);
  return [
    slugOf(territory.name) || 'territory',
    number && `no-${number}`,
    slugOf(townIfNeeded(records, territory), MAX_TOWN_LENGTH),
    purpose ?? '',
  ];
}

/** "doorbook-north-4-no-12-with-notes-2027-01-07.csv". */
export function fileName(records: Records, format: FileFormat, options: ExportOptions): string {
  const { contents, now } = options;
  const warning = contents === 'with_notes' || contents === 'person' ? 'with-notes' : '';
  const words = ['doorbook', ...scopeWords(records, options), warning, localDay(now)];
  return `${words.filter(Boolean).join('-')}.${format}`;
}
