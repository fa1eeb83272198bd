import { addHouses } from '@/lib/actions/houses';
import { addStreet } from '@/lib/actions/streets';
import { saveTerritory } from '@/lib/actions/territories';
import { sortedBy } from '@/lib/basics/text';
import type { Action } from '@/lib/changes/changeSet';
import { openRepository, type OpenOptions } from '@/lib/launch/openRepository';
import type { Records } from '@/lib/records/records';
import { COLLECTIONS } from '@/lib/records/tree';
import type { AnyRecord, Collection } from '@/lib/records/types';
import { addedIds, type Repository } from '@/lib/storage/repository';

import { MemoryStore } from './MemoryStore';

let idsMade = 0;

export function nextId() {
  return `00000000-0000-4000-9000-${String(++idsMade).padStart(12, '0')}`;
}

export async function openReady(store = new MemoryStore(), options: Partial<OpenOptions> = {}) {
  const launch = await openRepository({ store, newId: nextId, ...options });
  if (launch.state !== 'ready') throw new Error(`The store opened as ${launch.state}`);
  return launch.repository;
}

/** Saves, waits for the write, and gives the ids that it added to a collection. */
export async function saveAdding(repository: Repository, collection: Collection, action: Action) {
  const receipt = repository.save(action);
  await receipt.stored;
  return addedIds(receipt, collection) as [string, ...string[]];
}

export async function setUpStreet(repository: Repository, numbers = ['1', '3', '5'], name = 'North 4') {
  const [territoryId] = await saveAdding(repository, 'territories', saveTerritory({ name }));
  const [streetId] = await saveAdding(repository, 'streets', addStreet(territoryId, 'Elm Street'));
  const houses = numbers.map((number) => ({ number }));
  return {
    territoryId,
    streetId,
    houseIds: await saveAdding(repository, 'houses', addHouses(streetId, houses)),
  };
}

/** The records as plain data in a fixed order, for comparing. */
export function snapshot(records: Records, collections: readonly Collection[] = COLLECTIONS) {
  const lists = collections.map((name) => [name, sortedBy<AnyRecord>(records.list(name), ({ id }) => id)]);
  return JSON.parse(JSON.stringify(Object.fromEntries(lists)));
}
