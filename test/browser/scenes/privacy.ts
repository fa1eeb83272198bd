import { lockBackups, loseSecrets } from '../locks';
import type { Scenes } from './stage';

const LOCKED_ELSEWHERE = JSON.stringify({ doorbookLocked: 1, proof: 'A'.repeat(48), sealed: 'A'.repeat(48) });
const path = '/settings';
const LOCK_THE_APP = ['Lock Doorbook', 'Recognise me'];

export const privacy: Scenes = ({ house }) => ({
  settings: { path, shows: 'No backup yet' },
  'settings with backups locked': { path, act: lockBackups, shows: 'Show backup code' },
  'settings with the app locked': {
    path,
    taps: [...LOCK_THE_APP, '15 min'],
    shows: 'Lock after leaving the app',
  },
  'lock screen': {
    path,
    taps: [...LOCK_THE_APP, 'At once'],
    act: async (app) => {
      await app.page.reload();
      await app.tap('Refuse me');
    },
    shows: 'Doorbook is locked',
  },
  'no passcode': {
    path,
    switches: { noPasscode: true },
    taps: ['Lock Doorbook'],
    shows: 'This phone has no passcode',
  },
  'backup code': { path, taps: ['Lock backups'], shows: /^Keep this code off this phone/ },
  'code typed back wrongly': {
    path,
    taps: ['Lock backups', 'I have written it down'],
    act: async (app) => {
      await app.fill({ 'Backup code': '7K2M 9QXA 4TRB H3WD 6NZE 8YCF' });
      await app.tap('Confirm code');
    },
    shows: /^That code is wrong/,
  },
  'code for a locked backup': {
    path,
    act: (app) => app.pick(LOCKED_ELSEWHERE),
    shows: 'This backup is locked',
  },
  'lost backup code': {
    path,
    act: async (app) => {
      await lockBackups(app);
      await loseSecrets(app);
      await app.tap('Back up everything');
    },
    shows: /^The phone has lost its copy/,
  },
  'backup reminder': {
    path: '/',
    act: (app) => app.control('Back up everything').scrollIntoViewIfNeeded(),
    shows: /visits are not backed up$/,
  },
  'was it saved': { path, taps: ['Back up everything'], shows: 'Was the backup saved?' },
  'forget dialog': {
    path: house,
    taps: ['House options', 'Forget this household'],
    shows: /^Forget the household at/,
  },
  'erase dialog': { path, taps: ['Erase all data'], shows: 'Erase all data?' },
  'erase dialog with a code': {
    path,
    act: async (app) => {
      await lockBackups(app);
      await app.tap('Erase all data');
    },
    shows: /also removes the backup code/,
  },
});
