import * as fc from 'fast-check';
import { parse, unparse } from 'papaparse';

import type { ListPreview } from '@/lib/addresses/previewList';
import { readHouseList } from '@/lib/addresses/readHouseList';
import type { ListSource } from '@/lib/addresses/source';
import { doorsMessage, notAtHomeMessage, partnerMessage } from '@/lib/exchange/export/messages';
import { FileError } from '@/lib/exchange/format';
import { houseKey } from '@/lib/places/identity';
import { FIELDS } from '@/lib/records/fields/table';
import { textProblem } from '@/lib/records/limits';
import type { Records } from '@/lib/records/records';
import { doorText, listFile, openQuestions, previewOf, streetsOf } from '@/test/support/addresses';
import { exportText, repositoryWith } from '@/test/support/exchange';
import { aVisit, elmStreet, testFile } from '@/test/support/fixtures';
import { runs } from '@/test/support/histories';
import { openReady } from '@/test/support/repository';
import { workbookOf } from '@/test/support/workbook';

let empty: Records;
beforeAll(async () => {
  empty = (await openReady()).records;
});

const oneOf = (texts: string) => fc.constantFrom(...texts.split('|'));

test('the same list saved another way gives the same doors', async () => {
  const saving = fc.record({
    name: oneOf('scheduler.csv|gebiet-7.csv|walk-list.csv|sin-encabezado.tsv'),
    delimiter: oneOf(',|;|\t|workbook'),
    newline: oneOf('\n|\r\n|\r'),
    quotes: fc.boolean(),
    letters: fc.constantFrom<(text: string) => string>(
      String,
      (text) => text.toUpperCase(),
      (text) => text.toLowerCase(),
      (text) => text && ` ${text.normalize('NFD')} `,
    ),
    title: fc.constantFrom([], [['Our territory, spring 2026'], ['']]),
    hasGaps: fc.boolean(),
  });
  const doorsOf = (source: ListSource) =>
    streetsOf(previewOf(empty, source)).map((street) => street.toUpperCase());
  await fc.assert(
    fc.asyncProperty(saving, async ({ name, letters, title, hasGaps, ...format }) => {
      const text = testFile('cases', 'addresses', name).toString();
      const { data } = parse<string[]>(text.trim());
      const rows = [
        ...title,
        ...data.flatMap((row) => (hasGaps ? [row.map(letters), ['']] : [row.map(letters)])),
      ];
      const saved = format.delimiter === 'workbook' ? workbookOf({ Sheet1: rows }) : unparse(rows, format);
      expect(doorsOf(await listFile(saved))).toEqual(doorsOf(await listFile(text)));
    }),
    runs(150),
  );
});

test('Doorbook reads every list of doors that it writes', async () => {
  const door = fc.record({
    number: fc.oneof(
      fc.integer({ min: 1, max: 14 }).map(String),
      oneOf(
        '4a|5-7|007|1/9|12 1/2|S/N|S/N 2|No number|Rose Cottage|Barn, old|=1+1|-3|The "Ark"|May 5|12-Mar|2 to 8|Spoke|١٢',
      ),
    ),
    unit: fc.option(oneOf('1|B|2-4|Flat 3|top floor|#2'), { nil: undefined, freq: 2 }),
    doNotCall: fc.boolean(),
  });
  const street = fc.record({
    name: oneOf(
      'Elm Street|Route 9|Broadway|40 Pond Rd|Spoke Lane|Block 4: east|@Dock|Meet at Ten|Calle 5, Sur|中山路|12|Total',
    ),
    doors: fc.uniqueArray(door, { minLength: 1, maxLength: 14, selector: houseKey }),
  });
  const territory = fc.record({
    name: oneOf('North 4|Yew Hill|+Wharf|12'),
    number: fc.option(oneOf('12|B-7'), { nil: undefined }),
  });

  await fc.assert(
    fc.asyncProperty(
      territory,
      fc.uniqueArray(street, { minLength: 1, maxLength: 3, selector: ({ name }) => name }),
      async (names, listed) => {
        const base = elmStreet(1);
        const streets = listed.map(({ name }, index) => ({
          ...base.streets[0],
          id: name,
          name,
          sortIndex: index,
        }));
        const houses = listed.flatMap(({ name, doors }) =>
          doors.map((each, index) => ({
            ...base.houses[0],
            ...each,
            id: `${name} ${index}`,
            streetId: name,
          })),
        );
        const visits = houses.map(({ id }) => aVisit(id, '2026-11-01T10:00:00.000Z'));
        const { records } = await repositoryWith({
          territories: [{ ...base.territories[0], ...names }],
          streets,
          houses,
          visits,
        });
        const streetIds = streets.map(({ id }) => id);

        const open = houses.filter(({ doNotCall }) => !doNotCall);
        const chosen = {
          text: doorsMessage(
            records,
            open.map(({ id }) => id),
          ),
        };
        const sources: ListSource[] = [
          await listFile(exportText(records, { contents: 'no_notes' }, 'csv')),
          {
            text: partnerMessage(records, { territoryId: 'north', streetIds, side: 'both', onlyToDo: false }),
          },
          { text: notAtHomeMessage(records, 'north') },
          ...(open.length > 0 ? [chosen] : []),
        ];
        for (const source of sources) {
          const preview = previewOf(empty, source);
          const doors = preview.taken[0]?.streets.flatMap((each) =>
            each.doors.map(({ house }) => `${each.street.name}: ${doorText(house)}`),
          );
          expect({ source, doors: doors?.sort() }).toEqual({
            source,
            doors: (source === chosen ? open : houses)
              .map((house) => `${house.streetId}: ${doorText(house)}`)
              .sort(),
          });
          expect([...openQuestions(preview), ...preview.reading.leftOut]).toEqual([]);
          expect(preview.taken[0].territory.name).toBe(names.name);
          expect(previewOf(records, source).merge.changes).toEqual([]);
        }
      },
    ),
    runs(80),
  );
});

describe('random input', () => {
  const piece = fc.oneof(
    {
      weight: 5,
      arbitrary: oneOf(
        'Oak Rd|Ash Close|Calle|Route|DNC|do not call|New do not call:|NH|Spoke|Not at home:|(tried Fri)|odd|even|to|flats|unit|except|and|no.|none|Street|Number|Address|Status|Territory|S/N|x|__proto__|🚫|İ',
      ),
    },
    { weight: 4, arbitrary: oneOf(' | | |\n|\n|, |,|;|\t|: |-|–|(|)|"|#|/|.|*') },
    { weight: 3, arbitrary: fc.nat(40).map(String) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
  );
  const text = fc
    .tuple(fc.array(piece, { maxLength: 60, size: 'max' }), oneOf('| '))
    .map(([pieces, joint]) => pieces.join(joint));

  function expectSound({ taken }: ListPreview) {
    const streets = taken.flatMap((each) => each.streets);
    const houses = streets.flatMap(({ doors }) => doors).map(({ house }) => house);
    const problems = [
      ...taken.map(({ territory }) => textProblem(FIELDS.territories.name, territory.name)),
      ...streets.map(({ street }) => textProblem(FIELDS.streets.name, street.name)),
      ...houses.map(
        ({ number, unit = '' }) =>
          textProblem(FIELDS.houses.number, number) ?? textProblem(FIELDS.houses.unit, unit),
      ),
    ];
    expect(problems.filter(Boolean)).toEqual([]);
    expect(new Set(houses.map(({ id }) => id)).size).toBe(houses.length);
  }

  async function expectSoundOrRefused(source: () => ListSource | Promise<ListSource>) {
    try {
      const preview = previewOf(empty, await source());
      expectSound(preview);
      const answers = Object.fromEntries(
        preview.questions.map(({ id, options }) => [id, Object.keys(options)[0]]),
      );
      expectSound(previewOf(empty, preview.source, { answers }));
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
    }
  }

  test('gives sound records or a refusal, as a message, a file and a typed list', async () => {
    const header = oneOf('|Street,Number,Status\n|Address\n|Territory;Address;DNC;Unit\n');
    await fc.assert(
      fc.asyncProperty(text, header, async (typed, top) => {
        await expectSoundOrRefused(() => ({ text: typed }));
        await expectSoundOrRefused(() => listFile(`${top}${typed}`.replace('{', '')));
        expect(readHouseList(typed, {}).houses.length).toBeLessThanOrEqual(500);
      }),
      runs(500),
    );
  });

  test('in a workbook’s bytes does the same', async () => {
    const whole = testFile('cases', 'addresses', 'enderecos.xlsx');
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1 }),
        async (edits) => {
          const bytes = Uint8Array.from(whole);
          for (const [at, value] of edits) bytes[at] = value;
          await expectSoundOrRefused(() => listFile(bytes, 'list.xlsx'));
        },
      ),
      runs(60),
    );
  });

  test('repeated at length is read in good time', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { minLength: 1, maxLength: 4 }), async (pieces) => {
        const long = ''.padEnd(9_000, pieces.join(''));
        await expectSoundOrRefused(() => ({ text: `Oak Rd\n${long}` }));
        await expectSoundOrRefused(() => listFile(`Address,Status\n${long},${long}`));
      }),
      runs(25),
    );
  });

  test('around a do-not-call never makes it vanish', () => {
    const flag = oneOf('DNC 77|Do not call: 77 Oak Rd|77 Oak Rd DNC');
    fc.assert(
      fc.property(text, flag, text, (before, line, after) => {
        try {
          const preview = previewOf(empty, { text: `${before}\n${line}\n${after}` });
          const isShown =
            /\b77\*/.test(streetsOf(preview).join()) ||
            preview.reading.leftOut.some(({ isDoNotCall }) => isDoNotCall);
          expect(isShown || openQuestions(preview).length > 0 || preview.taken.length === 0).toBe(true);
        } catch (error) {
          if (!(error instanceof FileError)) throw error;
        }
      }),
      runs(300),
    );
  });
});
