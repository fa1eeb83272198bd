import { toInstant } from '@/lib/basics/instants';
import type { Action } from '@/lib/changes/changeSet';
import type { ExportScope } from '@/lib/exchange/export/scope';
import type { ImportAnswers } from '@/lib/exchange/import/planImport';
import { openRepository } from '@/lib/launch/openRepository';
import type { RecordLists } from '@/lib/records/types';
import type { Repository } from '@/lib/storage/repository';

import { exportText, importInto, planOf, repositoryWith } from './exchange';
import { aPerson, aVisit, elmStreet } from './fixtures';
import { steadyClock } from './histories';
import { MemoryStore } from './MemoryStore';
import { nextId } from './repository';

const sharedClock = steadyClock();

/** A phone or tablet with a store and clock of its own. */
export class Device {
  store = new MemoryStore();
  repository!: Repository;

  private constructor(
    readonly clock: () => number,
    readonly newId: () => string,
  ) {}

  static async with(records: Partial<RecordLists> = {}, clock = sharedClock, newId = nextId) {
    const device = new Device(clock, newId);
    await repositoryWith(records, device.store);
    await device.relaunch();
    return device;
  }

  get records() {
    return this.repository.records;
  }

  /** Gives the id of the first record that the last action added. */
  do(...actions: Action[]) {
    const changes = actions.map((action) => this.repository.save(action).changes).at(-1)!;
    return changes.find(({ before }) => !before)?.id ?? '';
  }

  /** Launches again, with the parts that have this prefix failing to read, and keeps what was read. */
  async relaunch(failing?: string) {
    await this.repository?.settled();
    this.store = this.store.afterRestart();
    this.store.faultAt = ({ operation, key }) =>
      operation === 'get' && key?.startsWith(`${failing}:`) ? 'fail' : undefined;
    const launch = await openRepository(this);
    this.store.faultAt = () => undefined;
    if (launch.state === 'newer' || (launch.state === 'damaged' && !failing)) throw new Error(launch.state);
    this.repository =
      launch.state === 'ready' ? launch.repository : await launch.recovery.keep(launch.recovery.readable);
  }

  file(contents: ExportScope['contents'] = 'backup') {
    return exportText(this.records, { contents });
  }

  plan(file: string, answers?: ImportAnswers) {
    return planOf(this.records, file, answers, toInstant(this.clock()));
  }

  import(file: string, answers?: ImportAnswers) {
    return importInto(this.repository, file, answers, toInstant(this.clock()));
  }

  houses(number: string) {
    return this.records.list('houses').filter((house) => house.number === number);
  }
}

/** Both hold 1 to 21 Elm Street, and Tom at number 1 with one call. */
export function twoDevices() {
  const records = {
    ...elmStreet(21),
    returnVisits: [aPerson('h1', { id: 'tom', personLabel: 'Tom', requests: 'A tract' })],
    visits: [
      aVisit('h1', '2026-06-01T10:00:00.000Z', {
        id: 'call',
        returnVisitId: 'tom',
        outcome: 'conversation',
        notes: 'Works nights',
      }),
    ],
  };
  return Promise.all([Device.with(records), Device.with(records)]);
}
