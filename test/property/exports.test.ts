import * as fc from 'fast-check';

import { addReturnVisit } from '@/lib/actions/returnVisits';
import { changeSettings } from '@/lib/actions/settings';
import { logVisit } from '@/lib/actions/visits';
import { notAtHomeMessage, returnVisitMessage } from '@/lib/exchange/export/messages';
import { settingsOf } from '@/lib/records/settings';
import type { Repository } from '@/lib/storage/repository';
import { exportText, importInto, treeOf } from '@/test/support/exchange';
import { afterHistory, anyHistory, runs, SECRET } from '@/test/support/histories';
import { saveAdding, snapshot } from '@/test/support/repository';

const forAnyRecords = (check: (repository: Repository) => unknown) =>
  fc.assert(
    fc.asyncProperty(anyHistory(50), async (history) => {
      await check(await afterHistory(history));
    }),
    runs(80),
  );

test('back up, erase and import gives the same records', () =>
  forAnyRecords(async (repository) => {
    await repository.save(changeSettings({ theme: 'dark', defaultLeadMin: 1440 })).stored;
    const before = treeOf(repository.records);
    const backup = exportText(repository.records);

    await repository.eraseAll();
    expect(Object.values(snapshot(repository.records)).flat()).toEqual([]);
    await importInto(repository, backup);

    expect(treeOf(repository.records)).toEqual(before);
    expect(settingsOf(repository.records)).toMatchObject({ theme: 'dark', defaultLeadMin: 1440 });
  }));

test('with notes off, no file or not-at-home text holds a word about anyone, a pin or a next date', () =>
  forAnyRecords(({ records }) => {
    const territoryIds = records.list('territories').map(({ id }) => id);
    const outputs = [
      ...[undefined, ...territoryIds].flatMap((territoryId) =>
        (['csv', 'json', 'pdf'] as const).map((format) =>
          exportText(records, { territoryId, contents: 'no_notes' }, format),
        ),
      ),
      ...territoryIds.map((id) => notAtHomeMessage(records, id)),
      ...records.list('streets').map(({ id, territoryId }) => notAtHomeMessage(records, territoryId, id)),
    ];
    expect(outputs.join()).not.toMatch(
      new RegExp(`${SECRET}|51\\.98765|"lat"|"lng"|nextVisitAt|"(notes|interests|requests)":"\\d`),
    );
  }));

test('with notes on, every format holds every label and note', () =>
  forAnyRecords(({ records }) => {
    const texts = [
      ...records.list('visits').map(({ notes }) => notes.trim()),
      ...records.list('returnVisits').map(({ personLabel }) => personLabel),
    ];
    for (const format of ['csv', 'json', 'pdf'] as const) {
      const file = exportText(records, { contents: 'with_notes' }, format);
      expect(texts.filter((text) => !file.includes(text))).toEqual([]);
      expect(file).not.toContain(`${SECRET} draft`);
    }
  }));

test('one person’s text holds nothing of anyone else at the house', () =>
  forAnyRecords(async (repository) => {
    for (const { id: houseId } of repository.records.list('houses')) {
      const [id] = await saveAdding(
        repository,
        'returnVisits',
        addReturnVisit(houseId, { personLabel: 'Lodger' }),
      );
      repository.save(logVisit(houseId, { outcome: 'conversation', notes: 'Own words', returnVisitId: id }));
      const text = returnVisitMessage(repository.records, id, { withCalls: true });
      expect(text).toContain('Own words');
      expect(text).not.toContain(SECRET);
      expect(returnVisitMessage(repository.records, id, { withCalls: false })).not.toContain('Own words');
    }
  }));
