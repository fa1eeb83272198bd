import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { clearDoNotCall } from '@/lib/actions/doNotCall';
import { findDraft, keepDraft } from '@/lib/actions/drafts';
import { deleteReturnVisit } from '@/lib/actions/returnVisits';
import { setArchived, saveTerritory, startCampaign } from '@/lib/actions/territories';
import { editVisit, logVisit } from '@/lib/actions/visits';
import { EPOCH } from '@/lib/basics/instants';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { houseSummary } from '@/lib/doors/status';
import { FileError } from '@/lib/exchange/format';
import { callsOn } from '@/lib/places/order';
import { blankTerritory, RECOVERED } from '@/lib/records/blanks';
import { exportText, importInto, previewImport, repositoryWith, treeOf } from '@/test/support/exchange';
import { caseRecords, CASES_TEXT, elmStreet, testFile } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady, saveAdding, setUpStreet } from '@/test/support/repository';

/** The status cases with one thing changed at house 3. */
function withHouse3(house: object, visit: object = {}) {
  const file = JSON.parse(CASES_TEXT);
  const third = file.territories[0].streets[0].houses[2];
  Object.assign(third.visits[0], visit);
  Object.assign(third, house);
  return JSON.stringify(file);
}

const AT_HOUSE_3 = 'North 4, Elm Street, house 3: ';
const thousands = exportText(new RecordIndex(sampleRecords(SAMPLES.Usual, Date.UTC(2027, 0, 7))));
const lastOutcome = thousands.lastIndexOf('"outcome":"') + '"outcome":"'.length;

test.each<[string, string | Uint8Array, string | RegExp]>([
  ['an empty file', '', 'The file is empty.'],
  ['{}', '{}', 'not a Doorbook export'],
  ['null', 'null', 'not a Doorbook export'],
  ['a cut-off backup', CASES_TEXT.slice(0, 9000), 'not JSON, or it was cut short'],
  ['a CSV', testFile('cases', 'statuses.csv'), 'not JSON'],
  ['a photo', testFile('..', 'assets', 'icon.png'), 'not JSON text in UTF-8'],
  ['a legacy encoding', Buffer.from(CASES_TEXT.replace('Elm', 'École'), 'latin1'), 'not JSON text in UTF-8'],
  ['schemaVersion 2', '{"schemaVersion":2}', 'newer version of Doorbook'],
  ['no territories', '{"schemaVersion":1}', 'The file: territories is missing'],
  ['100,000 nested brackets', '['.repeat(100_000) + ']'.repeat(100_000), 'not a Doorbook export'],
  [
    'those brackets as a territory',
    `{"schemaVersion":1,"territories":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
    'Territory 1: id is missing',
  ],
  [
    '30 February',
    withHouse3({}, { at: '2026-02-30T10:00:00Z' }),
    `${AT_HOUSE_3}at '2026-02-30T10:00:00Z' is an impossible date`,
  ],
  ['a time with no offset', withHouse3({}, { at: '2026-02-03T10:00' }), 'needs a date, a time and an offset'],
  ['an unknown outcome', withHouse3({}, { outcome: 'maybe' }), `${AT_HOUSE_3}unknown outcome 'maybe'`],
  ['an over-long note', withHouse3({}, { notes: 'x'.repeat(4001) }), 'is longer than 4,000 characters'],
  ['a repeated id', withHouse3({ id: 'same' }, { id: 'same' }), `${AT_HOUSE_3}repeated id 'same'`],
  [
    'a call on another house’s person',
    withHouse3({}, { returnVisitId: '00000000-0000-4000-8000-000000000001' }),
    'no return visit of this house',
  ],
  ['a latitude past the pole', withHouse3({ lat: 91, lng: 0 }), `${AT_HOUSE_3}lat '91' is out of range`],
  ['half a pin', withHouse3({ lat: 1 }), `${AT_HOUSE_3}a pin needs both lat and lng`],
  ['a null among the visits', withHouse3({ visits: [null] }), `${AT_HOUSE_3}an entry is not a record`],
  [
    'one bad record among thousands',
    `${thousands.slice(0, lastOutcome)}x${thousands.slice(lastOutcome)}`,
    /^West End 2, .+, house 30: unknown outcome 'x/,
  ],
])('%s is refused with its cause, and the store is unchanged', async (_name, content, cause) => {
  const store = new MemoryStore();
  const repository = await repositoryWith(elmStreet(), store);
  const before = new Map(store.values);
  const importing = importInto(repository, content);
  await expect(importing).rejects.toThrow(FileError);
  await expect(importing).rejects.toThrow(cause);
  expect(store.values).toEqual(before);
});

const reversedKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['a byte-order mark', `\ufeff${CASES_TEXT}`],
  ['CRLF', CASES_TEXT.replace(/\n/g, '\r\n')],
  ['tabs and another key order', JSON.stringify(JSON.parse(CASES_TEXT), reversedKeys, '\t')],
  [
    'nulls, unknown fields and a bare number',
    withHouse3(
      { number: 3, unit: '', lat: null, colour: 'red', status: 'stale', streetId: 'wrong' },
      { createdAt: null, editedAt: null },
    ),
  ],
  ['another spelling of a time', withHouse3({}, { at: '2026-12-05 11:30+0130' })],
])('a file saved with %s imports like the original', async (_name, content) => {
  const repository = await openReady();
  await importInto(repository, content);
  expect(treeOf(repository.records)).toEqual(treeOf(new RecordIndex(caseRecords())));
});

describe('merging', () => {
  const cases = new RecordIndex(caseRecords());
  const person = cases.list('returnVisits')[0];
  const call = callsOn(cases, person)[0];

  test('a notes-off file and the full one end with all the notes, in either order', async () => {
    const files = [exportText(cases, { contents: 'no_notes' }), exportText(cases)];
    for (const order of [files, [...files].reverse()]) {
      const repository = await openReady();
      for (const file of order) expect((await importInto(repository, file)).notices).toEqual({});
      expect(treeOf(repository.records)).toEqual(treeOf(cases));
      expect(repository.records.list('drafts')).toEqual([]);
    }
  });

  test('an old backup over newer records loses none of them', async () => {
    const repository = await repositoryWith(caseRecords());
    repository.save(editVisit(call.id, { notes: 'A newer note' }));
    repository.save(logVisit(call.houseId, { outcome: 'do_not_call' }));
    expect((await importInto(repository, CASES_TEXT)).changes).toEqual([]);
  });

  test('a deleted person stays deleted unless the user restores them', async () => {
    const repository = await repositoryWith(caseRecords());
    repository.save(deleteReturnVisit(person.id));
    expect(await importInto(repository, CASES_TEXT)).toMatchObject({ keptOut: 1, changes: [] });

    await importInto(repository, CASES_TEXT, true);
    expect(treeOf(repository.records)).toEqual(treeOf(cases));
    expect(repository.records.list('deleted')).toEqual([]);
  });

  test('the preview names what deserves a second look, and replaced text is kept', async () => {
    const [phone, tablet] = [await repositoryWith(caseRecords()), await repositoryWith(caseRecords())];
    const { id: territoryId } = cases.list('territories')[0];
    tablet.save(editVisit(call.id, { notes: 'Rewritten' }));
    tablet.save(clearDoNotCall(cases.list('houses').find(({ number }) => number === '14')!.id));
    tablet.save(startCampaign([territoryId]));
    tablet.save(setArchived(territoryId, true));

    const { notices, counts } = await importInto(phone, exportText(tablet.records));
    expect(notices).toEqual({
      textReplaced: new Set(['12 unit 2, Elm Street (North 4)']),
      flagCleared: new Set(['14 Elm Street (North 4)']),
      campaignRestarted: new Set(['North 4, No. 12']),
      arrivesArchived: new Set(['North 4, No. 12']),
    });
    expect(counts.houses).toEqual({ added: 0, updated: 1, unchanged: 17 });
    expect(phone.records.list('drafts')).toMatchObject([
      { ownerId: call.id, values: { notes: 'Asked us to come back.' } },
    ]);
  });

  test('a street set up on two devices becomes one, under the smallest ids, and drafts follow', async () => {
    const [tablet, phone] = [await openReady(), await openReady()];
    const [older] = (await setUpStreet(tablet, ['4a'], 'north 4')).houseIds;
    const [newer] = (await setUpStreet(phone, ['4A'])).houseIds;
    tablet.save(logVisit(older, { outcome: 'not_at_home' }));
    phone.save(logVisit(newer, { outcome: 'not_at_home' }));
    phone.save(keepDraft({ ownerId: newer, form: 'visit' }, { notes: 'Half typed' }));

    const { notices } = await importInto(phone, exportText(tablet.records));
    expect(notices.joined?.size).toBe(2);
    expect(phone.records.list('houses')).toMatchObject([{ id: older, formerIds: [newer] }]);
    expect(houseSummary(phone.records, older).notAtHomeCount).toBe(2);
    expect(findDraft(phone.records, { ownerId: older, form: 'visit' })?.values).toEqual({
      notes: 'Half typed',
    });
  });

  test('joining a namesake whose notes were erased keeps this phone’s as an earlier version', async () => {
    const [phone, tablet] = [await openReady(), await openReady()];
    phone.save(saveTerritory({ name: 'North', notes: 'Gate code 12' }));
    const [id] = await saveAdding(tablet, 'territories', saveTerritory({ name: 'North', notes: 'Oops' }));
    tablet.save(saveTerritory({ name: 'North' }, id));
    await importInto(phone, exportText(tablet.records));
    expect(phone.records.list('drafts')).toMatchObject([{ values: { notes: 'Gate code 12' } }]);
  });

  test('parents made up by two recoveries are not taken for one place', async () => {
    const recovered = (id: string) => repositoryWith({ territories: [blankTerritory(id, RECOVERED, EPOCH)] });
    const phone = await recovered('a');
    await importInto(phone, exportText((await recovered('b')).records));
    expect(phone.records.list('territories')).toHaveLength(2);
  });

  test('a file that moves a person next door leaves no call pointing at them from the old house', async () => {
    const at = (houseId: string) => ({ ...elmStreet(), returnVisits: [{ ...person, houseId }] });
    const phone = await repositoryWith({ ...at('h1'), visits: [{ ...call, houseId: 'h1' }] });
    await importInto(phone, exportText(new RecordIndex(at('h2'))));
    expect((await importInto(await openReady(), exportText(phone.records))).counts.visits.added).toBe(1);
  });

  test('an edit made between the preview and the import is not overwritten', async () => {
    const [phone, tablet] = [await repositoryWith(caseRecords()), await repositoryWith(caseRecords())];
    tablet.save(editVisit(call.id, { interests: 'From the tablet' }));
    const merge = previewImport(phone.records, exportText(tablet.records));
    phone.save(editVisit(call.id, { requests: 'From the phone' }));
    phone.importTree(merge);
    expect(phone.records.get('visits', call.id)).toMatchObject({
      interests: 'From the tablet',
      requests: 'From the phone',
    });
  });
});
