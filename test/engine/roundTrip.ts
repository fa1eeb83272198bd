// Takes records through storage, export, import and each library that reads a file, and prints what came out.
// It runs on bare Hermes too, so it imports nothing of Node's.
import Papa from 'papaparse';

import { importWorkbook, makeWorkbook } from '@/bench/addresses';
import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { storeRecords } from '@/dev/samples/storeRecords';
import { logVisit } from '@/lib/actions/visits';
import { readListFile } from '@/lib/addresses/files/readListFile';
import { previewList } from '@/lib/addresses/previewList';
import type { ListSource } from '@/lib/addresses/source';
import { finish } from '@/lib/basics/steps';
import { exportFile } from '@/lib/exchange/export/exportFile';
import { BACKUP } from '@/lib/exchange/export/scope';
import { planImport } from '@/lib/exchange/import/planImport';
import { readFile } from '@/lib/exchange/import/readFile';
import { openRepository } from '@/lib/launch/openRepository';
import { asLockedFile, lockFile, unlockFile } from '@/lib/locks/lockedFile';
import type { Records } from '@/lib/records/records';
import { TREE_COLLECTIONS } from '@/lib/records/tree';
import { search } from '@/lib/search/search';
import type { FileFormat } from '@/lib/services/files';
import type { Cipher } from '@/lib/services/locks';
import { ROOT_KEY } from '@/lib/storage/layout';
import releasedExport from '@/test/released/export-1.json';
import releasedStore from '@/test/released/storage-1.json';
import { MemoryStore } from '@/test/support/MemoryStore';
import { nextId, openReady, snapshot } from '@/test/support/repository';
import { runMain } from '@/test/support/runMain';

import { LIST_FILES, NOTE } from './inputs';

const NOW = '2027-01-07T10:00:00.000Z';
const CONTEXT = { now: NOW, newId: nextId };

/** The cipher itself is the phone's. This leaves our own steps around it, from text to bytes and back. */
const UNKEYED: Cipher = {
  randomBytes: (count) => new Uint8Array(count),
  seal: async (plain) => btoa(Array.from(plain, (byte) => String.fromCharCode(byte)).join('')),
  open: async (sealed) => Uint8Array.from(atob(sealed), (character) => character.charCodeAt(0)),
};

const treeOf = (records: Records) => snapshot(records, TREE_COLLECTIONS);
const exported = (records: Records, format: FileFormat) =>
  finish(exportFile(records, format, { ...BACKUP, now: NOW }));

async function imported(text: string) {
  const repository = await openReady();
  const { merge } = finish(
    planImport(repository.records, finish(readFile(text)), { owner: 'mine' }, CONTEXT),
  );
  await repository.importTree(merge).stored;
  return treeOf(repository.records);
}

/** "Oak Rd 7!" for each door of a list, where "!" is a do-not-call. */
async function doorsOf(source: ListSource) {
  const repository = await openReady();
  const { records } = repository;
  const { choices, territories } = finish(
    previewList(records, { source, choices: { answers: {} } }, CONTEXT),
  );
  const all = { ...choices, ticked: territories.map(({ key }) => key), name: 'Listed' };
  await repository.importTree(finish(previewList(records, { source, choices: all }, CONTEXT)).merge).stored;
  return records
    .list('houses')
    .map(
      ({ streetId, number, unit, doNotCall }) =>
        [records.get('streets', streetId)?.name, number, unit].filter(Boolean).join(' ') +
        (doNotCall ? '!' : ''),
    );
}

async function doorsOfFile(name: string) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The bundler takes in the whole folder.
  const bytes: Uint8Array = require(`../cases/addresses/${name}`);
  const text = name.endsWith('.xlsx') ? undefined : new TextDecoder().decode(bytes);
  return doorsOf(await readListFile({ name, size: bytes.length, bytes: async () => bytes }, text));
}

runMain(async () => {
  const store = new MemoryStore();
  await storeRecords(store, sampleRecords(SAMPLES.Small, Date.parse(NOW)), nextId);
  const repository = await openReady(store, { clock: () => Date.parse(NOW) });
  const { records } = repository;
  await repository.save(logVisit(records.list('houses')[0].id, { outcome: 'conversation', notes: NOTE }))
    .stored;

  const backup = exported(records, 'json');
  const locked = asLockedFile((await lockFile(backup, 'code', UNKEYED)).text)!;
  const damaged = store.afterRestart();
  damaged.values.set(ROOT_KEY, '{');
  const recovering = await openRepository({ store: damaged, newId: nextId });
  const congregation = await openReady();
  await importWorkbook(congregation, makeWorkbook(6000));
  const lists: Record<string, string[]> = {};
  for (const name of LIST_FILES) lists[name] = await doorsOfFile(name);

  const results = {
    saved: treeOf(records),
    reopened: treeOf((await openReady(store.afterRestart())).records),
    recovered: recovering.state === 'damaged' && treeOf(recovering.recovery.readable),
    restored: await imported(backup.text),
    unlocked: await imported(finish(await unlockFile(locked, 'code', UNKEYED))),
    refusal: await imported(backup.text.replace('"conversation"', '"chat"')).catch(String),
    releasedStore: treeOf((await openReady(new MemoryStore(new Map(Object.entries(releasedStore))))).records),
    releasedExport: await imported(JSON.stringify(releasedExport)),
    csv: Papa.parse(exported(records, 'csv').text).data,
    page: exported(records, 'pdf').text,
    found: ['καλημερα', 'harbuor'].map((typed) => search(records, typed).map(({ kind }) => kind)),
    lists,
    pasted: await doorsOf({ text: 'Oak Rd 1-9 odd\nÁsh Close 2–3\nDNC: 7 Oak Rd' }),
    workbookHouses: congregation.records.list('houses').length,
  };
  // As ASCII, since Hermes prints in the terminal's encoding.
  console.log(encodeURIComponent(JSON.stringify(results)));
});
