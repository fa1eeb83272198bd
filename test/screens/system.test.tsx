import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import '@/test/native/mapsAndLocation';
import { isAndroid, launch, stored, whileAway } from '@/test/native/phone';
import { navigationBar, system } from '@/test/native/system';
import { press, see, settle, wait } from '@/test/native/user';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

const records = {
  ...elmStreet(),
  visits: [aVisit('h1', '2027-01-05T15:40:00.000Z')],
  returnVisits: [
    aPerson('h3', { id: 'tom', nextVisitAt: '2027-01-08T15:40:00.000Z', reminderOn: false, lat: 51, lng: 0 }),
  ],
};

describe('times follow the phone’s clock', () => {
  const { DateTimeFormat } = Intl;
  let formats: jest.SpyInstance;

  // As on Hermes, a formatter takes the zone of the moment that it is made, and Date does not notice a change.
  beforeEach(() => {
    formats = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (_locale, options) => new DateTimeFormat('en-US', { ...options, timeZone: system.timeZone }),
      );
  });
  afterEach(() => formats.mockRestore());

  test.each(['/house/h1', '/street/elm', '/return-visit/tom', '/plan?day=2027-01-08'])(
    'on %s',
    async (path) => {
      await launch(records, `doorbook://${path}`);
      const { length } = await see(/15:40/);
      await whileAway(() => (system.uses24hourClock = false));
      expect(await see(/3:40\sPM/)).toHaveLength(length);
      system.timeZone = 'Europe/Athens';
      await wait(60_000);
      expect(await see(/5:40\sPM/)).toHaveLength(length);
    },
  );
});

test('a date and time from the phone’s picker are saved, and backing out of it changes nothing', async () => {
  const [day, chosen] = ['2027-01-12T15:40:00.000Z', '2027-01-12T18:30:00.000Z'];
  const dialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  const answer = (value: string) => settle(() => dialog().onValueChange?.({} as never, new Date(value)));
  await launch(records, 'doorbook:///return-visit/tom/edit');

  await press('Next visit');
  await (isAndroid ? answer(day) : press('Next visit'));
  await see('Tomorrow 15:40');

  await press('Next visit');
  if (isAndroid) for (const value of [day, chosen]) await answer(value);
  else
    await settle(() =>
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(chosen)),
    );
  await press('Save');
  expect((await stored()).get('returnVisits', 'tom')?.nextVisitAt).toBe(chosen);
});

if (isAndroid) {
  test('the navigation bar follows the app’s theme, not only the phone’s', async () => {
    await launch(undefined, 'doorbook:///settings');
    const darkness = [];
    for (const theme of ['Dark', 'Light', 'Dark', 'System']) {
      await press(theme);
      darkness.push(navigationBar.isDark);
    }
    expect(darkness).toEqual([true, false, true, false]);
  });
} else {
  test.each(['/return-visit/tom/edit', '/house/h1/edit'])(
    'with a map open on %s, swipe-back starts only at the edge',
    async (path) => {
      await launch(records, `doorbook://${path}`);
      await press(/^(Move|Place) pin/);
      let view = screen.getByTestId('native-map');
      while (String(view.type) !== 'RNSScreen') view = view.parent!;
      expect(view.props.fullScreenSwipeEnabled).toBe('false');
      expect(view.props.gestureEnabled).not.toBe(false);
    },
  );
}
