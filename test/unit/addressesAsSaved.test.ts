import { strToU8, unzipSync, zipSync } from 'fflate';

import { RecordIndex } from '@/lib/changes/RecordIndex';
import { answering, listFile, openQuestions, previewOf, streetsOf } from '@/test/support/addresses';
import { workbookOf, type SheetRows } from '@/test/support/workbook';

// Made-up addresses as mailing lists and spreadsheets leave them. The results are model-labelled.

const empty = new RecordIndex({});
const read = async (...lines: string[]) => previewOf(empty, await listFile(lines.join('\n')));

describe('a town with no comma before it', () => {
  test.each([
    ['12 Oak St Springfield IL 62704', 'Oak St: 12'],
    ['12 OAK ST. SPRINGFIELD, IL 62704-1234 USA', 'OAK ST.: 12'],
    ['12 Oak St Springfield Illinois 62704', 'Oak St: 12'],
    ['12 Oak Ct 62704', 'Oak Ct: 12'],
    ['12 Oak Ct Hartford CT 06107', 'Oak Ct: 12'],
    ['14 Oak St Apt B Springfield IL 62704', 'Oak St: 14 unit B'],
    ['14 Oak St #4 Springfield IL 62704', 'Oak St: 14 unit 4'],
    ['14 Oak St 4B Springfield IL 62704', 'Oak St: 14 unit 4B'],
    ['100 N Main St NE Washington DC 20001', 'N Main St NE: 100'],
    ['9 Broadway New York NY 10004', 'Broadway: 9'],
    ['900 Highway 41 Oak Grove KY 42262', 'Highway 41: 900'],
    ['7 Lake View Dr Overland Park KS 66204', 'Lake View Dr: 7'],
    ['3 St James Ct St Louis MO 63101', 'St James Ct: 3'],
    ['4 Oak Rd Port St Lucie FL 34952', 'Oak Rd: 4'],
    ['5 Oak St Concord NH 03301', 'Oak St: 5'],
    ['3 Elm Ave, Oak Park, IL 60302 DNC', 'Elm Ave: 3*'],
    ['3/14 Smith St Fitzroy VIC 3065', 'Smith St: 3/14'],
    ['10 King St W Toronto ON M5H 1A1', 'King St W: 10'],
    ['16 Earls Court Road London SW5 9QA', 'Earls Court Road: 16'],
  ])('is taken off “%s”, in a file and in a message', async (address, street) => {
    for (const preview of [await read('Address', address), previewOf(empty, { text: address })]) {
      expect(streetsOf(preview)).toEqual([street]);
      expect(openQuestions(preview)).toEqual([]);
    }
  });

  test.each([
    ['18 Oak St Springfield', 'town', 'Oak St: 18'],
    ['18 Old St Pauls', 'none', 'Old St Pauls: 18'],
    ['1 Main St West Hartford CT 06107', 'in West Hartford', 'Main St: 1'],
    ['100 El Camino Real Palo Alto CA 94301', 'in Palo Alto', 'El Camino Real: 100'],
  ])('is asked about in “%s”', async (address, answer, street) => {
    expect(streetsOf(answering(empty, await read('Address', address), answer))).toEqual([street]);
  });

  test.each([
    'Baggot Street Upper',
    'W Avenue K',
    'Bd St Michel',
    'State Road 7A',
    'B St NW',
    'Mount St Mary Rd',
  ])('is not seen in “%s”', async (street) => {
    const preview = await read('Address', `3 ${street}`);
    expect(streetsOf(preview)).toEqual([`${street}: 3`]);
    expect(openQuestions(preview)).toEqual([]);
  });

  test('may be on a line of its own', async () => {
    const text = '12 Oak St\nOak Park IL 60302';
    expect(streetsOf(await read('Address', `"${text}"`))).toEqual(['Oak St: 12']);
    expect(streetsOf(previewOf(empty, { text }))).toEqual(['Oak St: 12']);
  });

  test('is not seen among houses of five digits', () => {
    const text = 'Oak Ct 12341, 12343\n12345 Oak Ct NH 12341\nDNC 12343 or 12347';
    expect(streetsOf(previewOf(empty, { text }))).toEqual([
      'Oak Ct: 12341 not_at_home, 12343*, 12345, 12347*',
    ]);
  });
});

describe('a number that the spreadsheet converted', () => {
  test.each(['45363,', '45363.0,', '12816,', '3/12/26,', '5,45363'])('may be “%s”', async (cells) => {
    const preview = await read('Street,Number,Unit,DNC', 'Oak Rd,1,,', `Oak Rd,${cells},x`);
    const asDate = answering(empty, preview, 'date');
    expect(streetsOf(asDate)).toEqual(['Oak Rd: 1']);
    expect(asDate.reading.leftOut).toMatchObject([
      { at: 3, cause: 'The spreadsheet turned the number into a date', isDoNotCall: true },
    ]);
    expect(answering(empty, preview, 'house').taken[0].streets[0].doors).toHaveLength(2);
  });

  test('is not suspected on a street whose numbers run as high', async () => {
    expect(openQuestions(await read('Street,Number', 'Oak Rd,12816', 'Oak Rd,12818'))).toEqual([]);
  });

  test.each(['12.Mär,', '12/mar,', '4:00 AM,', '1.20E+02,', '5,12-Mar'])(
    'is left out as “%s”',
    async (cells) => {
      const preview = await read('Street,Number,Unit', 'Oak Rd,1,', `Oak Rd,${cells}`);
      expect(streetsOf(preview)).toEqual(['Oak Rd: 1']);
      expect(preview.reading.leftOut[0].cause).toMatch(/^The spreadsheet turned the number into/);
    },
  );

  test('is a date where one belongs', async () => {
    const { taken } = await read('Street,Number,DNC date', 'Oak Rd,1,45365');
    expect(taken[0].streets[0].doors[0].house.doNotCallSince).toBe('2024-03-14T12:00:00.000Z');
  });
});

test.each([
  [['Street;Number;DNC', 'Oak Rd;4;', 'Oak Rd;No. 4;x', 'Oak Rd;#6;', 'Oak Rd;8.;'], '4*, 6, 8'],
  [
    ['Street;Number;Unit', 'Oak Rd;1;N/A', 'Oak Rd;3;NULL', 'Oak Rd;-;#DIV/0!', 'Oak Rd;-;'],
    '1, 3, No number, No number 2',
  ],
  [['Address', '12 B Oak Rd', '14 - 16 Oak Rd', '18 & 20 Oak Rd', '22. Oak Rd'], '12 B, 14-16, 18 & 20, 22'],
  [['Address', '1 Oak Rd Apt4', '1 Oak Rd Spc 14', '1 Oak Rd, 4B'], '1 unit 4, 1 unit 14, 1 unit 4B'],
  [['Address', '1 Oak Rd Rear', '1 Oak Rd, 2nd Floor'], '1 unit Rear, 1 unit 2nd Floor'],
])('%j is one street', async (lines, doors) => {
  const preview = await read(...lines);
  expect(streetsOf(preview)).toEqual([`Oak Rd: ${doors}`]);
  expect(openQuestions(preview)).toEqual([]);
});

test('the end of a range in two columns is no house', async () => {
  const preview = await read('Street,From,To', 'Oak Rd,1,9');
  expect(streetsOf(preview)).toEqual([]);
  expect(preview.reading.leftOut[0].cause).toBe('A range, which only Paste addresses can read');
});

describe('a comment on a workbook’s cell', () => {
  const STACKED = [['Street', 'No'], ['Oak Rd', 1], [], ['Oak Rd', 3]];

  async function withComment(rows: SheetRows, cell: string, text: string) {
    const bytes = zipSync({
      ...unzipSync(workbookOf({ List: rows })),
      'xl/worksheets/_rels/sheet0.xml.rels': strToU8(
        '<Relationships><Relationship Target="../comments1.xml"/></Relationships>',
      ),
      'xl/comments1.xml': strToU8(
        `<comments><commentList><comment ref="${cell}" authorId="0"><text><r><t>${text}</t></r></text></comment></commentList></comments>`,
      ),
    });
    return previewOf(empty, await listFile(bytes, 'list.xlsx'));
  }

  test.each([
    'DNC',
    'Sam Lee:\nDon&apos;t call',
    'Sam Lee:&#10;N&#xE3;o visitar',
    '[Threaded comment]\n\nLearn more: in Excel\n\nComment:\n    Do not call',
  ])('%j marks its row', async (text) => {
    expect(streetsOf(await withComment(STACKED, 'B4', text))).toEqual(['Oak Rd: 1, 3*']);
  });

  test.each(['Do not call:\nasked in 2019', 'Doesn’t want us back'])('%j is asked about', async (text) => {
    const preview = await withComment(STACKED, 'A4', text);
    expect(streetsOf(answering(empty, preview, 'doNotCall'))).toEqual(['Oak Rd: 1, 3*']);
    expect(JSON.stringify(preview.merge.changes)).not.toMatch(/asked|want/);
  });

  test('keeps to its own house among columns side by side', async () => {
    const rows = [
      ['Street', 'No', 'No'],
      ['Oak Rd', 1, 3],
    ];
    expect(streetsOf(await withComment(rows, 'C2', 'DNC'))).toEqual(['Oak Rd: 1, 3*']);
  });
});
