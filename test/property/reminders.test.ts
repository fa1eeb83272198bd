import * as fc from 'fast-check';

import { editReturnVisit } from '@/lib/actions/returnVisits';
import { toInstant } from '@/lib/basics/instants';
import { FIELDS } from '@/lib/records/fields/table';
import { watchReminders } from '@/lib/reminders/watchReminders';
import type { Permission } from '@/lib/services/permission';
import type { Reminder, ReminderService } from '@/lib/services/reminders';
import type { Receipt } from '@/lib/storage/repository';
import { exportText, importInto } from '@/test/support/exchange';
import { afterHistory, anyDeed, FIRST_DEEDS, perform, runs } from '@/test/support/histories';
import { MemoryStore } from '@/test/support/MemoryStore';

const DAY_MS = 86_400_000;

const anyEvent = fc.noBias(
  fc.record({
    kind: fc.constantFrom(
      ...Array(8).fill('do'),
      'person',
      'person',
      'lead',
      'lead',
      'undo',
      'failing',
      'backUp',
      'import',
      'erase',
      'wait',
      'permission',
    ),
    deed: anyDeed,
    // Otherwise the next event comes while this one is still being stored and matched.
    settles: fc.boolean(),
  }),
);

test('after any series of changes, the scheduled reminders are exactly those that the records call for', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyEvent, { maxLength: 50, size: 'max' }), async (events) => {
      let now = Date.UTC(2031, 0, 1);
      let permission: Permission = 'granted';
      const phone = new Map<string, Reminder>();
      const service = {
        permission: async () => permission,
        scheduled: async () => [...phone.values()],
        schedule: async (reminder) => void phone.set(reminder.id, reminder),
        cancel: async (id) => void phone.delete(id),
      } as ReminderService;

      const store = new MemoryStore();
      const repository = await afterHistory(FIRST_DEEDS, store);
      const { records } = repository;
      const watch = watchReminders(
        repository,
        service,
        () => undefined,
        () => toInstant(now),
      );
      await watch.match();
      let backup = exportText(records);
      let last: Receipt | undefined;
      const settle = () => new Promise(setImmediate);

      for (const { kind, deed, settles } of events) {
        const person = records.list('returnVisits')[deed.target % records.list('returnVisits').length];
        if (kind === 'undo' && last) repository.save(last.undo);
        last = undefined;
        if (kind === 'do' || kind === 'person')
          last = perform(repository, kind === 'do' ? deed : { ...deed, kind });
        if (kind === 'lead' && person) {
          last = repository.save(
            editReturnVisit(person.id, {
              reminderOn: deed.variant > 12,
              reminderLeadMin: FIELDS.returnVisits.reminderLeadMin.of[deed.variant % 3],
            }),
          );
        }
        if (kind === 'backUp') backup = exportText(records);
        if (kind === 'import') await importInto(repository, backup, true);
        if (kind === 'erase') await repository.eraseAll();
        if (kind === 'failing') {
          await settle();
          store.faultAt = () => 'fail';
          await Promise.allSettled([perform(repository, deed)?.stored]);
          store.faultAt = () => undefined;
        }
        if (kind === 'wait' || kind === 'permission') {
          // Both happen while the app is away, and it matches on its return.
          await settle();
          if (kind === 'wait') now += 5 * DAY_MS;
          else permission = permission === 'granted' ? 'denied' : 'granted';
          for (const { id, at } of phone.values()) if (Date.parse(at) <= now) phone.delete(id);
          await watch.match();
        }
        if (!settles) continue;

        await settle();
        const expected = records
          .list('returnVisits')
          .filter(
            ({ state, reminderOn, nextVisitAt }) =>
              permission === 'granted' && state === 'active' && reminderOn && nextVisitAt,
          )
          .map(
            ({ id, nextVisitAt, reminderLeadMin }) =>
              [id, Date.parse(nextVisitAt!) - reminderLeadMin * 60_000] as const,
          )
          .filter(([, time]) => time > now);
        expect(
          [...phone.values()].map(({ returnVisitId, at }) => [returnVisitId, Date.parse(at)]).sort(),
        ).toEqual(expected.sort());
        expect(
          records
            .list('returnVisits')
            .flatMap(({ notificationId }) => notificationId ?? [])
            .sort(),
        ).toEqual([...phone.keys()].sort());
      }
    }),
    runs(120),
  ));
