import { execFileSync } from 'node:child_process';

import { LISTED_DOORS, NOTE } from '@/test/engine/inputs';
import { testFile } from '@/test/support/fixtures';

// HERMES=path adds the phones' own engine, which lacks things that Node and Chromium have.
const HERMES = process.env.HERMES;

function roundTripOn(hermes: string) {
  const printed = execFileSync(process.execPath, ['scripts/run-logic.mjs', 'test/engine/roundTrip.ts'], {
    encoding: 'utf8',
    env: { ...process.env, HERMES: hermes },
    maxBuffer: 100_000_000,
  });
  return JSON.parse(decodeURIComponent(printed));
}

const onNode = roundTripOn('');
const engines = Object.entries({ Node: onNode, ...(HERMES && { Hermes: roundTripOn(HERMES) }) });

describe.each(engines)('on %s', (engine, results) => {
  test.each(['reopened', 'recovered', 'restored', 'unlocked'])('the records are whole once %s', (step) => {
    expect(results[step].visits).toContainEqual(expect.objectContaining({ notes: NOTE }));
    expect(results[step]).toEqual(results.saved);
  });

  test('what release 1.0 stored and exported opens whole', () => {
    const { settings, drafts, deleted, ...tree } = JSON.parse(
      testFile('released', 'records-1.json').toString(),
    );
    expect(results).toMatchObject({ releasedStore: tree, releasedExport: tree });
  });

  test('a file with a bad value is refused, naming the field', () => {
    expect(results.refusal).toMatch(/outcome/);
  });

  test('a note comes through the spreadsheet and the page, and search finds it', () => {
    expect(results.csv.flat()).toContainEqual(expect.stringContaining(NOTE.split('\n')[0]));
    expect(results.page).toContain('👩‍👧');
    expect(results.found).toEqual([['notes'], ['near']]);
  });

  test.each(Object.entries(LISTED_DOORS))('%s is read', (name, door) => {
    expect(results.lists[name]).toContain(door);
  });

  test('a pasted list is read', () => {
    expect([...results.pasted].sort().join()).toBe(
      'Oak Rd 1,Oak Rd 3,Oak Rd 5,Oak Rd 7!,Oak Rd 9,Ásh Close 2,Ásh Close 3',
    );
  });

  test('a workbook is read that is large enough for its library to want a Worker', () => {
    expect(results.workbookHouses).toBe(6000);
  });

  if (engine === 'Hermes') {
    // The page words its dates with Intl, which on Linux is not the phones'.
    test('every result is the same as on Node', () => {
      expect(results).toEqual({ ...onNode, page: expect.any(String) });
    });
  }
});
