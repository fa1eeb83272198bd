import { nameKey } from '@/lib/basics/text';

import type { Asker } from '../questions';
import { quoted } from '../words/plain';
import type { DoorItem } from './parts';

const NEITHER = { none: 'Leave out' };
const LABELS = { flag: 'Do not call', not_at_home: 'Not at home', conversation: 'Spoke' };

/** What a name that we do not know could be, by where it stands. */
const OPTIONS = {
  beforeDoors: { street: 'A street', ...LABELS, ...NEITHER },
  aboveDoors: { street: 'A street', house: 'A house', ...LABELS, ...NEITHER },
  afterDoors: { street: 'A street', ...NEITHER },
  amongDoors: { house: 'A house', ...NEITHER },
};

export type NamePlace = keyof typeof OPTIONS;
export type NameMeaning = keyof (typeof OPTIONS)['aboveDoors'];

const DOORS_OF_A_STREET = 4;

export function hasRange(items: readonly DoorItem[]): boolean {
  return items.some(({ range }) => range && range.from < range.to);
}

/** So many doors that whatever heads them is taken for their street. */
export function isWholeStreet(items: readonly DoorItem[]): boolean {
  return items.length >= DOORS_OF_A_STREET || hasRange(items);
}

export function askAboutName(
  asker: Asker,
  name: string,
  place: NamePlace,
  line: string,
): NameMeaning | undefined {
  return asker.ask<NameMeaning>({
    id: `${place} ${nameKey(name)}`,
    topic: place === 'amongDoors' ? 'house' : 'name',
    title: `What is ${quoted(name)}?`,
    detail: line === name ? undefined : quoted(line),
    options: OPTIONS[place],
  });
}
