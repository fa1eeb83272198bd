import { deletePlace } from '@/lib/actions/deletePlace';
import { clearDoNotCall, setDoNotCall } from '@/lib/actions/doNotCall';
import { keepDraft } from '@/lib/actions/drafts';
import { addHouses, editHouse } from '@/lib/actions/houses';
import {
  addReturnVisit,
  deleteReturnVisit,
  editReturnVisit,
  moveReturnVisit,
} from '@/lib/actions/returnVisits';
import { changeSettings } from '@/lib/actions/settings';
import { setArchived, startCampaign } from '@/lib/actions/territories';
import { editVisit, logVisit } from '@/lib/actions/visits';
import { houseSummary } from '@/lib/doors/status';
import { callsOn } from '@/lib/places/order';
import { settingsOf } from '@/lib/records/settings';
import { Device, twoDevices } from '@/test/support/devices';
import { treeOf } from '@/test/support/exchange';
import { aVisit, elmStreet } from '@/test/support/fixtures';
import { setUpStreet } from '@/test/support/repository';

const MINE = { owner: 'mine' } as const;
const notAtHome = (houseId: string) => logVisit(houseId, { outcome: 'not_at_home' });

async function swap(a: Device, b: Device, deletions: 'delete' | 'keep' = 'delete') {
  await a.import(b.file(), { ...MINE, deletions });
  await b.import(a.file(), { ...MINE, deletions });
}

describe('whose file it is', () => {
  test('is asked only where it matters', async () => {
    const [phone, tablet] = await twoDevices();
    expect(phone.plan(tablet.file()).asksOwner).toBe(false);
    tablet.do(notAtHome('h2'));
    expect(phone.plan(tablet.file()).asksOwner).toBe(true);
    expect(phone.plan(tablet.file('no_notes'))).toMatchObject({
      asksOwner: false,
      merge: { request: { source: 'others' } },
    });
    expect((await Device.with()).plan(tablet.file()).asksOwner).toBe(false);
  });

  test('only an empty phone takes the settings and drafts', async () => {
    const [phone, tablet] = await twoDevices();
    phone.do(
      changeSettings({ theme: 'dark' }),
      keepDraft({ ownerId: 'h1', form: 'visit' }, { notes: 'Half' }),
    );
    const empty = await Device.with();
    for (const device of [tablet, empty]) await device.import(phone.file(), MINE);
    expect([settingsOf(tablet.records).theme, tablet.records.list('drafts')]).toEqual(['system', []]);
    expect([settingsOf(empty.records).theme, empty.records.list('drafts')]).toEqual([
      'dark',
      phone.records.list('drafts'),
    ]);
  });
});

describe('text', () => {
  test('rewritten on the phone is kept when the tablet empties the old', async () => {
    const [phone, tablet] = await twoDevices();
    phone.do(editReturnVisit('tom', { requests: 'Large print' }));
    tablet.do(editReturnVisit('tom', { requests: '' }));
    await swap(phone, tablet);
    expect(phone.records.list('drafts')).toMatchObject([
      { ownerId: 'tom', form: 'earlier', values: { requests: 'Large print' } },
    ]);
  });

  test('that only arrived by import leaves no Earlier version, unless it was restored there', async () => {
    const [phone] = await twoDevices();
    const tablet = await Device.with();
    await tablet.import(phone.file());
    for (const notes of ['Second', 'Third', 'Fourth']) {
      phone.do(editVisit('call', { notes }));
      await tablet.import(phone.file(), MINE);
    }
    expect(tablet.records.list('drafts').map(({ values }) => values)).toEqual([{ notes: 'Works nights' }]);
  });

  test('edited between the preview and the import is not overwritten', async () => {
    const [phone, tablet] = await twoDevices();
    tablet.do(editVisit('call', { interests: 'From the tablet' }));
    const { merge } = phone.plan(tablet.file(), MINE);
    phone.do(editVisit('call', { requests: 'From the phone' }));
    phone.repository.importTree(merge);
    expect(phone.records.get('visits', 'call')).toMatchObject({
      interests: 'From the tablet',
      requests: 'From the phone',
    });
  });
});

describe('deletions', () => {
  test('a house typed again takes the deleted one’s do-not-call, with its time, and nothing else', async () => {
    const [a, b] = await twoDevices();
    a.do(deletePlace('houses', 'h6'), addHouses('elm', [{ number: '6' }]));
    b.do(logVisit('h6', { outcome: 'do_not_call', notes: 'Firmly' }));
    const [{ doNotCallSince, editedAt }] = b.houses('6');
    await swap(a, b);
    for (const device of [a, b]) {
      expect(device.houses('6')).toMatchObject([{ doNotCall: true, doNotCallSince, editedAt }]);
      expect(device.file()).not.toContain('Firmly');
    }
  });

  test('a house renumbered to a deleted do-not-call’s number stays distinct and unflagged', async () => {
    const [a, b] = await twoDevices();
    a.do(setDoNotCall('h4'));
    await swap(b, a);
    a.do(deletePlace('houses', 'h4'), editHouse('h3', { number: '4' }));
    expect(a.plan(b.file(), MINE).merge.preview.doNotCalls).toEqual([
      '4 Elm Street (North 4): not taken, since you deleted that house',
    ]);
    await swap(a, b, 'keep');
    expect(a.houses('4')).toMatchObject([{ id: 'h3', doNotCall: false }]);
    expect(b.houses('4')).toMatchObject([
      { id: 'h3', doNotCall: false },
      { id: 'h4', doNotCall: true },
    ]);
  });

  test('an erased person stays out on a new phone too, until restored', async () => {
    const [phone, tablet] = await twoDevices();
    phone.do(deleteReturnVisit('tom', { eraseCallText: true }));
    const newPhone = await Device.with();
    await newPhone.import(phone.file());
    const { choices } = await newPhone.import(tablet.file(), MINE);
    expect(newPhone.file()).not.toMatch(/Tom|Works nights/);

    expect(choices.restore).toMatchObject([{ label: 'Restore Tom, 1 Elm Street (North 4)' }]);
    await newPhone.import(tablet.file(), { ...MINE, chosen: [choices.restore[0].key] });
    await phone.import(newPhone.file(), MINE);
    expect(callsOn(phone.records, phone.records.get('returnVisits', 'tom')!)).toHaveLength(1);
  });

  test('one can be restored singly, with all beneath it', async () => {
    const [phone, tablet] = await twoDevices();
    phone.do(deletePlace('houses', 'h1'), deletePlace('houses', 'h2'));
    const { restore } = phone.plan(tablet.file()).merge.preview.choices;
    expect(restore.map(({ label }) => label)).toEqual([
      'Restore 1 Elm Street (North 4)',
      'Restore 2 Elm Street (North 4)',
    ]);
    const { summary } = await phone.import(tablet.file(), { ...MINE, chosen: [restore[0].key] });
    expect(summary).toEqual(['North 4: 1 new house, 1 new return visit and 1 new visit on Elm Street']);
  });

  test('a territory started afresh under its old name does not join the old one', async () => {
    const [phone, tablet] = await twoDevices();
    phone.do(deletePlace('territories', 'north'));
    const { territoryId } = await setUpStreet(phone.repository);
    expect(tablet.plan(phone.file(), MINE).merge.preview.deletedElsewhere).toMatchObject([
      {
        name: 'North 4',
        detail: 'With 1 street, 21 houses, 1 return visit and 1 visit. You call on “Tom” there.',
      },
    ]);
    await swap(phone, tablet);
    for (const { records } of [phone, tablet])
      expect(treeOf(records)).toMatchObject({
        territories: [{ id: territoryId }],
        houses: [{}, {}, {}],
        visits: [],
      });
  });

  test.each([
    ['with', {}],
    ['from 1.0, without', { at: undefined }],
  ])('keeping what the other device deleted (%s a time) brings it back there', async (_name, change) => {
    const [phone, tablet] = await twoDevices();
    const before = treeOf(phone.records);
    phone.do(deletePlace('streets', 'elm'), (records) => ({
      put: { deleted: records.list('deleted').map((deletion) => ({ ...deletion, ...change })) },
    }));
    await swap(tablet, phone, 'keep');
    expect(treeOf(phone.records)).toMatchObject(before);
    expect(phone.records.list('deleted')).toEqual([]);
  });
});

describe('people', () => {
  test('two residents with one label stay two, and the preview points them out', async () => {
    const [phone, tablet] = await twoDevices();
    for (const device of [phone, tablet]) device.do(addReturnVisit('h2', { personLabel: 'Student' }));
    const { notices } = await phone.import(tablet.file(), MINE);
    expect(notices).toEqual({ sameLabel: new Set(['Student, 2 Elm Street (North 4)']) });
    expect(phone.records.childrenOf('returnVisits', 'h2')).toHaveLength(2);
  });

  test('a call logged on the tablet follows someone who has moved, even from a deleted house', async () => {
    const [phone, tablet] = await twoDevices();
    phone.do(moveReturnVisit('tom', 'h2'), deletePlace('houses', 'h1'));
    tablet.do(logVisit('h1', { outcome: 'conversation', returnVisitId: 'tom' }));
    await swap(phone, tablet);
    const call = { houseId: 'h2', returnVisitId: 'tom' };
    for (const { records } of [phone, tablet]) expect(records.list('visits')).toMatchObject([call, call]);
  });

  test('a move into a house that the other device deleted does not lose them', async () => {
    const [phone, tablet] = await twoDevices();
    phone.do(deletePlace('houses', 'h2'));
    tablet.do(moveReturnVisit('tom', 'h2'));
    await swap(phone, tablet);
    for (const { records } of [phone, tablet]) expect(records.get('returnVisits', 'tom')?.houseId).toBe('h1');
  });
});

test('a street set up on two devices becomes one, whatever the kind of dash, and drafts follow', async () => {
  const [tablet, phone] = [await Device.with(), await Device.with()];
  const [older] = (await setUpStreet(tablet.repository, ['4a-6'], "king's end")).houseIds;
  const [newer] = (await setUpStreet(phone.repository, ['4A–6'], 'King’s End')).houseIds;
  tablet.do(notAtHome(older));
  phone.do(notAtHome(newer), keepDraft({ ownerId: newer, form: 'visit' }, { notes: 'Half typed' }));

  await phone.import(tablet.file(), MINE);
  expect(phone.records.list('houses')).toMatchObject([{ id: older, formerIds: [newer] }]);
  expect(houseSummary(phone.records, older).notAtHomeCount).toBe(2);
  expect(phone.records.list('drafts')).toMatchObject([{ ownerId: older, values: { notes: 'Half typed' } }]);
});

test('the preview speaks of territories and doors, and names every do-not-call that changes', async () => {
  const [phone, tablet] = await twoDevices();
  phone.do(...['h3', 'h4', 'h5'].map((id) => setDoNotCall(id)));
  await swap(tablet, phone);
  tablet.do(...Array(12).fill(notAtHome('h2')));
  expect(await phone.import(tablet.file(), MINE)).toMatchObject({
    summary: ['North 4: 12 new visits on Elm Street'],
    doNotCalls: [],
  });

  tablet.do(
    setDoNotCall('h2'),
    clearDoNotCall('h3'),
    editHouse('h4', { number: '40' }),
    deletePlace('houses', 'h5'),
  );
  tablet.do(startCampaign(['north']), setArchived('north', true));
  const { doNotCalls, notices } = await phone.import(tablet.file(), { ...MINE, deletions: 'delete' });
  expect(doNotCalls).toEqual([
    '3 Elm Street (North 4): cleared',
    '40 Elm Street (North 4): renumbered from 4',
    '5 Elm Street (North 4): deleted',
    '2 Elm Street (North 4): set',
  ]);
  expect(notices).toEqual({
    campaignRestarted: new Set(['North 4']),
    archived: new Set(['North 4']),
    textReplaced: new Set(['40 Elm Street (North 4)']),
  });
});

describe.each(['a file', 'this phone’s own clock'])('dates in the future, from %s', (origin) => {
  const FUTURE = '2031-03-12T10:00:00.000Z';

  async function phoneWith(records: ReturnType<typeof elmStreet>) {
    const wrong = await Device.with(records);
    if (origin !== 'a file') return wrong;
    const phone = await Device.with();
    const { notices } = await phone.import(wrong.file());
    expect([...notices.futureDate!]).toEqual([expect.stringMatching(/North 4.*2031/)]);
    return phone;
  }

  test('a visit sticks through neither a new visit nor a new campaign, and keeps its date', async () => {
    const records = { ...elmStreet(), visits: [aVisit('h1', FUTURE, { id: 'v', outcome: 'conversation' })] };
    for (const [action, status] of [
      [notAtHome('h1'), 'not_at_home'],
      [startCampaign(['north']), 'unvisited'],
    ] as const) {
      const phone = await phoneWith(records);
      phone.do(action);
      expect(houseSummary(phone.records, 'h1').status).toBe(status);
      expect(phone.records.get('visits', 'v')?.at).toBe(FUTURE);
    }
  });

  test('a campaign does not hide a door logged now', async () => {
    const records = elmStreet();
    records.territories[0].campaignStartedAt = FUTURE;
    const phone = await phoneWith(records);
    phone.do(notAtHome('h1'));
    expect(houseSummary(phone.records, 'h1')).toMatchObject({ status: 'not_at_home', notAtHomeCount: 1 });
    phone.do(startCampaign(['north']));
    expect(houseSummary(phone.records, 'h1').status).toBe('unvisited');
  });
});
