import { clearDoNotCall } from '@/lib/actions/doNotCall';
import { saveVisit } from '@/lib/actions/saveVisit';
import { changeSettings } from '@/lib/actions/settings';
import { deleteVisit, editVisit } from '@/lib/actions/visits';
import { houseSummary } from '@/lib/doors/status';
import type { Visit } from '@/lib/records/types';
import { backDatingHint, clearingMessage, staleTimeWarning } from '@/lib/visits/forecasts';
import { recentValues } from '@/lib/visits/recentValues';
import { lastNoted } from '@/lib/visits/target';
import { repositoryWith } from '@/test/support/exchange';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';
import { saveAdding } from '@/test/support/repository';

const NOW = '2026-06-20T18:30:00.000Z';
const IN_CAMPAIGN = '2026-06-10T10:00:00.000Z';
const BEFORE_CAMPAIGN = '2026-05-10T10:00:00.000Z';

function withVisits(...visits: Visit[]) {
  const lists = { ...elmStreet(), visits };
  lists.territories[0].campaignStartedAt = '2026-06-01T00:00:00.000Z';
  return lists;
}

test('Call again is stored and undone with its visit, and takes the default reminder and the house’s pin', async () => {
  const lists = elmStreet();
  Object.assign(lists.houses[0], { lat: 51.5, lng: -0.1 });
  const repository = await repositoryWith(lists);
  const { records } = repository;
  repository.save(changeSettings({ defaultLeadMin: 1440 }));
  const callAgain = { personLabel: 'Tom', nextTopic: 'Where are the dead?', nextVisitAt: NOW };
  const input = {
    outcome: 'conversation',
    interests: 'Suffering',
    scripture: ' Rev 21:4 ',
    left: ' ',
  } as const;
  const { undo } = repository.save(saveVisit({ houseId: 'h1' }, { input, callAgain }));

  const [tom] = records.list('returnVisits');
  expect(tom).toMatchObject({
    ...callAgain,
    interests: 'Suffering',
    reminderOn: true,
    reminderLeadMin: 1440,
    lat: 51.5,
  });
  expect(houseSummary(records, 'h1').lastWorked).toMatchObject({
    returnVisitId: tom.id,
    scripture: 'Rev 21:4',
    left: undefined,
  });
  repository.save(undo);
  expect([records.list('visits'), records.list('returnVisits')]).toEqual([[], []]);
});

test('Call again with no name stores no visit either', async () => {
  const repository = await repositoryWith(elmStreet());
  const saving = saveVisit({ houseId: 'h1' }, { input: { outcome: 'conversation' }, callAgain: {} });
  expect(() => repository.save(saving)).toThrow('Person label required');
  expect(repository.records.list('visits')).toEqual([]);
});

test('a letter stays one through edits, until its outcome changes', async () => {
  const letter = aVisit('h1', IN_CAMPAIGN, { outcome: 'literature_left', byLetter: true });
  const repository = await repositoryWith(withVisits(letter));
  repository.save(editVisit(letter.id, { notes: 'Second class' }));
  expect(repository.records.get('visits', letter.id)?.byLetter).toBe(true);
  repository.save(editVisit(letter.id, { outcome: 'conversation' }));
  expect(repository.records.get('visits', letter.id)?.byLetter).toBeUndefined();
});

test('recent values come latest first, once each, from however far away, and go with their visit', async () => {
  const repository = await repositoryWith({
    ...elmStreet(4000),
    visits: [
      aVisit('h1', BEFORE_CAMPAIGN, { scripture: 'ps 37:29', left: 'Tract' }),
      aVisit('h2', IN_CAMPAIGN, { scripture: 'Ps 37:29' }),
    ],
  });
  const input = { outcome: 'conversation', scripture: 'Rev 21:4' } as const;
  const [id] = await saveAdding(repository, 'visits', saveVisit({ houseId: 'h4000' }, { input }));
  expect(recentValues(repository.records, 'h3')).toEqual({
    scripture: ['Rev 21:4', 'Ps 37:29'],
    left: ['Tract'],
  });
  repository.save(deleteVisit(id));
  expect(recentValues(repository.records, 'h3').scripture).toEqual(['Ps 37:29']);
});

test('the last note before a call is that person’s, and before an edited visit is older than it', async () => {
  const [tom, ann, lodger] = [aPerson('h1'), aPerson('h1'), aPerson('h1')];
  const his = aVisit('h1', BEFORE_CAMPAIGN, { notes: 'His', returnVisitId: tom.id });
  const hers = aVisit('h1', IN_CAMPAIGN, { notes: 'Hers', returnVisitId: ann.id });
  const { records } = await repositoryWith({ ...withVisits(his, hers), returnVisits: [tom, ann, lodger] });
  const targets = [{ person: tom }, { person: lodger }, {}, { visit: his }, { visit: hers }];
  expect(targets.map((target) => lastNoted(records, { houseId: 'h1', ...target })?.notes)).toEqual([
    'His',
    undefined,
    'Hers',
    undefined,
    undefined,
  ]);
});

test.each([
  ['a new visit', false, 'not_at_home', 'so it will not change the status.'],
  ['a new do-not-call', false, 'do_not_call', 'The status will become “Do not call”.'],
  ['the only visit', true, 'conversation', 'The status will become “Unvisited”.'],
] as const)('back-dating %s says what follows', async (_name, isEdit, outcome, words) => {
  const only = aVisit('h1', IN_CAMPAIGN, { outcome: 'conversation' });
  const { records } = await repositoryWith(withVisits(only));
  const saving = saveVisit(
    { houseId: 'h1', visit: isEdit ? only : undefined },
    { input: { outcome, at: BEFORE_CAMPAIGN } },
  );
  expect(backDatingHint(records, 'h1', saving, NOW)).toContain(words);
  expect(houseSummary(records, 'h1').status).toBe('contacted');
});

test.each([
  [IN_CAMPAIGN, '1 Elm Street will show as “Contacted”, so it will not be among the doors to do.'],
  [BEFORE_CAMPAIGN, '1 Elm Street will show as “Unvisited”, and be among the doors to do.'],
])('clearing a do-not-call logged at %s says what follows', async (at, message) => {
  const lists = withVisits(aVisit('h1', at, { outcome: 'do_not_call' }));
  lists.houses[0].doNotCall = true;
  const { records } = await repositoryWith(lists);
  expect(clearingMessage(records, 'h1', clearDoNotCall('h1'), NOW)).toBe(message);
});

test('a form’s time is stale after half an hour, or as soon as a later visit is logged', async () => {
  const { records } = await repositoryWith(withVisits(aVisit('h1', '2026-06-20T18:29:00.000Z')));
  const justNow = '2026-06-20T18:25:00.000Z';
  expect(staleTimeWarning(records, 'h2', justNow, NOW)).toBeUndefined();
  expect(staleTimeWarning(records, 'h2', '2026-06-20T17:59:00.000Z', NOW)?.title).toMatch(
    /^This draft is dated/,
  );
  expect(staleTimeWarning(records, 'h1', justNow, NOW)?.message).toMatch(/^“Not at home” was logged after/);
});
