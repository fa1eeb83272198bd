import { strToU8, zipSync } from 'fflate';

import { deletePlace } from '@/lib/actions/deletePlace';
import { contentId } from '@/lib/addresses/adding/contentId';
import { isAddressList } from '@/lib/addresses/files/readListFile';
import { readWorkbook } from '@/lib/addresses/files/workbook';
import { answersGivingJob } from '@/lib/addresses/table/layouts';
import { orderedHouses, orderedStreets, orderedTerritories } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';
import {
  answering,
  caseFile,
  doorText,
  importList,
  listFile,
  openQuestions,
  previewOf,
  streetsOf,
} from '@/test/support/addresses';
import { repositoryWith } from '@/test/support/exchange';
import { elmStreet } from '@/test/support/fixtures';
import { openReady, snapshot } from '@/test/support/repository';
import { workbookOf, type SheetRows } from '@/test/support/workbook';

let empty: Records;
beforeAll(async () => {
  empty = (await openReady()).records;
});

const read = async (...lines: string[]) => previewOf(empty, await listFile(lines.join('\n')));
const readBook = async (sheets: Record<string, SheetRows>) =>
  previewOf(empty, await listFile(workbookOf(sheets), 'list.xlsx'));

function stored(records: Records) {
  return orderedTerritories(records).flatMap((territory) =>
    orderedStreets(records, territory.id).map(
      ({ id, name }) => `${territory.name} / ${name}: ${orderedHouses(records, id).map(doorText).join(', ')}`,
    ),
  );
}

async function imported(name: string, ...answers: string[]) {
  const repository = await openReady();
  const { records } = repository;
  const again = async () => answering(records, previewOf(records, await caseFile(name)), ...answers);
  const preview = await again();
  await importList(repository, preview);
  const house = (number: string) => records.list('houses').find((each) => each.number === number);
  return { repository, records, preview, house, again };
}

describe('the cases', () => {
  const CASES: [name: string, answers: string[], streets: string[], leftOut: number[]][] = [
    [
      'scheduler.csv',
      ['ordinary'],
      [
        'A 1 / Fern Street: 1/9, 2, 4, 6*, 8 unit 1, 8 unit 2*',
        'R 1 / Gorge Road: 007, No number, No number 2',
      ],
      [5],
    ],
    ['direcciones.xlsx', [], ['Norte 12 / Cedar Dr: 105, 107*', 'Norte 13 / 40 Pond Rd: E4'], [5, 7]],
    [
      'enderecos.xlsx',
      [],
      [
        '1-Jd. Azul / Rua 7 de Setembro: 120, 120-124*, 120/3, S/N, S/N 2*',
        '1-Jd. Azul / Avenida São João: 15*',
      ],
      [],
    ],
    ['gebiet-7.csv', [], ['gebiet-7 / Mühlenweg: 1, 3a*, 5-7', 'gebiet-7 / Straße des 17. Juni: 2, 4*'], []],
    [
      'walk-list.csv',
      [],
      [
        'walk-list / Maple St: 12, 14 unit 2, 14 unit 3d',
        'walk-list / 5th Ave: 421 1/2',
        'walk-list / Highway 41: 900',
      ],
      [8],
    ],
    [
      'sin-encabezado.tsv',
      [],
      [
        'sin-encabezado / C. 14-B: 3105A',
        'sin-encabezado / C. 6: 1830',
        'sin-encabezado / Av. Juárez: 12, 14',
      ],
      [],
    ],
  ];

  test.each(CASES)('%s gives its doors, no visit and no name', async (name, answers, streets, leftOut) => {
    const { records, preview } = await imported(name, ...answers);
    expect(stored(records)).toEqual(streets);
    expect(preview.reading.leftOut.map(({ at }) => at)).toEqual(leftOut);
    expect(records.list('visits')).toEqual([]);
    expect(JSON.stringify(snapshot(records))).not.toMatch(/Resident|555 0101/);
  });

  test.each(CASES)(
    '%s changes nothing a second time, and comes in again once deleted',
    async (name, answers, streets) => {
      const { repository, records, again } = await imported(name, ...answers);
      const ids = () =>
        records
          .list('houses')
          .map(({ id }) => id)
          .sort();
      const first = ids();
      expect((await again()).merge.changes).toEqual([]);

      for (const { id } of records.list('territories'))
        await repository.save(deletePlace('territories', id)).stored;
      await importList(repository, await again());
      expect(stored(records)).toEqual(streets);
      expect(ids()).toEqual(first);
    },
  );

  test('pins, notes, towns and dates', async () => {
    const scheduler = await imported('scheduler.csv', 'ordinary');
    expect(scheduler.house('4')).toMatchObject({ lat: -41.2102, lng: 174.9002, notes: 'Steep steps' });
    expect(scheduler.house('6')?.lat).toBeUndefined();
    expect(scheduler.house('No number')?.notes).toBe('Red barn');

    const { house, records, preview } = await imported('gebiet-7.csv');
    expect(records.list('territories')[0].town).toBe('Altdorf');
    expect(house('1')).toMatchObject({ lat: 50.9375, lng: 6.9603 });
    expect(house('4')?.doNotCallSince).toMatch(/^2024-03-14/);
    expect(preview.reading.remarks).toContain(
      'An empty street cell takes the street above: rows 5, 6 and 9.',
    );
  });

  test('an unknown status must be answered, and several territories ticked', async () => {
    const file = await caseFile('scheduler.csv');
    const preview = previewOf(empty, file);
    expect(openQuestions(preview).map(({ title }) => title)).toEqual(['“Custom1”']);
    expect(preview.problems.questions).toBeDefined();
    const { choices } = answering(empty, preview, 'doNotCall');
    expect(streetsOf(previewOf(empty, file, choices))[1]).toBe('Gorge Road: No number, No number 2*, 007');
    expect(previewOf(empty, file, { ...choices, ticked: [] }).problems.ticks).toBeDefined();
  });
});

describe('a do-not-call is never missed silently', () => {
  test.each([
    ['in a note', ['Street,Number,Notes', 'Oak Rd,1,', 'Oak Rd,3,DNC']],
    ['in the column of names', ['Address,Name', '1 Oak Rd,Ann', '3 Oak Rd,DO NOT CALL']],
    ['beside the number', ['Street,Number', 'Oak Rd,1', 'Oak Rd,3 (DNC)']],
    ['after the address', ['Address', '1 Oak Rd', '3 Oak Rd - do not call']],
    ['past the last heading', ['Street,Number', 'Oak Rd,1', 'Oak Rd,3,dnc']],
    ['under a heading', ['Street,Number', 'Oak Rd,1', 'Oak Rd,3', '', 'Do not call', 'Oak Rd,3']],
    ['as only a date', ['Street,Number,DNC date', 'Oak Rd,1,', 'Oak Rd,3,2024-03-14']],
    ['in a second column', ['Street,Number,Status,Do Not Call?', 'Oak Rd,1,Active,N', 'Oak Rd,3,Active,Y']],
    ['on a row marked for removal', ['Street,Number,Status,DNC', 'Oak Rd,1,,', 'Oak Rd,3,Delete,x']],
    ['in columns side by side', ['Street,No,DNC,No,DNC', 'Oak Rd,1,,3,x']],
    [
      'beside the status’s date',
      ['Street,Number,Status,StatusDate', 'Oak Rd,1,Home,2026-01-02', 'Oak Rd,3,DoNotCall,2026-01-02'],
    ],
    ['in French', ['Rue;N°;Ne pas visiter', 'Oak Rd;1;non', 'Oak Rd;3;oui']],
    ['in Italian', ['Via;Civico;Stato', 'Oak Rd;1;Assente', 'Oak Rd;3;Non visitare']],
  ])('%s', async (_where, lines) => {
    const preview = await read(...lines);
    expect(streetsOf(preview)).toEqual(['Oak Rd: 1, 3*']);
    expect(openQuestions(preview)).toEqual([]);
  });

  test.each([
    ['a note that goes on', ['Street,Number,Notes', 'Oak Rd,1,', 'Oak Rd,3,Do not call before ten']],
    ['a cross in a status column', ['Street,Number,Status', 'Oak Rd,1,', 'Oak Rd,3,x']],
    ['a cross under an unknown heading', ['Street,Number,Avoid', 'Oak Rd,1,', 'Oak Rd,3,x']],
    ['a yes under an unknown heading', ['Street,Number,Opted out', 'Oak Rd,1,', 'Oak Rd,3,Yes']],
    ['a status under a longer heading', ['Street,Number,Call status', 'Oak Rd,1,', 'Oak Rd,3,Hostile']],
    ['a header in another language', ['Straat,Huisnummer,Niet bellen', 'Oak Rd,1,', 'Oak Rd,3,ja']],
    ['a date with no mark', ['Street,Number,Status,DNC date', 'Oak Rd,1,,', 'Oak Rd,3,Active,2024-03-14']],
  ])('%s is asked about', async (_what, lines) => {
    const preview = await read(...lines);
    expect(preview.problems.questions).toBeDefined();
    expect(streetsOf(answering(empty, preview, 'doNotCall'))).toEqual(['Oak Rd: 1, 3*']);
  });

  test('one that has no door is listed as unplaced', async () => {
    const { reading } = await read(
      'Red rows are do not calls',
      'Street,Number,DNC',
      'Oak Rd,1,',
      'Oak Rd,12-Mar,x',
    );
    expect(reading.leftOut).toMatchObject([
      { at: 1, isDoNotCall: true },
      { at: 4, isDoNotCall: true },
    ]);
  });

  test('a sheet of them marks the doors on the other sheets', async () => {
    const preview = await readBook({
      North: [
        ['Street', 'Number'],
        ['Oak Rd', 1],
        ['Oak Rd', 3],
      ],
      South: [
        ['Street', 'Number'],
        ['Ash Close', 3],
      ],
      'Do not calls': [['Address'], ['3 Oak Road']],
    });
    expect(preview.territories.map(({ label }) => label)).toEqual(['North', 'South']);
    expect(streetsOf(preview)).toEqual(['Oak Rd: 1, 3*', 'Ash Close: 3']);
  });

  test('one does not land on the same address in the next village', async () => {
    const preview = await read('Street,Number,Town,DNC', 'High St,1,Ash,', 'High St,1,Elm,x');
    expect(streetsOf(preview)).toEqual(['High St (Ash): 1', 'High St (Elm): 1*']);
  });
});

describe('columns', () => {
  test.each([
    ['Flat 2, 14 Maple St, Leeds', 'Maple St: 14 unit 2'],
    ['12 bis, rue de la Paix', 'rue de la Paix: 12 bis'],
    ['Rose Cottage, Mill Lane', 'Mill Lane: Rose Cottage'],
    ['12 E Main St', 'E Main St: 12'],
    ['Rua Azul, 120 - Centro', 'Rua Azul: 120'],
    ['Rua 7 de Setembro, nº 15, apto 3', 'Rua 7 de Setembro: 15 unit 3'],
    ['Calle Mayor 5, 2º B', 'Calle Mayor: 5 unit 2º B'],
    ['Calle 45 # 12-15', 'Calle 45: 12-15'],
    ['Camino Real s/n', 'Camino Real: s/n'],
    ['Straße des 17. Juni 4 a, 10623 Berlin', 'Straße des 17. Juni: 4 a'],
    ['Hauptstr.5', 'Hauptstr.: 5'],
  ])('the whole address %s', async (address, street) => {
    expect(streetsOf(await read('Address', `"${address}"`))).toEqual([street]);
    expect(streetsOf(await read('Address', address))).toEqual([street]);
  });

  test('a street may head its numbers', async () => {
    const preview = await read('House,Notes', 'Oak Road', '1', '3,Dog', 'Ash Close', '2');
    expect(streetsOf(preview)).toEqual(['Oak Road: 1, 3', 'Ash Close: 2']);
  });

  test('a footer is no street', async () => {
    const preview = await read('Street,Number', 'Oak Rd,1', 'Gorge Road', 'Total,2', 'Printed in March');
    expect(streetsOf(preview)).toEqual(['Oak Rd: 1', 'Gorge Road: No number']);
    expect(preview.reading.leftOut.map(({ cause }) => cause)).toEqual(['A total', 'Not an address']);
  });

  test('the user can give any column a job', async () => {
    const preview = await read('Улица,Дом,Квартира', 'Ленина,5,7', 'Ленина,5,9');
    const answers = answersGivingJob(preview.reading.layouts![0], 2, 'unit');
    expect(streetsOf(previewOf(empty, preview.source, { answers }))).toEqual(['Ленина: 5 unit 7, 5 unit 9']);
  });

  test('a date that could be either way round is asked about', async () => {
    const preview = await read('Street,Number,DNC', 'Oak Rd,1,03/04/2024');
    const since = (order: string) =>
      answering(empty, preview, order).taken[0].streets[0].doors[0].house.doNotCallSince;
    expect([since('dayFirst'), since('monthFirst')]).toEqual([
      '2024-04-03T12:00:00.000Z',
      '2024-03-04T12:00:00.000Z',
    ]);
  });
});

describe('adding to a territory', () => {
  const list = () =>
    listFile('Territory number,Street,Number,DNC\n26,Elm St.,2,x\n26,Elm St.,9,\n26,Oak Rd,1,');

  test('it is found by its number, and its street by another spelling', async () => {
    const own = elmStreet(3);
    own.territories[0].number = '26';
    const repository = await repositoryWith(own);
    await importList(repository, previewOf(repository.records, await list()));
    expect(stored(repository.records)).toEqual(['North 4 / Elm Street: 1, 2*, 3, 9', 'North 4 / Oak Rd: 1']);
  });

  test('a renumbered house neither comes again nor takes a mark meant for its old address', async () => {
    const repository = await openReady();
    const { records } = repository;
    await importList(repository, previewOf(records, await list()));
    const nine = records.list('houses').find(({ number }) => number === '9')!;
    await repository.save(() => ({ put: { houses: [{ ...nine, number: '11' }] } })).stored;
    expect(previewOf(records, await list()).merge.changes).toEqual([]);
    await importList(repository, previewOf(records, await listFile('Territory,Address,DNC\n26,9 Elm St,x')));
    expect(stored(records)[0]).toBe('Territory 26 / Elm St.: 2*, 9*, 11');
  });

  test('ids follow from the content alone, and never change', () => {
    expect(contentId('territory', 'NORTH 4')).toBe('84b891a8-8b43-870d-8ed4-df22fa38e838');
    const ids = Array.from({ length: 50_000 }, (_, index) =>
      contentId(`street ${index % 100}`, String(index)),
    );
    expect(new Set(ids.map((id) => id.slice(0, 13))).size).toBe(ids.length);
  });
});

test('a long workbook is read in lots, which keep their rows’ numbers and text', async () => {
  const rows = Array.from({ length: 1_400 }, (_, index) =>
    index % 7 === 3 ? [] : [`Straße ${index % 90}`, index],
  );
  const progress: number[] = [];
  const sheets = await readWorkbook(
    workbookOf({ One: rows, Two: rows }),
    async (done) => void progress.push(done),
  );
  const filled = rows.flatMap((row, index) =>
    row.length > 0 ? { at: index + 1, cells: row.map(String) } : [],
  );
  expect(sheets).toEqual([
    { name: 'One', rows: filled },
    { name: 'Two', rows: filled },
  ]);
  expect(progress).toHaveLength(4);
});

describe('refusals', () => {
  const rows = (count: number) => [
    ['Street', 'Number'],
    ...Array.from({ length: count }, (_, index) => ['Oak Rd', index]),
  ];

  test('20,000 rows are taken, and one more is not', async () => {
    expect((await listFile(rows(20_000).join('\n'))).tables[0].body).toHaveLength(20_000);
    await expect(listFile(rows(20_001).join('\n'))).rejects.toThrow('more than 20,000 rows');
    await expect(listFile(workbookOf({ List: rows(20_100) }), 'list.xlsx')).rejects.toThrow(
      'more than 20,000 rows',
    );
  });

  test.each<[string, () => string | Uint8Array, string]>([
    [
      '50 MB unpacked',
      () => zipSync({ 'xl/workbook.xml': new Uint8Array(51_000_000) }, { level: 1 }),
      'list.xlsx',
    ],
    [
      'Row 402 has a value far to the right',
      () => workbookOf({ List: [...rows(400), [...Array(16_000).fill(''), 'x']] }),
      'list.xlsx',
    ],
    ['damaged or was cut short', () => workbookOf({ List: rows(50) }).slice(0, 900), 'list.xlsx'],
    ['not an Excel workbook', () => zipSync({ 'content.xml': strToU8('<a/>') }), 'list.ods'],
    ['old XLS format', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'list.xls'],
    ['Row 2 has a quotation mark', () => 'Street,Number,Notes\nOak Rd,1,"Dog\nOak Rd,3,DNC', 'list.csv'],
    ['no rows of addresses', () => 'Street,Number\n', 'list.csv'],
  ])('%s', async (message, content, name) => {
    await expect(listFile(content(), name)).rejects.toThrow(message);
  });

  test('a file that is not UTF-8', async () => {
    await expect(caseFile('windows-1252.csv')).rejects.toThrow(/not UTF-8.*“CSV UTF-8”.*workbook itself/);
  });

  test('Doorbook’s own files, sound or not, are left to their reader', () => {
    expect([
      isAddressList('a.bin', '{"schemaVersion":1'),
      isAddressList('a.json', 'hello'),
      isAddressList('a.json', undefined),
    ]).toEqual([false, false, false]);
  });
});
