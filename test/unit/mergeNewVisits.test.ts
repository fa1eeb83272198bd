import { keepDraft } from '@/lib/actions/drafts';
import { moveReturnVisit } from '@/lib/actions/returnVisits';
import { deleteVisit, logVisit } from '@/lib/actions/visits';
import { Device, twoDevices } from '@/test/support/devices';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

const MINE = { owner: 'mine' } as const;
const AT = '2026-06-02T10:00:00.000Z';

describe('a visit that only the file has', () => {
  test('follows its person to their new address', async () => {
    const records = { ...elmStreet(), returnVisits: [aPerson('h1', { id: 'tom' })] };
    const phone = await Device.with(records);
    const tablet = await Device.with({
      ...records,
      visits: [aVisit('h1', AT, { id: 'call', returnVisitId: 'tom' })],
    });
    phone.do(moveReturnVisit('tom', 'h2'));
    await phone.import(tablet.file(), MINE);
    expect(phone.records.get('visits', 'call')).toMatchObject({ houseId: 'h2', returnVisitId: 'tom' });
  });

  test('stays out if it was deleted here', async () => {
    const [phone] = await twoDevices();
    const id = phone.do(logVisit('h2', { outcome: 'not_at_home' }));
    const older = phone.file();
    phone.do(deleteVisit(id));
    await phone.import(older, MINE);
    expect(phone.records.childrenOf('visits', 'h2')).toEqual([]);
  });

  test('goes to the house that its own is joined to', async () => {
    const street = elmStreet(1);
    const phone = await Device.with(street);
    const tablet = await Device.with({
      ...street,
      houses: [{ ...street.houses[0], id: 'twin' }],
      visits: [aVisit('twin', AT, { id: 'visit' })],
    });
    await phone.import(tablet.file(), MINE);
    expect(phone.records.childrenOf('visits', 'h1')).toMatchObject([{ id: 'visit' }]);
  });

  test('brings its unsaved edit to a new phone', async () => {
    const phone = await Device.with({ ...elmStreet(), visits: [aVisit('h1', AT, { id: 'visit' })] });
    phone.do(keepDraft({ ownerId: 'visit', form: 'visit' }, { notes: 'Half' }));
    const empty = await Device.with();
    await empty.import(phone.file());
    expect(empty.records.list('drafts')).toMatchObject([{ ownerId: 'visit', values: { notes: 'Half' } }]);
  });

  test('keeps the recovered house that it lies at', async () => {
    const phone = await Device.with({ ...elmStreet(), visits: [aVisit('h1', AT)] });
    await phone.relaunch('h');
    const empty = await Device.with();
    await empty.import(phone.file());
    expect(empty.records.list('houses')).toMatchObject([{ id: 'h1', number: 'Recovered' }]);
    expect(empty.records.childrenOf('visits', 'h1')).toHaveLength(1);
  });
});
