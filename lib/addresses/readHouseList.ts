import { FileError } from '@/lib/exchange/format';
import { countedRecords } from '@/lib/format/words';
import { listOfHouses } from '@/lib/places/houseBatches';
import { InputError, MAX_HOUSES_AT_ONCE, refuseIfAny } from '@/lib/records/limits';
import type { HouseNumber } from '@/lib/records/types';

import { expandItems } from './message/expandItems';
import { onlyDoorsIn, type DoorItem } from './message/parts';
import { answerTo, Asker, type Answers, type Question } from './questions';
import { quoted, tidy } from './words/plain';

export interface HouseList {
  houses: HouseNumber[];
  questions: readonly Question[];
  /** Why it cannot be added yet. */
  problem?: string;
}

const ENTRY = /[^,;\n]+/g;
const PLAIN_NUMBERS = /^\d+[a-z]?(?: \d+[a-z]?)+$/i;

function itemsOf(list: string): DoorItem[] {
  // Parted first, since a long run of them is no house's name and must not be refused as one.
  const parted = (entry: string): string => (PLAIN_NUMBERS.test(entry) ? entry.replaceAll(' ', ',') : entry);
  const entries = listOfHouses(list.replace(ENTRY, (entry) => parted(tidy(entry))));
  return entries.flatMap(({ number }) => onlyDoorsIn(number) ?? { text: number });
}

/** One street's houses, as typed. Unlike in a message, any words between commas are a house's name. */
export function readHouseList(list: string, answers: Answers): HouseList {
  const asker = new Asker(answers);
  const houses: HouseNumber[] = [];
  try {
    for (const house of expandItems(itemsOf(list), { asker, isKnown: () => false, asksAlways: true })) {
      if (houses.push(house) > MAX_HOUSES_AT_ONCE) {
        throw new InputError({
          list: `Add at most ${countedRecords(MAX_HOUSES_AT_ONCE, 'houses')} at a time.`,
        });
      }
    }
  } catch (error) {
    if (!(error instanceof InputError || error instanceof FileError)) throw error;
    return { houses: [], questions: asker.questions, problem: error.message };
  }
  const open = asker.questions.find((question) => answerTo(question, answers) === undefined);
  return { houses, questions: asker.questions, problem: open && `Choose what ${quoted(open.title)} means` };
}

/** Throws an `InputError` for the field `list`, unless it can be added. */
export function checkedHouseList(list: string, answers: Answers = {}): HouseNumber[] {
  const { houses, problem } = readHouseList(list, answers);
  refuseIfAny({ list: problem });
  return houses;
}
