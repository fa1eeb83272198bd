import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo } from 'react-native';

import { disk } from '@/test/native/fileSystem';
import { security } from '@/test/native/locks';
import { centre } from '@/test/native/notifications';
import {
  isAndroid,
  launch,
  moveAppTo,
  openLink,
  pressBack,
  relaunch,
  remount,
  whileAway,
} from '@/test/native/phone';
import { system } from '@/test/native/system';
import { control, field, isShown, press, see, settle, type } from '@/test/native/user';
import { aPerson, CASES_TEXT, elmStreet } from '@/test/support/fixtures';

const MINUTE = 60_000;
const SETTINGS = 'doorbook:///settings';
const PERSON = 'doorbook:///return-visit/ann';
const REMINDER = { notification: { request: { content: { data: { returnVisitId: 'ann' } } } } };
const RECORDS = {
  ...elmStreet(),
  returnVisits: [aPerson('h3', { id: 'ann', personLabel: 'Ann', interests: 'Grief' })],
};

const heldBy = (holder: 'owner' | 'stranger') => (security.recognises = async () => holder === 'owner');
const leaveFor = (minutes: number) => whileAway(() => jest.setSystemTime(Date.now() + minutes * MINUTE));

/** Turns the lock on as the owner, and hands the phone to a stranger. */
async function lockedPhone(delay = 'At once') {
  await launch(RECORDS, SETTINGS);
  await press('Lock Doorbook', delay);
  heldBy('stranger');
}

/** Nothing else can be seen, heard or touched. */
function expectOnly(...texts: unknown[]) {
  expect(screen.queryAllByText(/./).map(({ children }) => children.join(''))).toEqual(texts);
  const beneath = screen.getByTestId('behind-lock', { includeHiddenElements: true });
  expect(beneath).toHaveStyle({ opacity: 0, pointerEvents: 'none' });
}

const expectLocked = () => expectOnly('Doorbook is locked', expect.stringContaining('passcode'), 'Unlock');
const expectOpen = () => expect(screen.getByTestId('behind-lock')).toBeVisible();

async function unlock() {
  await press('Unlock');
  expectLocked();
  heldBy('owner');
  await press('Unlock');
  expectOpen();
  heldBy('stranger');
}

function mailedFile(text = CASES_TEXT) {
  const uri = isAndroid ? 'content://mail/north.json' : 'file:///documents/Inbox/north.json';
  disk.files.set(uri, { bytes: Buffer.from(text), modifiedAt: Date.now() });
  return uri;
}

function damageStore() {
  const { values } = system.store;
  values.delete([...values.keys()].find((key) => key.startsWith('s:'))!);
}

test('without the lock, nothing is asked or hidden', async () => {
  await launch(RECORDS);
  await moveAppTo('background');
  expectOpen();
  await leaveFor(600);
  expectOpen();
  expect(security).toMatchObject({ timesAsked: 0, isHiddenInSwitcher: false });
});

test.each<[string, () => unknown, string | RegExp]>([
  ['its icon', () => undefined, 'North 4'],
  ['a reminder', () => void (centre.launchResponse = REMINDER), /Grief/],
  ['a link', () => PERSON, /Grief/],
  ['an opened file', mailedFile, 'Import records'],
  ['records that cannot be read', damageStore, 'Export what can be read'],
  [
    'records of a newer version',
    () => void system.store.values.set('doorbook', '{"version":3}'),
    'Update Doorbook',
  ],
  ['a secure store that cannot be read', () => void (security.secretsFail = true), 'North 4'],
])('a launch with %s shows only the lock, and goes on once unlocked', async (_way, prepare, shows) => {
  await lockedPhone('15 min');
  await relaunch(prepare() as string | undefined);
  expectLocked();
  expect(security.timesAsked).toBe(2);
  await unlock();
  await see(shows);
});

test.each<[string, () => Promise<unknown>, string | RegExp]>([
  ['a reminder', () => settle(() => centre.listener?.(REMINDER)), /Grief/],
  ['a link', () => openLink(PERSON), /Grief/],
  ['an opened file', () => openLink(mailedFile()), 'Import records'],
  ['a file that is refused', () => openLink(mailedFile('{}')), 'Could not import this file'],
])('a return by %s shows and says nothing until unlocked', async (_way, arrive, shows) => {
  await lockedPhone();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await whileAway(arrive);
  expectLocked();
  expect(announce).not.toHaveBeenCalled();
  await unlock();
  await see(shows);
});

test('an open sheet or dialog is hidden too, and Back does not reach it', async () => {
  await lockedPhone();
  await openLink(PERSON);
  for (const [opener, shows] of [
    ['Return visit options', 'Forget this household'],
    ['Forget this household', /^Forget the household at/],
  ]) {
    await press(opener);
    await whileAway();
    if (isAndroid) expect(await pressBack()).toBe(true);
    await unlock();
    await see(shows);
  }
});

test('a half-typed note and the street beneath it are as they were', async () => {
  await lockedPhone();
  await openLink('doorbook:///street/elm');
  const door = screen.getByTestId('door-3');
  await press('Answered, 3', 'Log visit with notes');
  await type('Conversation notes', 'Asked about the');
  await whileAway();
  await unlock();
  expect(field('Conversation notes')).toHaveDisplayValue('Asked about the');
  await press('Back');
  expect(screen.getByTestId('door-3') === door).toBe(true);
});

test('it locks after the chosen time, whichever way the clock is moved', async () => {
  await lockedPhone('5 min');
  for (const minutes of [4, 4]) await leaveFor(minutes);
  expectOpen();
  for (const minutes of [5, -60]) {
    await leaveFor(minutes);
    await unlock();
  }
});

test('the app switcher shows nothing, also once Android has recreated the activity', async () => {
  await lockedPhone('5 min');
  await moveAppTo(isAndroid ? 'background' : 'inactive');
  expectOnly('Doorbook');
  expect(security.isHiddenInSwitcher).toBe(true);
  await moveAppTo('active');
  expectOpen();

  security.isHiddenInSwitcher = false;
  await remount();
  expectLocked();
  expect(security.isHiddenInSwitcher).toBe(true);
});

test.each([
  ['sharing', 'Back up everything', shareAsync],
  ['picking a file', 'Import', getDocumentAsync],
])('%s does not trip it, unless the user stays away', async (_errand, button, systemCall) => {
  await lockedPhone();
  (systemCall as jest.Mock).mockReturnValueOnce(new Promise(() => undefined));
  await press(button);
  await leaveFor(3);
  expectOpen();
  await leaveFor(60);
  expectLocked();
});

test('a passcode screen that takes the app’s place neither locks it again nor reopens itself', async () => {
  await lockedPhone();
  let answer: (isOwner: boolean) => void;
  security.recognises = () => new Promise((resolve) => (answer = resolve));
  await whileAway();
  await whileAway(() => settle(() => answer(false)));
  expectLocked();
  expect(security.timesAsked).toBe(2);
  await press('Unlock');
  await whileAway(() => settle(() => answer(true)));
  expectOpen();
});

test('removing the phone’s passcode locks nobody out, and setting one locks the app again', async () => {
  await lockedPhone();
  security.hasPasscode = false;
  await relaunch(SETTINGS);
  await see('This phone no longer has a passcode');
  security.hasPasscode = true;
  await whileAway();
  await unlock();
  expect(isShown('This phone no longer has a passcode')).toBe(false);
});

test('only the owner turns it on or off', async () => {
  await lockedPhone();
  await press('Lock Doorbook');
  expect(await control('Lock Doorbook')).toBeChecked();
  heldBy('owner');
  await press('Lock Doorbook');
  expect(security.isHiddenInSwitcher).toBe(false);
  heldBy('stranger');
  await press('Lock Doorbook');
  await relaunch();
  expectOpen();
});
