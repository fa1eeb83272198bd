import { deletePlace } from '@/lib/actions/deletePlace';
import { clearDoNotCall, setDoNotCall } from '@/lib/actions/doNotCall';
import { addHouses, editHouse } from '@/lib/actions/houses';
import { addReturnVisit, closeReturnVisit, editReturnVisit } from '@/lib/actions/returnVisits';
import { saveTerritory, setArchived, startCampaign } from '@/lib/actions/territories';
import { logVisit } from '@/lib/actions/visits';
import { lastWorkedVisit } from '@/lib/doors/progress';
import { houseSummary } from '@/lib/doors/status';
import { Device, twoDevices } from '@/test/support/devices';
import { treeOf } from '@/test/support/exchange';
import { aPerson, elmStreet } from '@/test/support/fixtures';

const THEIRS = { owner: 'others' } as const;
const labels = (choices: { label: string }[]) => choices.map(({ label }) => label);

test('a file without notes makes no person, so it hides no not-at-home', async () => {
  const [a] = await twoDevices();
  const b = await Device.with(elmStreet());
  b.do(logVisit('h1', { outcome: 'not_at_home' }));
  await b.import(a.file('no_notes'));
  expect(b.records.list('returnVisits')).toEqual([]);
  expect(houseSummary(b.records, 'h1').status).toBe('not_at_home');
});

test.each(['no_notes', 'with_notes'] as const)(
  'a marker that release 1.0 made and closed does not close the real person (%s)',
  async (contents) => {
    const [a] = await twoDevices();
    const b = await Device.with({
      ...elmStreet(),
      returnVisits: [aPerson('h1', { id: 'tom', personLabel: 'Return visit' })],
    });
    b.do(closeReturnVisit('tom'));
    expect(await a.import(b.file(contents), THEIRS)).toMatchObject({ changes: [], choices: { take: [] } });
  },
);

test('my notes-off file and my backup end with all the notes, in either order', async () => {
  const [phone] = await twoDevices();
  const files = [phone.file('no_notes'), phone.file()];
  for (const order of [files, [...files].reverse()]) {
    const tablet = await Device.with();
    for (const file of order) await tablet.import(file, { owner: 'mine' });
    expect(treeOf(tablet.records)).toMatchObject(treeOf(phone.records));
    expect(tablet.file()).not.toContain('fromOthers');
  }
});

describe('namesakes stay separate', () => {
  test.each([
    [
      'in different towns',
      saveTerritory({ name: 'Territory 12', town: 'Ashford' }),
      saveTerritory({ name: 'Territory 12', town: 'Eastwick' }),
    ],
    [
      'as two people’s Other calls',
      ...Array(2).fill(addReturnVisit({ street: 'Quay', number: '1' }, { personLabel: 'Ana' })),
    ],
  ])('%s', async (_name, mine, theirs) => {
    const [a, b] = [await Device.with(), await Device.with()];
    a.do(mine);
    b.do(theirs);
    await a.import(b.file(), THEIRS);
    expect(a.records.list('territories')).toHaveLength(2);
  });

  test('if the user says so, and then in later files too', async () => {
    const [a, b] = [await Device.with(), await Device.with()];
    for (const device of [a, b]) device.do(saveTerritory({ name: 'Territory 12' }));
    const { separate } = a.plan(b.file(), THEIRS).merge.preview.choices;
    expect(labels(separate)).toEqual(['Keep Territory 12 separate']);
    await a.import(b.file(), { ...THEIRS, chosen: [separate[0].key] });
    await a.import(b.file(), THEIRS);
    expect(a.records.list('territories')).toHaveLength(2);
  });
});

test('the last holder’s campaign and archiving are only offered, and one that I take reaches my tablet', async () => {
  const [phone, holder] = await twoDevices();
  const [tablet] = await twoDevices();
  phone.do(logVisit('h2', { outcome: 'not_at_home' }));
  holder.do(startCampaign(['north']), setArchived('north', true));
  const { changes, choices } = await phone.import(holder.file('no_notes'));
  expect(changes).toEqual([]);
  expect(labels(choices.take)).toEqual(['North 4: Archived', 'North 4: New campaign']);

  await phone.import(holder.file('no_notes'), { chosen: [choices.take[1].key] });
  await tablet.import(phone.file(), { owner: 'mine' });
  expect(houseSummary(tablet.records, 'h2').status).toBe('unvisited');
  expect(tablet.records.get('territories', 'north')?.archived).toBe(false);
});

test('it fills what I never filled, but not what I emptied, a unit or a date', async () => {
  const [a, b] = await twoDevices();
  a.do(editReturnVisit('tom', { requests: '' }));
  b.do(
    editReturnVisit('tom', { interests: 'Gardens', nextVisitAt: '2027-02-01T10:00:00.000Z' }),
    closeReturnVisit('tom'),
  );
  b.do(editHouse('h1', { number: '1', unit: 'B' }));
  const before = a.records.get('returnVisits', 'tom');
  await a.import(b.file(), THEIRS);
  expect(a.records.get('returnVisits', 'tom')).toEqual({
    ...before,
    interests: 'Gardens',
    othersEditedAt: expect.anything(),
  });
  expect(a.records.get('houses', 'h1')?.unit).toBeUndefined();
});

describe('do-not-calls', () => {
  test('a partner who flags 12 and corrects it to 21: 21 is set, and clearing 12 is offered', async () => {
    const [a, b] = await twoDevices();
    b.do(setDoNotCall('h12'));
    const first = b.file('no_notes');
    b.do(clearDoNotCall('h12'), setDoNotCall('h21'));
    await a.import(first);
    const { doNotCalls, choices } = await a.import(b.file('no_notes'));
    expect(doNotCalls).toEqual(['21 Elm Street (North 4): set']);
    expect(choices.take).toMatchObject([
      { label: '12 Elm Street (North 4): Do not call', detail: 'In their file: cleared' },
    ]);
    expect(a.houses('12')).toMatchObject([{ doNotCall: true }]);
    await a.import(b.file('no_notes'), { chosen: [choices.take[0].key] });
    expect(a.houses('12')).toMatchObject([{ doNotCall: false }]);
  });

  test('one that a partner corrects by renumbering is named, and joins none of my houses', async () => {
    const [a, b] = await twoDevices();
    b.do(setDoNotCall('h12'));
    await a.import(b.file('no_notes'));
    b.do(deletePlace('houses', 'h21'), editHouse('h12', { number: '21' }));
    expect(await a.import(b.file('no_notes'))).toMatchObject({
      changes: [],
      doNotCalls: ['12 Elm Street (North 4): is 21 in the file, and that number is not taken'],
      choices: { take: [{ label: '12 Elm Street (North 4): House number', detail: 'In their file: “21”' }] },
    });
  });

  test('I can decline one that I had cleared', async () => {
    const [a, b] = await twoDevices();
    b.do(setDoNotCall('h2'));
    await a.import(b.file('no_notes'));
    a.do(clearDoNotCall('h2'));
    const { decline } = a.plan(b.file('no_notes')).merge.preview.choices;
    expect(await a.import(b.file('no_notes'), { chosen: [decline[0].key] })).toMatchObject({
      changes: [],
      doNotCalls: ['2 Elm Street (North 4): not taken, since you cleared it'],
    });
    await a.import(b.file('no_notes'));
    expect(a.houses('2')).toMatchObject([{ doNotCall: true }]);
  });

  test('one at a house that I deleted and typed again is set', async () => {
    const [a, b] = await twoDevices();
    a.do(deletePlace('houses', 'h6'), addHouses('elm', [{ number: '6' }]));
    b.do(setDoNotCall('h6'));
    await a.import(b.file('no_notes'));
    expect(a.houses('6')).toMatchObject([{ doNotCall: true }]);
  });
});

test('a partner’s later doors do not move Continue', async () => {
  const [a, b] = await twoDevices();
  a.do(logVisit('h3', { outcome: 'not_at_home' }));
  b.do(logVisit('h8', { outcome: 'not_at_home' }));
  await a.import(b.file('no_notes'));
  expect(lastWorkedVisit(a.records)?.houseId).toBe('h3');
});

test('their deletions delete nothing of mine', async () => {
  const [a, b] = await twoDevices();
  b.do(deletePlace('houses', 'h1'));
  expect(await a.import(b.file(), { ...THEIRS, deletions: 'delete' })).toMatchObject({
    changes: [],
    deletedElsewhere: [],
  });
});
