import { fireEvent } from '@testing-library/react-native';

import { orderedStreets } from '@/lib/places/order';
import { launch, stored } from '@/test/native/phone';
import { control, settle } from '@/test/native/user';
import { elmStreet } from '@/test/support/fixtures';

test('a screen reader moves a street with the row’s own action', async () => {
  const records = elmStreet();
  records.streets.push({ ...records.streets[0], id: 'oak', name: 'Oak Road', sortIndex: 1 });
  await launch(records, 'doorbook:///territory/north/order');
  const row = await control('Oak Road');
  await settle(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Move up' } }));
  expect(orderedStreets(await stored(), 'north').map(({ id }) => id)).toEqual(['oak', 'elm']);
});
