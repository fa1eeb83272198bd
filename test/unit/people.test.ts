import { keepDraft } from '@/lib/actions/drafts';
import {
  addReturnVisit,
  deleteReturnVisit,
  editReturnVisit,
  moveReturnVisit,
} from '@/lib/actions/returnVisits';
import { deleteVisit, logVisit } from '@/lib/actions/visits';
import type { Action } from '@/lib/changes/changeSet';
import { describeContact } from '@/lib/format/people';
import { addressOf, coordinatesOf } from '@/lib/places/address';
import { callsOn } from '@/lib/places/order';
import { mustGet } from '@/lib/records/records';
import type { House } from '@/lib/records/types';
import { lastContact } from '@/lib/returnVisits/contact';
import { diallable } from '@/lib/returnVisits/phoneNumber';
import { newestWishes } from '@/lib/returnVisits/wishes';
import { addedIds } from '@/lib/storage/repository';
import { exportText, importInto, treeOf } from '@/test/support/exchange';
import { aVisit } from '@/test/support/fixtures';
import { at, withTom } from '@/test/support/people';

const FAR_LANE = { street: 'Far Lane', number: '8' };
const PIN = { lat: 1, lng: 2 };
const NO_PIN = { lat: undefined, lng: undefined };
const visits = [
  aVisit('h3', at('01-02 10:00'), { id: 'call', returnVisitId: 'tom' }),
  aVisit('h3', at('01-03 10:00'), { id: 'other' }),
];

describe('an address', () => {
  test('changes with the person’s own calls, and Undo puts everything back', async () => {
    const { records, save, tom } = await withTom(PIN, { visits });
    const before = treeOf(records);
    const { undo } = save(moveReturnVisit('tom', FAR_LANE));
    expect(addressOf(records, tom().houseId)).toBe('8 Far Lane');
    expect(coordinatesOf(tom())).toBeUndefined();
    expect(callsOn(records, tom())).toMatchObject([{ id: 'call' }]);
    expect(records.childrenOf('visits', 'h3')).toMatchObject([{ id: 'other' }]);
    save(undo);
    expect(treeOf(records)).toEqual(before);
  });

  test.each([FAR_LANE, undefined])('under Other calls (%j) goes when its person does', async (where) => {
    const { records, save } = await withTom({}, { visits });
    [moveReturnVisit('tom', where), editReturnVisit('tom', PIN), moveReturnVisit('tom', 'h1')].forEach(
      (action) => save(action),
    );
    expect(records.list('houses')).toHaveLength(5);
    expect(records.list('territories')).toHaveLength(1);
  });

  test('under Other calls stays while it holds a call', async () => {
    const { records, save } = await withTom({}, { visits });
    save(moveReturnVisit('tom', undefined));
    save(deleteReturnVisit('tom'));
    expect(records.list('houses')).toHaveLength(6);
    save(deleteVisit('call'));
    expect(records.list('houses')).toHaveLength(5);
  });

  const given =
    (change: Partial<House>) =>
    (id: string): Action =>
    (records) => ({
      put: { houses: [{ ...mustGet(records, 'houses', id), ...change }] },
    });
  test.each([
    ['a note', given({ notes: 'Dog' })],
    ['a do-not-call', given({ doNotCall: true })],
    ['a pin of its own', given(PIN)],
    ['an unsaved note', (ownerId: string) => keepDraft({ ownerId, form: 'visit' }, { notes: 'Half' })],
    ['someone else', (id: string) => addReturnVisit(id, { personLabel: 'Ann' })],
  ])('under Other calls stays while it holds %s', async (_what, add) => {
    const { records, save, tom } = await withTom();
    save(moveReturnVisit('tom', FAR_LANE));
    save(add(tom().houseId));
    save(deleteReturnVisit('tom'));
    expect(records.list('houses')).toHaveLength(6);
  });

  test('left out on two devices gives two houses, which name nobody', async () => {
    const [phone, tablet] = [await withTom(), await withTom()];
    phone.save(addReturnVisit(undefined, { personLabel: 'Ann' }));
    tablet.save(addReturnVisit(undefined, { personLabel: 'Ann' }));
    await importInto(phone.repository, exportText(tablet.records));
    const homes = phone.records.list('returnVisits').map(({ houseId }) => houseId);
    expect(new Set(homes).size).toBe(3);
    expect(homes.map((id) => addressOf(phone.records, id))).toEqual([
      '3 Elm Street',
      'No address',
      'No address',
    ]);
    expect(JSON.stringify(phone.records.list('houses'))).not.toContain('Ann');
  });

  test('left out on one device arrives although the other has emptied Other calls', async () => {
    const [phone, tablet] = [await withTom(), await withTom()];
    phone.save(moveReturnVisit('tom', undefined));
    await importInto(tablet.repository, exportText(phone.records));
    phone.save(moveReturnVisit('tom', 'h1'));
    const [ann] = addedIds(tablet.save(addReturnVisit(undefined, { personLabel: 'Ann' })), 'returnVisits');
    await importInto(phone.repository, exportText(tablet.records));
    expect(phone.records.get('returnVisits', ann)).toBeDefined();
    expect(phone.tom().houseId).toBe('h1');
  });
});

describe('a house’s pin', () => {
  async function pinnedHouse() {
    const street = await withTom();
    street.save(editReturnVisit('tom', PIN));
    const addAnn = () => {
      const typed = { territoryId: 'north', street: 'elm street', number: '3' };
      const [id] = addedIds(street.save(addReturnVisit(typed, { personLabel: 'Ann' })), 'returnVisits');
      return () => coordinatesOf(street.records.get('returnVisits', id));
    };
    return { ...street, addAnn };
  }

  test('goes to someone added by its address, and a correction reaches them', async () => {
    const { save, addAnn } = await pinnedHouse();
    const annsPin = addAnn();
    expect(annsPin()).toEqual(PIN);
    save(editReturnVisit('tom', { lat: 3, lng: 4 }));
    expect(annsPin()).toEqual({ lat: 3, lng: 4 });
  });

  test('reaches someone who was there before it', async () => {
    const { records, save } = await withTom();
    save(addReturnVisit('h3', { personLabel: 'Ann', ...PIN }));
    expect(records.list('returnVisits').map(coordinatesOf)).toEqual([PIN, PIN]);
  });

  test('does not return once removed', async () => {
    const { save, addAnn } = await pinnedHouse();
    save(editReturnVisit('tom', NO_PIN));
    expect(addAnn()()).toBeUndefined();
  });
});

test('the newest request shows, overwrites nothing, and can be cleared', async () => {
  const { records, save, tom } = await withTom({ requests: 'Large print', interests: 'History' });
  save(logVisit('h3', { outcome: 'conversation', returnVisitId: 'tom', requests: 'In Portuguese' }));
  save(editReturnVisit('tom', newestWishes(records, tom())));
  expect(newestWishes(records, tom())).toEqual({ requests: 'In Portuguese', interests: 'History' });
  expect(tom().requests).toBe('Large print');
  for (const requests of ['Large print', '']) {
    save(editReturnVisit('tom', { requests }));
    expect(newestWishes(records, tom()).requests).toBe(requests);
  }
});

test.each([
  ['020 7946 0018', '02079460018'],
  ['\u202a+1 (555) 010‑0199\u202c', '+15550100199'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['٠٢٠٧٩٤٦', '0207946'],
  ['0207946?body=hello', undefined],
  ['*#06#', undefined],
  ['020 7946 0018 / 020 7946 0019', undefined],
])('the phone number %s is dialled as %s', (typed, dialled) => {
  expect(diallable(typed)).toBe(dialled);
});

test('a number that cannot be dialled is refused when typed, but not when a file brought it', async () => {
  const { save, tom } = await withTom({ phone: 'Ask his wife' });
  save(editReturnVisit('tom', { isStudy: true }));
  expect(tom()).toMatchObject({ isStudy: true, phone: 'Ask his wife' });
  expect(() => save(editReturnVisit('tom', { phone: 'None' }))).toThrow('one phone number');
});

test('a row says when the user last spoke, leaving out letters and a partner’s calls', async () => {
  const on = (day: string, details: object) =>
    aVisit('h3', at(`${day} 10:00`), { returnVisitId: 'tom', ...details });
  const calls = [
    on('01-01', { outcome: 'conversation' }),
    on('01-05', {}),
    on('01-08', { outcome: 'literature_left', byLetter: true }),
    on('01-09', { outcome: 'conversation', fromOthers: true }),
    on('01-12', {}),
  ];
  const { records, tom } = await withTom({}, { visits: calls });
  expect(describeContact(tom(), lastContact(records, tom()), at('01-23 08:00'))).toBe(
    'spoke 3 weeks ago, out twice since',
  );
});
