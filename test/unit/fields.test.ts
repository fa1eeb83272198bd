import { RecordIndex } from '@/lib/changes/RecordIndex';
import type { Field } from '@/lib/records/fields/field';
import { FIELDS } from '@/lib/records/fields/table';
import { erased } from '@/lib/records/privacy';
import { TREE_COLLECTIONS } from '@/lib/records/tree';
import { exportText, importInto, planOf, treeOf } from '@/test/support/exchange';
import { filledRecords } from '@/test/support/filledRecords';
import { openReady } from '@/test/support/repository';

const filled = filledRecords();
const records = new RecordIndex(filled);
const everyField = TREE_COLLECTIONS.flatMap((collection) =>
  Object.entries<Field>(FIELDS[collection]).map(([name, field]) => ({
    collection,
    name,
    ...field,
    value: filled[collection][0][name],
  })),
);

test('a backup carries every field but the phone’s own, and they come back as they were', async () => {
  const expected = filledRecords();
  for (const { collection, name, reach } of everyField)
    if (reach === 'phone') delete expected[collection][0][name];
  const repository = await openReady();
  await importInto(repository, exportText(records));
  expect(treeOf(repository.records)).toEqual(expected);
});

test.each([
  ['no_notes', ['shared']],
  ['with_notes', ['shared', 'private']],
] as const)('a %s export holds no value, or time of one, beyond %p', (contents, reaches) => {
  const files = (['json', 'csv', 'pdf'] as const).map((format) => exportText(records, { contents }, format));
  const { lists } = planOf(new RecordIndex(), files[0]).file;
  for (const { collection, name, reach, value, kind } of everyField) {
    const [read] = lists[collection];
    const travels = reaches.includes(reach);
    expect([name, read[name] === value, name in read.editedAt]).toEqual([name, travels, travels]);
    if (!travels && kind !== 'flag' && kind !== 'choice') expect(files.join()).not.toContain(String(value));
  }
});

test('erasing takes every private value, and no other', () => {
  for (const { collection, name, reach, value } of everyField) {
    const isKept = erased(collection, filled[collection][0])[name] === value;
    expect([name, isKept]).toEqual([name, reach === 'shared' || reach === 'phone']);
  }
});

test('fields that merge together travel together', () => {
  for (const { collection, name, reach, mergesWith = name } of everyField)
    expect([name, FIELDS[collection][mergesWith].reach]).toEqual([name, reach]);
});
