import { clearDoNotCall, setDoNotCall } from '@/lib/actions/doNotCall';
import { discardDrafts, keepDraft } from '@/lib/actions/drafts';
import { addHouses, editHouse } from '@/lib/actions/houses';
import { tidyOtherCalls } from '@/lib/actions/otherCalls';
import { deleteReturnVisit, moveReturnVisit } from '@/lib/actions/returnVisits';
import { deleteVisit, logVisit } from '@/lib/actions/visits';
import type { Action } from '@/lib/changes/changeSet';
import { isOtherCalls } from '@/lib/places/otherCalls';
import { addedIds } from '@/lib/storage/repository';
import { listFile, previewOf } from '@/test/support/addresses';
import { exportText, importInto, treeOf } from '@/test/support/exchange';
import { withTom } from '@/test/support/people';

type AtHouse = (id: string) => Action;

const typing = (ownerId: string, values: Record<string, string> = { notes: 'Half' }) =>
  keepDraft({ ownerId, form: 'visit' }, values);
const discarding: AtHouse = (id) => (records, context) =>
  discardDrafts(records.childrenOf('drafts', id).map((draft) => draft.id))(records, context);
const visiting: AtHouse = (id) => logVisit(id, { id: 'visit', outcome: 'not_at_home' });

async function atFarLane(add: AtHouse) {
  const phone = await withTom();
  phone.save(moveReturnVisit('tom', { street: 'Far Lane', number: '8' }));
  const { houseId } = phone.tom();
  phone.save(add(houseId));
  return { ...phone, houseId, territories: () => phone.records.list('territories').map(({ name }) => name) };
}

test.each<[string, AtHouse, AtHouse]>([
  ['its note is erased', (id) => editHouse(id, { notes: 'Dog' }), (id) => editHouse(id, { notes: '' })],
  ['its do-not-call is cleared', (id) => setDoNotCall(id), clearDoNotCall],
  [
    'its pin is removed',
    (id) => editHouse(id, { lat: 1, lng: 2 }),
    (id) => editHouse(id, { lat: undefined, lng: undefined }),
  ],
  ['its unsaved note is discarded', typing, discarding],
  ['its visit is deleted', visiting, () => deleteVisit('visit')],
])('the last house under Other calls goes when %s, and Undo brings it back', async (_how, add, take) => {
  const { records, save, houseId, territories } = await atFarLane(add);
  // Unlike deleting him, this leaves his pin with the house.
  save(() => ({ remove: { returnVisits: ['tom'] } }));
  expect(territories()).toContain('Other calls');
  const before = treeOf(records);
  const { undo } = save(take(houseId));
  expect(territories()).toEqual(['North 4']);
  save(undo);
  expect(treeOf(records)).toEqual(before);
});

test('a house in a territory stays however empty', async () => {
  const { records, save } = await withTom();
  save(deleteReturnVisit('tom'));
  expect(records.get('houses', 'h3')).toBeDefined();
});

test('a house added by hand stays while its number is corrected', async () => {
  const { records, save, houseId } = await atFarLane(visiting);
  const [id] = addedIds(
    save(addHouses(records.get('houses', houseId)!.streetId, [{ number: '9' }])),
    'houses',
  );
  save(editHouse(id, { number: '10' }));
  expect(records.get('houses', id)).toMatchObject({ number: '10' });
});

test('a house whose draft is typed away stays until its form closes', async () => {
  const { records, save, houseId } = await atFarLane(typing);
  save(deleteReturnVisit('tom'));
  save(typing(houseId, {}));
  expect(records.get('houses', houseId)).toBeDefined();
  save(tidyOtherCalls(houseId));
  expect(records.get('houses', houseId)).toBeUndefined();
});

test('a house that two devices have each half emptied goes with the import, and Undo brings it back', async () => {
  const [phone, tablet] = [await atFarLane(visiting), await withTom()];
  await importInto(tablet.repository, exportText(phone.records));
  phone.save(deleteVisit('visit'), '2027-01-08T08:00:00.000Z');
  tablet.save(deleteReturnVisit('tom'), '2027-01-08T08:00:00.000Z');
  const before = treeOf(phone.records);
  const { undo } = await importInto(phone.repository, exportText(tablet.records), { deletions: 'delete' });
  expect(phone.records.get('houses', phone.houseId)).toBeUndefined();
  phone.save(undo);
  expect(treeOf(phone.records)).toEqual(before);
});

test.each(['csv', 'json', 'pdf'] as const)(
  'in %s, they go only with notes on or when chosen by name',
  async (format) => {
    const { records } = await atFarLane((id) => setDoNotCall(id));
    const territoryId = records.list('territories').find(isOtherCalls)?.id;
    const forOverseer = exportText(records, { contents: 'no_notes' }, format);
    expect(forOverseer).toContain('Elm Street');
    expect(forOverseer).not.toMatch(/Other calls|Far Lane/);
    expect(exportText(records, { contents: 'with_notes' }, format)).toContain('Far Lane');
    expect(exportText(records, { contents: 'no_notes', territoryId }, format)).toContain('Far Lane');
  },
);

test('a CSV says “No address” without its code, and that row is read back as no door', async () => {
  const { records, save } = await withTom();
  save(moveReturnVisit('tom', undefined));
  const csv = exportText(records, { contents: 'with_notes' }, 'csv');
  expect(csv).toContain('Other calls,No address,No address,,return_visit');
  expect(previewOf(records, await listFile(csv)).merge.changes).toEqual([]);
});
