import { centre, tapOn } from '@/test/native/notifications';
import { isAndroid, kill, launch, relaunch, remount, whileAway } from '@/test/native/phone';
import { willPick } from '@/test/native/picker';
import { system } from '@/test/native/system';
import { isShown, press, see, settle } from '@/test/native/user';
import { exportText, repositoryWith } from '@/test/support/exchange';
import { aPerson, elmStreet } from '@/test/support/fixtures';

const OFF = 'Reminders off – enable in Settings';
const OFFER = 'Allow exact timing';
const TOM = 'doorbook:///return-visit/tom';
const SATURDAY = '2027-01-09T10:00:00.000Z';

const withTom = (nextVisitAt?: string) => ({
  ...elmStreet(),
  returnVisits: [aPerson('h3', { id: 'tom', personLabel: 'Tom', nextVisitAt })],
});
const pendingTimes = () => centre.pending.map(({ trigger }) => trigger.date.toISOString());

test('permission is asked with the first reminder, which Android 14 follows with one offer of exact timing', async () => {
  system.androidLevel = 34;
  await launch(withTom(), 'doorbook:///settings');
  await see(/^Not asked yet/);
  await relaunch(TOM);
  expect([centre.timesAsked, isShown(OFFER)]).toEqual([0, false]);

  await press('Reschedule', /^Tomorrow/);
  expect([centre.timesAsked, centre.pending.length, isShown(OFFER)]).toEqual([1, 1, isAndroid]);
  if (isAndroid) await press(OFFER);
  expect(system.opened).toEqual(isAndroid ? ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM'] : []);

  // An alarm stays inexact until it is set again.
  centre.beforeSchedule = jest.fn();
  await whileAway();
  expect(centre.beforeSchedule).toHaveBeenCalledTimes(1);

  await relaunch('doorbook:///settings');
  await see('Allowed');
  expect(isShown(OFFER)).toBe(false);
});

test('after a refusal the date is kept, the screen says so, and allowing it later sets the reminder', async () => {
  system.androidLevel = 34;
  centre.answer = 'denied';
  await launch(withTom(), TOM);
  await press('Reschedule', /^Tomorrow/);
  await see(OFF);
  expect([centre.pending, isShown(OFFER)]).toEqual([[], false]);

  await press('Turn on');
  await whileAway(() => (centre.status = 'granted'));
  if (isAndroid) await press('Not now');
  await see('Tom');
  expect([system.opened, centre.pending.length, isShown(OFF)]).toEqual([['app settings'], 1, false]);
});

if (isAndroid) {
  test('with only our channel switched off, reminders are not called allowed', async () => {
    await launch(withTom(SATURDAY), 'doorbook:///settings');
    await see('Allowed');
    await whileAway(() => (centre.isChannelOff = true));
    await see(/^Not allowed/);
    await press(/^Return Visits/, /^Upcoming/);
    await see(OFF);

    await whileAway(() => (centre.isChannelOff = false));
    expect([isShown(OFF), pendingTimes()]).toEqual([false, [SATURDAY]]);
  });

  test('the offer waits for another question to be answered, and a remount does not repeat it', async () => {
    system.androidLevel = 34;
    centre.answer = 'denied';
    await launch(withTom(SATURDAY), 'doorbook:///settings');
    await press('Erase all data');
    await whileAway(() => (centre.status = 'granted'));
    await press('Cancel');
    await remount();
    await press('Not now');
    expect([isShown(OFFER), system.opened]).toEqual([false, []]);
  });

  test('Android 13, whose alarms are exact by default, gets no offer', async () => {
    await launch(withTom(SATURDAY));
    expect([pendingTimes(), isShown(OFFER)]).toEqual([[SATURDAY], false]);
  });
}

test('deleting a territory cancels its reminders, and Undo sets them again', async () => {
  await launch(withTom(SATURDAY), 'doorbook:///territory/north/edit');
  expect(pendingTimes()).toEqual([SATURDAY]);
  await press('Delete territory', 'Delete');
  expect(pendingTimes()).toEqual([]);
  await press('Undo');
  expect(pendingTimes()).toEqual([SATURDAY]);
});

test('a backup brings its reminders to a new phone', async () => {
  system.androidLevel = 34;
  willPick('backup.json', exportText((await repositoryWith(withTom(SATURDAY))).records));
  await launch(undefined, 'doorbook:///settings');
  await press(/^Import/, 'Import records');
  expect([pendingTimes(), isShown(OFFER)]).toEqual([[SATURDAY], isAndroid]);
});

test('a tap that starts the app opens that person once, with Home behind them', async () => {
  await launch(withTom(SATURDAY));
  kill();
  centre.launchResponse = tapOn(centre.pending[0]);
  await launch();
  await see('Log call');
  await press('Back');
  await see('Due return visits');
  await remount();
  await see('Due return visits');
});

test('a tap closes any open sheet, and says so if the person has gone', async () => {
  await launch(withTom(SATURDAY), 'doorbook:///street/elm');
  const tap = tapOn(centre.pending[0]);
  await press('Street options');
  await settle(() => centre.listener?.(tap));
  await press('Return visit options', 'Delete return visit', 'Delete');
  await settle(() => centre.listener?.(tap));
  await see(/was deleted|no longer/);
  expect(isShown('Log call')).toBe(false);
});
