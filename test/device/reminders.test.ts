import { Platform } from 'react-native';

import { toInstant } from '@/lib/basics/instants';
import { createDeviceReminders } from '@/lib/device/reminders';
import type { ReminderStatus } from '@/lib/reminders/matchReminders';
import { watchReminders } from '@/lib/reminders/watchReminders';
import { REMINDER_TEXT } from '@/lib/services/reminders';
import { centre, resetCentre } from '@/test/native/notifications';
import { repositoryWith } from '@/test/support/exchange';
import { aPerson, elmStreet } from '@/test/support/fixtures';

const HOUR_MS = 3_600_000;

async function phoneWith(count: number) {
  const returnVisits = Array.from({ length: count }, (_, index) =>
    aPerson('h1', { id: `person-${index + 1}`, nextVisitAt: toInstant(Date.now() + (index + 1) * HOUR_MS) }),
  );
  const repository = await repositoryWith({ ...elmStreet(), returnVisits: returnVisits.reverse() });
  let status: ReminderStatus | undefined;
  const watch = watchReminders(repository, createDeviceReminders(), (reported) => (status = reported));
  return async () => {
    await Promise.all([watch.match(), jest.advanceTimersByTimeAsync(11_000)]);
    return status;
  };
}

const pendingRange = () => [
  centre.pending.length,
  centre.pending[0].identifier,
  centre.pending.at(-1)?.identifier,
];

describe.each(['ios', 'android'] as const)('on %s', (system) => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', system);
    resetCentre();
  });

  test('permission is asked only when a reminder needs it, and the text names nobody', async () => {
    expect(await (await phoneWith(0))()).toBe('unasked');
    expect(await (await phoneWith(1))()).toBe('granted');
    expect(centre).toMatchObject({ timesAsked: 1, hasHandler: true, pending: [{ content: REMINDER_TEXT }] });
    expect(JSON.stringify(centre.pending)).not.toMatch(/Older man|Elm/);
  });

  test('once denied, nothing is scheduled and the question is not repeated', async () => {
    centre.answer = 'denied';
    const match = await phoneWith(2);
    expect([await match(), await match()]).toEqual(['denied', 'denied']);
    expect(centre).toMatchObject({ timesAsked: 1, pending: [] });
  });

  test('of 100 reminders the soonest 60 are scheduled, and topped up as they fire', async () => {
    const match = await phoneWith(100);
    await match();
    expect(pendingRange()).toEqual([60, 'return-visit-person-1', 'return-visit-person-60']);
    jest.advanceTimersByTime(30 * HOUR_MS);
    centre.pending.splice(0, 30);
    await match();
    expect(pendingRange()).toEqual([60, 'return-visit-person-31', 'return-visit-person-90']);
  });

  test.each([
    ['is slow', () => new Promise((resolve) => setTimeout(resolve, 5000)), 'granted'],
    ['hangs', () => new Promise(() => undefined), 'failed'],
    ['throws', () => Promise.reject(new Error('Refused')), 'failed'],
  ])(
    'when scheduling %s, the status says so and the next match mends it',
    async (_name, beforeSchedule, status) => {
      const match = await phoneWith(3);
      centre.beforeSchedule = beforeSchedule;
      expect(await match()).toBe(status);
      centre.beforeSchedule = async () => undefined;
      expect([await match(), centre.pending.length]).toEqual(['granted', 3]);
    },
  );

  test('a launch sets listed reminders again, since a force stop leaves them listed but dead', async () => {
    const match = await phoneWith(3);
    await match();
    centre.beforeSchedule = jest.fn();
    await match();
    expect(centre.beforeSchedule).toHaveBeenCalledTimes(3);
  });

  test('the tap that launched the app is reported once, as are later ones', () => {
    const tapOn = (returnVisitId: string) => ({
      notification: { request: { content: { data: { returnVisitId } } } },
    });
    const opened = jest.fn();
    centre.launchResponse = tapOn('first');
    createDeviceReminders().onOpened(opened)();
    createDeviceReminders().onOpened(opened);
    centre.listener?.(tapOn('second'));
    expect(opened.mock.calls).toEqual([['first'], ['second']]);
  });
});
