import type { Action } from '@/lib/changes/changeSet';
import { mustGet } from '@/lib/records/records';
import type { RecordLists, ReturnVisit } from '@/lib/records/types';

import { repositoryWith } from './exchange';
import { aPerson, elmStreet } from './fixtures';
import { MemoryStore } from './MemoryStore';
import { openReady } from './repository';

/** "01-14 10:00" in 2027, when 7 January is a Thursday. */
export function at(dayAndTime: string) {
  return `2027-${dayAndTime.replace(' ', 'T')}:00.000Z`;
}

/** Elm Street, with Tom at number 3. */
export function tomsStreet(details: Partial<ReturnVisit> = {}) {
  return { ...elmStreet(), returnVisits: [aPerson('h3', { id: 'tom', personLabel: 'Tom', ...details })] };
}

/** Those records in a repository whose clock each save can set. */
export async function withTom(details: Partial<ReturnVisit> = {}, more: Partial<RecordLists> = {}) {
  const store = new MemoryStore();
  await repositoryWith({ ...tomsStreet(details), ...more }, store);
  let time = Date.parse(at('01-07 08:00'));
  const repository = await openReady(store, { clock: () => time });
  return {
    repository,
    records: repository.records,
    tom: () => mustGet(repository.records, 'returnVisits', 'tom'),
    save: (action: Action, now?: string) => {
      time = now ? Date.parse(now) : time + 1000;
      return repository.save(action);
    },
  };
}
