import * as fc from 'fast-check';

import { deletePlace } from '@/lib/actions/deletePlace';
import { clearDoNotCall, setDoNotCall } from '@/lib/actions/doNotCall';
import { keepDraft } from '@/lib/actions/drafts';
import { addHouses, editHouse } from '@/lib/actions/houses';
import {
  addReturnVisit,
  closeReturnVisit,
  deleteReturnVisit,
  editReturnVisit,
  moveReturnVisit,
  reopenReturnVisit,
} from '@/lib/actions/returnVisits';
import { addStreet, moveStreet, editStreet } from '@/lib/actions/streets';
import { setArchived, saveTerritory, startCampaign } from '@/lib/actions/territories';
import { deleteVisit, editVisit, logVisit } from '@/lib/actions/visits';
import { toInstant } from '@/lib/basics/instants';
import { sortedBy } from '@/lib/basics/text';
import type { Action } from '@/lib/changes/changeSet';
import { InputError } from '@/lib/records/limits';
import type { Records } from '@/lib/records/records';
import { OUTCOMES, type Collection, type RecordOf } from '@/lib/records/types';
import type { Repository } from '@/lib/storage/repository';

import { MemoryStore } from './MemoryStore';
import { openReady } from './repository';

const SEEDED = { seed: Number(process.env.SEED ?? 20270107) };

/** `RUNS=20` makes every property try twenty times as many cases. */
export const runs = (count: number) => ({ ...SEEDED, numRuns: count * Number(process.env.RUNS ?? 1) });

/** Marks every piece of text about a person. */
export const SECRET = 'SECRET';

const KINDS = [
  ...['territory', 'street', 'houses', 'houses', 'visit', 'visit', 'visit', 'call', 'person', 'person'],
  ...[
    'editTerritory',
    'editStreet',
    'moveStreet',
    'renumber',
    'editVisit',
    'editPerson',
    'move',
    'close',
    'reopen',
  ],
  ...['flag', 'clearFlag', 'campaign', 'archive', 'draft'],
  ...['deleteVisit', 'deletePerson', 'deleteHouse', 'deleteAbove'],
];

export interface Deed {
  kind: string;
  /** Chooses the record to act on. */
  target: number;
  /** Chooses the values. Few names, so that devices often pick the same ones. */
  variant: number;
}

export const anyDeed = fc.noBias(
  fc.record({ kind: fc.constantFrom(...KINDS), target: fc.nat(999), variant: fc.nat(59) }),
);

/** Something that a user might do next, or undefined if there is nothing to do it to. */
function actionFor(
  records: Records,
  { kind, target, variant }: Deed,
  noteLength: number,
): Action | undefined {
  const any = <C extends Collection>(collection: C): RecordOf[C] | undefined =>
    sortedBy(records.list(collection), ({ id }) => id)[target % records.list(collection).length];
  const [territory, street, house, visit, person] = [
    any('territories'),
    any('streets'),
    any('houses'),
    any('visits'),
    any('returnVisits'),
  ] as const;
  const name = ['North', ' north', 'South', 'East'][variant % 4];
  const text = (field: string) =>
    variant % 7 === 0 ? '' : `${SECRET} ${field} ${variant} 😀\n`.padEnd(noteLength, 'あ');
  const wishes = { interests: text('interests'), requests: text('requests') };
  const said = { outcome: OUTCOMES[variant % 5], notes: text('notes'), ...wishes };
  const about = {
    personLabel: `${SECRET} person ${variant}`,
    ...wishes,
    nextVisitAt: toInstant(Date.UTC(2031, 0, variant)),
    lat: 51.98765,
    lng: variant,
  };
  const number = {
    number: ['1', '2a', '2A ', 'Barn'][variant % 4],
    unit: variant % 3 === 0 ? '1' : undefined,
  };

  const actions: Record<string, Action | undefined> = {
    territory: saveTerritory({ name, notes: text('territory') }),
    street: territory && addStreet(territory.id, name),
    houses: street && addHouses(street.id, [number, { number: '3' }]),
    visit: house && logVisit(house.id, said, { closeReturnVisits: variant > 30 }),
    call: person && logVisit(person.houseId, { ...said, returnVisitId: person.id }),
    person: house && addReturnVisit(house.id, about, visit?.id),
    editTerritory:
      territory && saveTerritory({ name, town: 'Eastwick', notes: text('territory') }, territory.id),
    editStreet: street && editStreet(street.id, { name }),
    moveStreet: street && moveStreet(street.id, variant % 2 ? 1 : -1),
    renumber: house && editHouse(house.id, number),
    editVisit: visit && editVisit(visit.id, said),
    editPerson: person && editReturnVisit(person.id, variant % 2 ? about : wishes),
    move: person && house && moveReturnVisit(person.id, variant % 5 ? house.id : undefined),
    close: person && closeReturnVisit(person.id),
    reopen: person && reopenReturnVisit(person.id),
    flag: house && setDoNotCall(house.id),
    clearFlag: house && clearDoNotCall(house.id),
    campaign: territory && startCampaign([territory.id]),
    archive: territory && setArchived(territory.id, !territory.archived),
    draft: house && keepDraft({ ownerId: house.id, form: 'visit' }, { notes: text('draft') }),
    deleteVisit: visit && deleteVisit(visit.id),
    deletePerson: person && deleteReturnVisit(person.id, { eraseCallText: variant % 2 === 0 }),
    deleteHouse: house && deletePlace('houses', house.id),
    deleteAbove:
      street &&
      (variant % 2 ? deletePlace('streets', street.id) : deletePlace('territories', street.territoryId)),
  };
  return actions[kind];
}

/** Undefined if the deed had no target, or was refused as a repeated name. */
export function perform(repository: Repository, deed: Deed, noteLength = 0) {
  const action = actionFor(repository.records, deed, noteLength);
  try {
    return action && repository.save(action);
  } catch (error) {
    if (error instanceof InputError) return undefined;
    throw error;
  }
}

/** Enough for the other deeds to have something to act on. */
export const FIRST_DEEDS: Deed[] = ['territory', 'street', 'houses', 'person', 'call'].map((kind) => ({
  kind,
  target: 0,
  variant: 1,
}));

export function anyHistory(maxLength: number) {
  return fc.array(anyDeed, { maxLength, size: 'max' }).map((deeds) => [...FIRST_DEEDS, ...deeds]);
}

/** A second passes at each reading. */
export function steadyClock(start = Date.UTC(2027, 0, 7)) {
  let time = start;
  return () => (time += 1000);
}

export async function afterHistory(history: Deed[], store = new MemoryStore(), noteLength = 0) {
  const repository = await openReady(store, { clock: steadyClock() });
  for (const deed of history) await perform(repository, deed, noteLength)?.stored;
  return repository;
}
