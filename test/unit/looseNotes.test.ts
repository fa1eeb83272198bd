import { formOfDraft } from '@/hooks/drafts/formOfDraft';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { deletionMessage } from '@/lib/drafts/deletionMessage';
import { allLooseNotes, earlierVersionsFor, houseNoteMark } from '@/lib/drafts/looseNotes';
import { EARLIER_VERSION, NO_PARENT, type Draft } from '@/lib/records/types';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

const AT = '2026-06-10T10:00:00.000Z';

function aDraft(ownerId: string, form: string, values: Draft['values'] = { notes: 'Half typed' }): Draft {
  return { id: `${form} ${ownerId}`, ownerId, form, values, savedAt: AT };
}

function recordsWith(...drafts: Draft[]) {
  const lists = elmStreet();
  lists.houses[3].doNotCall = lists.houses[4].doNotCall = true;
  return new RecordIndex({
    ...lists,
    visits: [aVisit('h1', AT, { id: 'knock' })],
    returnVisits: [aPerson('h1', { id: 'tom' })],
    drafts,
  });
}

test.each([
  [aDraft('h1', 'visit'), 'Unsaved note'],
  [aDraft('knock', 'visit', { scripture: 'Rev 21:4' }), 'Unsaved note'],
  [aDraft('tom', 'return visit', { nextTopic: 'Lesson 2' }), 'Unsaved note'],
  [aDraft('knock', EARLIER_VERSION), 'Earlier version'],
  [aDraft('knock', 'visit', { at: AT }), undefined],
  [aDraft('h2', 'visit'), undefined],
])('the row of house 1 marks draft %#, whether stored or held in memory', (draft, mark) => {
  expect(houseNoteMark(recordsWith(draft), ['h1'], [])).toBe(mark);
  expect(houseNoteMark(recordsWith(), ['h1'], [draft])).toBe(mark);
});

test('a draft in memory stands in for the stored one, and is not listed once its owner is gone', () => {
  const newer = aDraft('h1', 'visit', { notes: 'Newer' });
  expect(allLooseNotes(recordsWith(aDraft('h1', 'visit')), [newer, aDraft('gone', 'visit')])).toEqual([
    newer,
  ]);
});

test.each([
  ['knock', EARLIER_VERSION, '/visit/[id]'],
  ['h1', 'visit', '/visit/new'],
  ['h1', 'return visit', '/house/[id]/add-return-visit'],
  ['h1', EARLIER_VERSION, '/house/[id]/edit'],
  ['tom', 'visit', '/return-visit/[id]/call'],
  ['tom', EARLIER_VERSION, '/return-visit/[id]/edit'],
  ['elm', 'street', '/street/[id]/edit'],
  ['north', 'street', '/street/new'],
  ['north', 'territory', '/territory/[id]/edit'],
  [NO_PARENT, 'return visit', '/return-visit/new'],
])('a draft of %j in the form %j leads to %s', (ownerId, form, route) => {
  expect(formOfDraft(recordsWith(), aDraft(ownerId, form)).destination[0]).toBe(route);
});

test('an earlier version is offered only by the form of its own record', () => {
  const earlier = aDraft('h1', EARLIER_VERSION);
  const offered = ['house', 'visit'].map((form) =>
    earlierVersionsFor(recordsWith(earlier), { ownerId: 'h1', form }),
  );
  expect(offered).toEqual([[earlier], []]);
});

test.each([
  [
    'streets',
    ['elm'],
    [
      'This also deletes 5 houses, 1 return visit and 1 visit.',
      'You will no longer be warned of 2 do-not-calls.',
      '1 unsaved note and 1 earlier version will be lost too.',
    ],
  ],
  ['houses', ['h2', 'h4'], ['You will no longer be warned of 1 do-not-call.']],
  ['visits', ['knock'], ['The text marked “Unsaved note” will be lost too.']],
  ['houses', ['h2'], ['']],
] as const)('deleting %s %j names all that would be missed', (collection, ids, sentences) => {
  const records = recordsWith(aDraft('knock', 'visit'), aDraft('tom', EARLIER_VERSION));
  expect(deletionMessage(records, collection, ids, []).split('\n\n')).toEqual(sentences);
});
