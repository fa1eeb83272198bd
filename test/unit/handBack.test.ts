import { handBack, saveTerritory, workAgain } from '@/lib/actions/territories';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { territoryProgress } from '@/lib/doors/progress';
import { formatDate } from '@/lib/format/dates';
import { DEFAULT_SETTINGS } from '@/lib/records/settings';
import { isOverdue, likelyReturnDate } from '@/lib/territories/holding';
import { exportText, repositoryWith } from '@/test/support/exchange';
import { aVisit, elmStreet } from '@/test/support/fixtures';

const [RECEIVED, WORKED, RETURNED, DUE] = [1, 2, 3, 4].map((month) => `2025-0${month}-15T12:00:00.000Z`);

function held() {
  const lists = { ...elmStreet(), visits: [aVisit('h1', WORKED)] };
  Object.assign(lists.territories[0], { receivedAt: RECEIVED, dueBackAt: DUE });
  return lists;
}

test('the page has the dates and the publisher’s name, as text, only where there are any', () => {
  const settings = [{ ...DEFAULT_SETTINGS, publisherName: 'Ruth <Ade>' }];
  const scope = { territoryId: 'north', contents: 'no_notes' } as const;
  const page = exportText(
    new RecordIndex({ ...held(), settings }),
    { ...scope, returnedAt: RETURNED },
    'pdf',
  );
  expect(page.replace(/<[^>]+>/g, '')).toContain(
    `Publisher Ruth &lt;Ade&gt;\nReceived ${formatDate(RECEIVED)}\nDue back ${formatDate(DUE)}\nReturned ${formatDate(RETURNED)}`,
  );
  expect(exportText(new RecordIndex(elmStreet()), scope, 'pdf')).not.toMatch(
    /Publisher|Received|Due back|Returned/,
  );
});

test('working a territory again starts a campaign and a new holding, which Undo takes back whole', async () => {
  const repository = await repositoryWith(held());
  const north = () => repository.records.get('territories', 'north')!;
  repository.save(handBack('north', RETURNED, { archive: true }));
  const { undo } = repository.save(workAgain('north'));
  const { archived, receivedAt, dueBackAt, returnedAt, campaignStartedAt } = north();
  expect([archived, receivedAt, dueBackAt, returnedAt]).toEqual([
    false,
    campaignStartedAt,
    undefined,
    undefined,
  ]);
  expect(territoryProgress(repository.records, 'north').visited).toBe(0);

  repository.save(undo);
  expect(north()).toMatchObject({
    archived: true,
    receivedAt: RECEIVED,
    dueBackAt: DUE,
    returnedAt: RETURNED,
  });
  expect(territoryProgress(repository.records, 'north').visited).toBe(1);
});

test.each(['dueBackAt', 'returnedAt'] as const)(
  '%s may be the day received or empty, but not earlier',
  async (date) => {
    const repository = await repositoryWith(held());
    const setTo = (value: string) => {
      repository.save(saveTerritory({ name: 'North 4', [date]: value }, 'north'));
      return repository.records.get('territories', 'north')![date];
    };
    expect(() => setTo('2025-01-14T23:00:00.000Z')).toThrow('before the territory was received');
    expect(setTo('2025-01-15T08:00:00.000Z')).toBe('2025-01-15T08:00:00.000Z');
    expect(setTo('')).toBeUndefined();
  },
);

test('a territory is overdue from the day after its date, until it is returned', () => {
  const [north] = held().territories;
  expect(isOverdue(north, '2025-04-15T23:00:00.000Z')).toBe(false);
  expect(isOverdue(north, '2025-04-16T00:00:00.000Z')).toBe(true);
  expect(isOverdue({ ...north, returnedAt: RETURNED }, '2025-04-16T00:00:00.000Z')).toBe(false);
});

test('a recorded return date is offered again only if no work has followed it', () => {
  expect(likelyReturnDate({ returnedAt: RETURNED }, WORKED, DUE)).toBe(RETURNED);
  expect(likelyReturnDate({ returnedAt: RECEIVED }, WORKED, DUE)).toBe(DUE);
});
