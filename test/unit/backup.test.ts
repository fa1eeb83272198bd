import { keepDraft } from '@/lib/actions/drafts';
import { forgetHousehold } from '@/lib/actions/forget';
import { changeSettings, noteBackup, noteExport } from '@/lib/actions/settings';
import { deleteVisit, editVisit, logVisit } from '@/lib/actions/visits';
import { isBackupOverdue, visitsAtStake } from '@/lib/backup/reminder';
import { watchSafetyCopy } from '@/lib/backup/safetyCopy';
import { toInstant } from '@/lib/basics/instants';
import { MAX_FILE_BYTES } from '@/lib/exchange/format';
import { settingsOf } from '@/lib/records/settings';
import type { RecordLists } from '@/lib/records/types';
import { matchReminders } from '@/lib/reminders/matchReminders';
import type { ReminderService } from '@/lib/services/reminders';
import { repositoryWith } from '@/test/support/exchange';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';
import { MemorySafetyCopy } from '@/test/support/MemorySafetyCopy';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady, saveAdding } from '@/test/support/repository';

const DAY = 86_400_000;
const LAST_YEAR = '2026-03-01T10:00:00.000Z';
const knock = (houseId = 'h1') => logVisit(houseId, { outcome: 'not_at_home' });
const idle = () => new Promise(setImmediate);

/** A phone that has just been backed up, with a reminder due tomorrow. */
async function backedUp(records: Partial<RecordLists> = {}) {
  const time = { now: Date.UTC(2027, 0, 1, 9) };
  const clock = () => ++time.now;
  const store = new MemoryStore();
  const returnVisits = [aPerson('h2', { id: 'ann', nextVisitAt: toInstant(time.now + DAY) })];
  const visits = [aVisit('h2', LAST_YEAR, { id: 'old', notes: 'Works nights' }), aVisit('h3', LAST_YEAR)];
  await repositoryWith({ ...elmStreet(), returnVisits, visits, ...records }, store);
  const repository = await openReady(store, { clock });
  await repository.save(noteBackup(toInstant(clock()))).stored;

  const service = { permission: async () => 'granted', scheduled: async () => [], schedule: async () => {} };
  const remind = () =>
    matchReminders(repository, service as unknown as ReminderService, () => toInstant(clock()));
  const isOverdue = () => isBackupOverdue(settingsOf(repository.records), toInstant(clock()));
  return { repository, records: repository.records, store, time, clock, remind, isOverdue };
}

describe('the backup reminder', () => {
  test('comes 7 days after the first change, and only a backup resets it', async () => {
    const { repository, time, clock, isOverdue } = await backedUp();
    time.now += 40 * DAY;
    expect(isOverdue()).toBe(false);
    repository.save(knock());
    time.now += 7 * DAY - 1000;
    repository.save(knock());
    expect(isOverdue()).toBe(false);
    time.now += 1000;
    repository.save(noteExport());
    expect(isOverdue()).toBe(true);
    repository.save(noteBackup(toInstant(clock())));
    expect(isOverdue()).toBe(false);
  });

  test('takes no reminder, draft or setting for a change', async () => {
    const { repository, records, time, remind, isOverdue } = await backedUp();
    await remind();
    expect(records.get('returnVisits', 'ann')?.notificationId).toBeDefined();
    time.now += 2 * DAY;
    await remind();
    expect(records.get('returnVisits', 'ann')?.notificationId).toBeUndefined();
    repository.save(keepDraft({ ownerId: 'h1', form: 'visit' }, { notes: 'Half a th' }));
    repository.save(changeSettings({ theme: 'dark' }));
    time.now += 40 * DAY;
    expect(isOverdue()).toBe(false);
  });

  test('counts each visit logged or edited since the backup, once', async () => {
    const { repository, records, clock } = await backedUp();
    expect(visitsAtStake(records)).toBe(0);
    const [slip] = await saveAdding(repository, 'visits', knock());
    repository.save(logVisit('h4', { outcome: 'conversation', at: LAST_YEAR }));
    repository.save(editVisit('old', { notes: 'Works days' }));
    repository.save(editVisit('old', { requests: 'Large print' }));
    expect(visitsAtStake(records)).toBe(3);
    repository.save(deleteVisit(slip));
    expect(visitsAtStake(records)).toBe(2);
    repository.save(noteBackup(toInstant(clock())));
    expect(visitsAtStake(records)).toBe(0);
    repository.save(changeSettings({ lastBackupAt: undefined }));
    expect(visitsAtStake(records)).toBe(3);
  });
});

describe('the safety copy', () => {
  async function watched(records?: Partial<RecordLists>) {
    const phone = await backedUp(records);
    const copy = new MemorySafetyCopy(phone.clock);
    const failures: boolean[] = [];
    const watch = watchSafetyCopy(phone.repository, copy, phone.clock, ({ hasFailed }) =>
      failures.push(hasFailed),
    );
    const relaunchAndLeave = async () =>
      watchSafetyCopy(await openReady(phone.store.afterRestart()), copy).catchUp();
    return { ...phone, copy, failures, watch, relaunchAndLeave };
  }

  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  test('is renewed once on each day with changes, and again on leaving the app', async () => {
    const { repository, copy, watch, time } = await watched();
    const writes = [];
    for (const days of [0, 0, 1, 0]) {
      time.now += days * DAY;
      await repository.save(knock()).stored;
      await idle();
      writes.push(copy.writes);
    }
    await watch.catchUp();
    await watch.catchUp();
    expect([...writes, copy.writes]).toEqual([1, 1, 2, 2, 3]);
  });

  test('goes with Erase', async () => {
    const { repository, records, copy, watch } = await watched();
    await watch.catchUp();
    await repository.eraseAll();
    await idle();
    expect([copy.file, records.list('settings')]).toEqual([undefined, []]);
  });

  test('is not written again for a launch or a reminder, but is if it has gone', async () => {
    const { copy, watch, time, remind, relaunchAndLeave } = await watched();
    await watch.catchUp();
    await remind();
    time.now += 2 * DAY;
    await remind();
    await watch.catchUp();
    await relaunchAndLeave();
    expect(copy.writes).toBe(1);
    await copy.remove();
    await relaunchAndLeave();
    expect(copy.writes).toBe(2);
  });

  test('catches up after the app was killed with a change in hand', async () => {
    const { repository, copy, watch, relaunchAndLeave } = await watched();
    await watch.catchUp();
    await repository.save(editVisit('old', { notes: 'Works days' })).stored;
    await idle();
    expect(copy.file?.text).toContain('Works nights');
    await relaunchAndLeave();
    expect(copy.file?.text).toContain('Works days');
  });

  test('goes on past the size that an import allows', async () => {
    const notes = '言'.repeat(4000);
    const visits = Array.from({ length: 2800 }, () =>
      aVisit('h1', LAST_YEAR, { notes, interests: notes, requests: notes }),
    );
    const { copy, watch } = await watched({ visits });
    await watch.catchUp();
    expect(Buffer.byteLength(await copy.read())).toBeGreaterThan(MAX_FILE_BYTES);
  });

  test('says when it cannot be renewed, and when it can again', async () => {
    const { copy, watch, failures } = await watched();
    copy.isFull = true;
    await watch.catchUp();
    copy.isFull = false;
    await watch.catchUp();
    expect(failures).toEqual([true, false]);
  });

  test('keeps no forgotten household, even with no room for a new copy', async () => {
    const { repository, copy, watch } = await watched();
    await watch.catchUp();
    copy.isFull = true;
    await repository.save(forgetHousehold('h2')).stored;
    await idle();
    expect(copy.file).toBeUndefined();
  });

  test('needs no timer once the app is left, even in the middle of a slow renewal', async () => {
    const { repository, copy, watch } = await watched();
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'Date'] });
    let slowTime = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (slowTime += 1000));
    await repository.save(editVisit('old', { notes: 'Works days' })).stored;
    await idle();
    expect([copy.writes, jest.getTimerCount()]).toEqual([0, 1]);
    await repository.save(editVisit('old', { notes: 'Retired' })).stored;
    await watch.catchUp();
    expect(copy.file?.text).toContain('Retired');
  });
});
