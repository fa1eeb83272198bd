import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { editReturnVisit } from '@/lib/actions/returnVisits';
import { deleteVisit, logVisit } from '@/lib/actions/visits';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { dayTally, historyMonth } from '@/lib/history/tally';
import { addedIds } from '@/lib/storage/repository';
import { aVisit } from '@/test/support/fixtures';
import { at, withTom } from '@/test/support/people';

const STUDY = { outcome: 'conversation', returnVisitId: 'tom' } as const;
const visits = [
  aVisit('h1', at('01-07 00:00')),
  aVisit('h1', at('01-07 07:01')),
  aVisit('h2', at('01-07 07:02'), { outcome: 'conversation', fromOthers: true }),
  aVisit('h3', at('01-07 07:03'), STUDY),
  aVisit('h4', at('01-07 07:04'), { outcome: 'literature_left', byLetter: true }),
  aVisit('h3', at('01-06 23:59'), STUDY),
  aVisit('h3', '2026-10-31T10:00:00.000Z', { returnVisitId: 'tom' }),
  aVisit('h5', '2026-12-01T10:00:00.000Z', { fromOthers: true }),
];

test('today counts each door once, and neither a letter nor a partner’s visit as one', async () => {
  const { records, save } = await withTom({}, { visits });
  const today = () => dayTally(records, at('01-07 08:00'));
  expect(today()).toEqual({ doors: 2, conversations: 1, calls: 1, letters: 1 });
  const [id] = addedIds(save(logVisit('h5', { outcome: 'not_interested' })), 'visits');
  expect(today().doors).toBe(3);
  save(deleteVisit(id));
  expect(today().doors).toBe(2);
});

test('a month counts a study once, and only if they were in', async () => {
  const { records } = await withTom({ isStudy: true }, { visits });
  const january = historyMonth(records, at('01-07 08:00'));
  expect(january).toMatchObject({ doors: 3, conversations: 2, calls: 2, studiedWith: 1 });
  expect(january.days.map(({ day }) => day)).toEqual([at('01-07 00:00'), at('01-06 00:00')]);
  expect(historyMonth(records, january.previousAt!)).toMatchObject({
    month: '2026-10-01T00:00:00.000Z',
    calls: 1,
    studiedWith: 0,
    previousAt: undefined,
  });
});

test('a study that has ended stays in its months, and one turned on by a slip leaves no trace', async () => {
  const { records, save } = await withTom({}, { visits });
  const studiedWith = (day: string) => historyMonth(records, at(`${day} 12:00`)).studiedWith;
  const turn = (isStudy: boolean, day: string) =>
    save(editReturnVisit('tom', { isStudy }), at(`${day} 12:00`));
  turn(true, '01-08');
  turn(false, '01-09');
  expect(studiedWith('01-07')).toBe(0);

  turn(true, '01-10');
  turn(false, '02-01');
  save(logVisit('h3', STUDY), at('02-02 12:00'));
  turn(false, '02-03');
  expect([studiedWith('01-07'), studiedWith('02-02')]).toEqual([1, 0]);
});

test.each([1, 2, 3])('stepping back through the months misses no door (seed %i)', (seed) => {
  const lists = sampleRecords({ ...SAMPLES.Small, visits: 60 * seed, seed }, Date.parse(at('01-07 08:00')));
  const records = new RecordIndex(lists);
  let doors = 0;
  for (let time: string | undefined = at('03-01 08:00'); time;) {
    const month = historyMonth(records, time);
    doors += month.doors;
    time = month.previousAt;
  }
  expect(doors).toBe(new Set(lists.visits.map((visit) => visit.houseId + visit.at.slice(0, 10))).size);
});
