import { keepDraft } from '@/lib/actions/drafts';
import { forgetHousehold } from '@/lib/actions/forget';
import { editHouse } from '@/lib/actions/houses';
import { editReturnVisit, moveReturnVisit } from '@/lib/actions/returnVisits';
import { logVisit } from '@/lib/actions/visits';
import type { Action } from '@/lib/changes/changeSet';
import { placeOf } from '@/lib/places/address';
import { callsOn } from '@/lib/places/order';
import { Device, twoDevices } from '@/test/support/devices';
import { exportText } from '@/test/support/exchange';

const MINE = { owner: 'mine' } as const;
const THEIRS = { owner: 'others' } as const;
const LATER = '2030-01-01T10:00:00.000Z';

const callOnTom = (notes: string) => logVisit('h1', { outcome: 'conversation', returnVisitId: 'tom', notes });
const noteAtOne = (notes: string) => editHouse('h1', { number: '1', notes });
const tomOn = (device: Device) => device.records.get('returnVisits', 'tom')!;

test('a second file only offers a date, even for a record that came from the first', async () => {
  const [holder] = await twoDevices();
  const phone = await Device.with();
  await phone.import(holder.file('with_notes'), THEIRS);
  const handBack: Action = (records) => ({
    put: { territories: records.list('territories').map((own) => ({ ...own, returnedAt: LATER })) },
  });
  holder.do(handBack, editReturnVisit('tom', { nextVisitAt: LATER }));

  await phone.import(holder.file('with_notes'), THEIRS);
  expect(phone.records.list('territories')[0]!.returnedAt).toBeUndefined();
  expect(tomOn(phone).nextVisitAt).toBeUndefined();
  expect(phone.plan(holder.file('with_notes'), THEIRS).merge.preview.choices.take).toHaveLength(2);
});

test('calls follow a person whose old house is not in the file', async () => {
  const [phone, tablet] = await twoDevices();
  phone.do(callOnTom('Moving soon'));
  tablet.do(moveReturnVisit('tom', { street: 'Far Road', number: '9' }));
  const territoryId = placeOf(tablet.records, tomOn(tablet).houseId).territory.id;

  await phone.import(exportText(tablet.records, { contents: 'with_notes', territoryId }), MINE);
  expect(callsOn(phone.records, tomOn(phone))).toHaveLength(2);
});

describe('a forgotten household', () => {
  test('takes along a call that the tablet logged before they moved', async () => {
    const [phone, tablet] = await twoDevices();
    tablet.do(callOnTom('Has diabetes'));
    phone.do(moveReturnVisit('tom', 'h2'), forgetHousehold('h2'));
    const [fromPhone, fromTablet] = [phone.file(), tablet.file()];
    await phone.import(fromTablet, MINE);
    await tablet.import(fromPhone, MINE);
    for (const device of [phone, tablet]) expect(device.records.list('visits')).toEqual([]);
  });

  test('takes along an Earlier version that was made later, of a note from before', async () => {
    const [phone, tablet] = await twoDevices();
    tablet.do(noteAtOne('Has diabetes'));
    phone.do(forgetHousehold('h1'));
    await tablet.import(phone.file('with_notes'), MINE);
    await tablet.import(phone.file(), MINE);
    expect(tablet.records.list('drafts')).toEqual([]);
  });

  test('takes along the draft of someone who could not be read at the time', async () => {
    const [phone] = await twoDevices();
    phone.do(keepDraft({ ownerId: 'tom', form: 'call' }, { notes: 'Has diabetes' }));
    await phone.relaunch('r');
    phone.do(forgetHousehold('h1'));
    await phone.relaunch();
    expect([phone.records.list('returnVisits'), phone.records.list('drafts')]).toEqual([[], []]);
  });
});
