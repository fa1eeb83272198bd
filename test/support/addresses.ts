import { isAddressList, readListFile } from '@/lib/addresses/files/readListFile';
import type { ListChoices } from '@/lib/addresses/choices';
import { previewList, type ListPreview } from '@/lib/addresses/previewList';
import { answerTo } from '@/lib/addresses/questions';
import type { ListSource } from '@/lib/addresses/source';
import { finish } from '@/lib/basics/steps';
import { houseLabel } from '@/lib/places/address';
import type { Records } from '@/lib/records/records';
import type { House } from '@/lib/records/types';
import type { Repository } from '@/lib/storage/repository';

import { testFile } from './fixtures';
import { nextId } from './repository';

const LIST_NOW = '2027-01-07T10:00:00.000Z';

function asUtf8(bytes: Uint8Array) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

/** By the same steps as the Import button. */
export async function listFile(content: string | Uint8Array, name = 'list.csv') {
  const bytes = new Uint8Array(Buffer.from(content));
  if (!isAddressList(name, asUtf8(bytes))) throw new Error(`${name} is not taken for an address list`);
  return readListFile({ name, size: bytes.length, bytes: async () => bytes }, asUtf8(bytes));
}

export function caseFile(name: string) {
  return listFile(testFile('cases', 'addresses', name), name);
}

/** With every territory ticked, unless the choices say which. */
export function previewOf(records: Records, source: ListSource, some: Partial<ListChoices> = {}) {
  const context = { now: LIST_NOW, newId: nextId };
  const choices = { answers: {}, ...some };
  const first = finish(previewList(records, { source, choices }, context));
  if (first.territories.length < 2) return first;
  const ticked = some.ticked ?? first.territories.map(({ key }) => key);
  return finish(previewList(records, { source, choices: { ...choices, ticked } }, context, first));
}

export function openQuestions({ questions, choices }: ListPreview) {
  return questions.filter((question) => answerTo(question, choices.answers) === undefined);
}

/** Gives these answers to the open questions, in turn. */
export function answering(records: Records, preview: ListPreview, ...answers: string[]): ListPreview {
  return answers.reduce((before, answer) => {
    const all = { ...before.choices.answers, [openQuestions(before)[0].id]: answer };
    return previewOf(records, before.source, { ...before.choices, ticked: undefined, answers: all });
  }, preview);
}

export async function importList(repository: Repository, preview: ListPreview) {
  expect(Object.values(preview.problems).filter(Boolean)).toEqual([]);
  const { changes, stored } = repository.importTree(preview.merge);
  await stored;
  return changes;
}

/** A do-not-call has a star. */
export function doorText(house: House) {
  return houseLabel(house) + (house.doNotCall ? '*' : '');
}

/** "Oak Rd: 1, 3*, 5 not_at_home" for each street. */
export function streetsOf({ taken }: ListPreview) {
  return taken
    .flatMap(({ streets }) => streets)
    .map(({ street, doors }) => {
      const texts = doors.map(({ house, visits }) =>
        [doorText(house), ...visits.map(({ outcome }) => outcome)].join(' '),
      );
      return `${street.name}: ${texts.join(', ')}`;
    });
}
