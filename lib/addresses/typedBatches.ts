import { plainDigits } from '@/lib/basics/text';
import { counted, countedRecords } from '@/lib/format/words';
import { floorsOfUnits, rangeOfHouses, rangeOfUnits } from '@/lib/places/houseBatches';
import { InputError } from '@/lib/records/limits';
import type { Draft, HouseNumber } from '@/lib/records/types';

import type { Answers } from './questions';
import { checkedHouseList } from './readHouseList';

// The form for adding houses has three tabs. Each keeps its own text, and all that are filled in are added.

export const BLANK_TEXTS = {
  flats: { building: '', firstUnit: '', lastUnit: '', floors: '', doors: '' },
  list: { list: '' },
  range: { from: '', to: '' },
};

export type AddMethod = keyof typeof BLANK_TEXTS;

export const ALL_BLANK = { ...BLANK_TEXTS.flats, ...BLANK_TEXTS.list, ...BLANK_TEXTS.range };

export interface BatchValues extends Record<keyof typeof ALL_BLANK, string> {
  method: AddMethod;
  step: '1' | '2';
  numbering: 'run' | 'floors';
  marking: 'numbers' | 'letters';
  groundFloor: 'on' | 'off';
}

export function methodsFilledIn(values: BatchValues): AddMethod[] {
  return (Object.keys(BLANK_TEXTS) as AddMethod[]).filter((method) =>
    Object.keys(BLANK_TEXTS[method]).some((name) => values[name as keyof BatchValues].trim() !== ''),
  );
}

/** Throws an `InputError` unless that tab's text makes sense. */
export function batchOf(method: AddMethod, values: BatchValues, answers?: Answers): HouseNumber[] {
  if (method === 'list') return checkedHouseList(values.list, answers);
  if (method === 'range') return rangeOfHouses({ ...values, step: values.step === '2' ? 2 : 1 });
  const flats = {
    ...values,
    isLettered: values.marking === 'letters',
    hasGroundFloor: values.groundFloor === 'on',
  };
  return values.numbering === 'floors' ? floorsOfUnits(flats) : rangeOfUnits(flats);
}

/** Parts the houses that were asked for one by one from those that a range, in a list too, merely covers. */
export function splitBatch(
  method: AddMethod,
  { list }: BatchValues,
  numbers: readonly HouseNumber[],
): Record<'named' | 'covered', HouseNumber[]> {
  const words = new Set(method === 'list' ? plainDigits(list).split(/[\s,;，、؛،]+/) : []);
  const isCovered = ({ number, unit }: HouseNumber): boolean =>
    !unit && /^\d+$/.test(number) && !words.has(number);
  return { named: numbers.filter((number) => !isCovered(number)), covered: numbers.filter(isCovered) };
}

/** "5 houses: 1, 3, 5 … 9", or nothing while the text makes no sense yet. */
export function describeBatch(method: AddMethod, values: BatchValues, answers?: Answers): string | undefined {
  try {
    const labels = batchOf(method, values, answers).map(({ number, unit }) => unit ?? number);
    const count =
      method === 'flats' ? counted(labels.length, 'flat') : countedRecords(labels.length, 'houses');
    return `${count}: ${labels.length > 5 ? `${labels.slice(0, 3).join(', ')} … ${labels.at(-1)}` : labels.join(', ')}`;
  } catch (error) {
    if (error instanceof InputError) return undefined;
    throw error;
  }
}

/** Release 1.0's drafts have no `marking`, and hold a run of flats in the range's two fields. */
export function withUnitsApart(draft: Draft['values'], openedAs: AddMethod): Draft['values'] {
  const { from, to, ...rest } = draft;
  const holdsUnits = !draft.marking && (draft.method ?? openedAs) === 'flats' && (from || to);
  return holdsUnits ? { ...rest, firstUnit: from ?? '', lastUnit: to ?? '' } : draft;
}
