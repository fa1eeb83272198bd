import { deletePlace } from '@/lib/actions/deletePlace';
import { clearDoNotCall, setDoNotCall } from '@/lib/actions/doNotCall';
import { editHouse } from '@/lib/actions/houses';
import { startCampaign } from '@/lib/actions/territories';
import { editVisit, logVisit } from '@/lib/actions/visits';
import type { App } from '@/test/browser/app';
import { Device } from '@/test/support/devices';
import { CASES_TEXT } from '@/test/support/fixtures';

import type { Scenes } from './stage';

export const importing: Scenes = ({ records, returnVisit }) => {
  const importAs = (owner: string) => async (app: App) => {
    const other = await Device.with(records);
    const [first, second, , fourth, flagged] = records.houses;
    other.do(
      logVisit(first.id, { outcome: 'not_at_home' }),
      setDoNotCall(second.id),
      editHouse(fourth.id, { number: '4b' }),
      clearDoNotCall(flagged.id),
      editVisit('old', { notes: 'Works days.' }),
      startCampaign([records.territories[0].id]),
      deletePlace('streets', 'elm'),
    );
    await app.pick(other.file());
    await app.tap(owner);
  };
  return {
    'whose file': { path: '/settings', act: (app) => app.pick(CASES_TEXT), shows: 'Whose file is it?' },
    'my own file': { path: '/settings', act: importAs('Mine'), shows: 'Deleted on your other device' },
    'their file': { path: '/settings', act: importAs("Someone else's"), shows: 'Their later changes' },
    'person handed over': {
      path: returnVisit,
      taps: ['Return visit options', 'Hand over'],
      async act(app) {
        const file = await app.shared('Share');
        await app.tap('Keep open', 'Back', 'Settings');
        await app.pick(file.text);
      },
      shows: 'Handed over to you',
    },
    refused: { path: '/settings', act: (app) => app.pick('{}'), shows: 'Could not import this file' },
  };
};
