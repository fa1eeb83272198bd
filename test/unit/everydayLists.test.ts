import { RecordIndex } from '@/lib/changes/RecordIndex';
import {
  answering,
  doorText,
  importList,
  listFile,
  openQuestions,
  previewOf,
  streetsOf,
} from '@/test/support/addresses';
import { repositoryWith } from '@/test/support/exchange';
import { elmStreet } from '@/test/support/fixtures';

// Made-up lists and messages in people's own words. The results are model-labelled.

const empty = new RecordIndex({});
const lines = (text: string) => text.replaceAll(' / ', '\n');
const read = async (text: string) => previewOf(empty, await listFile(lines(text)));
const paste = (text: string) => previewOf(empty, { text: lines(text) });
const unplacedIn = (text: string) => paste(text).reading.leftOut.filter(({ isDoNotCall }) => isDoNotCall);

describe('a refusal in other words', () => {
  test.each([
    'doesn’t want us back',
    'elders only',
    'No quiere que le visiten',
    'pediu para não ser visitada',
    'ne veut plus de visite',
    'NPV depuis 2022',
    'pidió que no regresemos',
    'Besuche unerwünscht',
    'will nicht besucht werden',
    'non vuole essere visitato',
  ])('“%s” is asked about in a note, and is never passed over in a message', async (words) => {
    const preview = await read(`Street;Number;Notes / Oak Rd;1;Dog / Oak Rd;3;${words}`);
    expect(streetsOf(answering(empty, preview, 'doNotCall'))).toEqual(['Oak Rd: 1, 3*']);
    expect(unplacedIn(`Oak Rd 1, 3 / The lady at the corner ${words}`)).toHaveLength(1);
  });

  test.each(['not home call back', 'not visited', 'No bell, knock loudly', 'wants a visit'])(
    '“%s” is no refusal',
    async (words) => {
      expect(openQuestions(await read(`Street;Number;Notes / Oak Rd;1;${words}`))).toEqual([]);
    },
  );

  test.each([
    'Calle;Número;Marca / Luna;1; / Luna;3;NB / Luna;5;',
    'Calle;Número;Notas / Luna;1; / Luna;3;X / Luna;5;',
    'Calle;Número;Notas / Luna;1; / Luna;3;No timbrar / Luna;5;',
    'Calle;Número / Luna;1 / Luna;3* / Luna;5',
  ])('the mark in “%s” is asked about', async (list) => {
    expect(streetsOf(answering(empty, await read(list), 'doNotCall'))).toEqual(['Luna: 1, 3*, 5']);
  });
});

test.each([
  [
    'Via;Civico;Scala;Interno;DNC / Via Roma;5;A;1; / Via Roma;5;B;1;x',
    ['Via Roma: 5 unit A 1, 5 unit B 1*'],
  ],
  ['Calle;Número;Piso;Letra;DNC / Luna;5;2º;A; / Luna;5;2º;B;x', ['Luna: 5 unit 2º A, 5 unit 2º B*']],
  ['Calle;Número;Portal;DNC / Luna;5;1; / Luna;5;2;x', ['Luna: 5 unit 1, 5 unit 2*']],
  ['House;Dir;Street;Type;DNC / 100;N;Main;St; / 100;S;Main;St;x', ['N Main St: 100', 'S Main St: 100*']],
  ['Street;House no;House name;DNC / Mill Lane;1;; / Mill Lane;;The Barn;x', ['Mill Lane: 1, The Barn*']],
  ['Endereço;DNC / Rua Azul, 120; / Rua Azul, 120, casa 2;x', ['Rua Azul: 120, 120 unit casa 2*']],
  ['Dirección;DNC / Calle Sol 5, 2º, A; / Calle Sol 5, 2º, B;x', ['Calle Sol: 5 unit 2º, A, 5 unit 2º, B*']],
  [
    'Adresse;DNC / 3 rue Foch, bât. A, appt 3; / 3 rue Foch, bât. B, appt 3;x',
    ['rue Foch: 3 unit bât. A 3, 3 unit bât. B 3*'],
  ],
  [
    'Address;DNC / 12 Oak Rd; / 12 Oak Rd (rear);x / 2 Sea Front;',
    ['Oak Rd: 12, 12 unit rear*', 'Sea Front: 2'],
  ],
  ['Address 1;Address 2 / 1 Oak Rd;Headingley / Flat 2;5 Oak Rd', ['Oak Rd: 1, 5 unit 2']],
  ['Dirección;Departamento / Calle 45 # 12-30;Cundinamarca', ['Calle 45: 12-30']],
  ['Adresse / Hauptstr. 5 50667 Köln', ['Hauptstr.: 5']],
  ['Adresse / 5 rue Foch 75016 Paris', ['rue Foch: 5']],
  ['Nombre;Dir / Ana;Calle Sol 5', ['Calle Sol: 5']],
  ['Name;Suffix;Address / Sam;Jr;5 Oak Rd', ['Oak Rd: 5']],
  ['Street;Number / Oak Rd;1 / ditto;3', ['Oak Rd: 1, 3']],
  ['Street: Oak Road;Terr: 12 / House no;Remarks / 1; / 3;DNC', ['Oak Road: 1, 3*']],
])('each household of “%s” keeps its own door', async (list, streets) => {
  const preview = await read(list);
  expect(streetsOf(preview)).toEqual(streets);
  expect(openQuestions(preview)).toEqual([]);
});

test.each([
  ['DNC / 3 Oak Rd /  / Oak Rd 1-5 odd / Elm St 2, 4', ['Oak Rd: 3*, 1, 5', 'Elm St: 2, 4']],
  ['Oak Rd 1, 3, 5 (3 is DNC)', ['Oak Rd: 1, 3*, 5']],
  ['Oak Rd 1, 3, 5 / DNC 3 (12/03/2020), 5 (2019)', ['Oak Rd: 1, 3*, 5*']],
  ['Oak Rd 1, 3, 5 / 3 and 5 are do not calls', ['Oak Rd: 1, 3*, 5*']],
  ['16 Maple St (do not call, 2019)', ['Maple St: 16*']],
  ['High St 20 flats 1-2 / Do not call: flat 2 at 20', ['High St: 20 unit 1, 20 unit 2*']],
  ['12 Del Monte Ave / 7 Casa Grande Dr', ['Del Monte Ave: 12', 'Casa Grande Dr: 7']],
  ['C/ Real nº 2, 4 / Ojo: no tocar en el 4', ['C/ Real: 2, 4*']],
  ['Calle Sol 5, 2º A / Calle Sol 5, 2º B no visitar', ['Calle Sol: 5 unit 2º A, 5 unit 2º B*']],
  ['Rua Azul 12, 14 / Av. Brasil 14 / Não bater no 14 da Rua Azul', ['Rua Azul: 12, 14*', 'Av. Brasil: 14']],
  ['Rue Foch : 1, 3, 5 / Ne pas sonner au 3 / NPV : 5', ['Rue Foch: 1, 3*, 5*']],
  ['Via Po n. 1, 3 / Non suonare al civico 3', ['Via Po: 1, 3*']],
  ['Oak Rd between 1 and 5 odd', ['Oak Rd: 1, 3, 5']],
  ['100 block of Main St: 101, 103', ['Main St: 101, 103']],
  ['Oak Rd 1, 3 / Spoke: 3 new here, 2019', ['Oak Rd: 1, 3 conversation']],
  ['Oak Rd 2, 4a / DNC 4 A', ['Oak Rd: 2, 4a*']],
  ['Rua A nº 1, 3 / Main St N 2, 4', ['Rua A: 1, 3', 'Main St N: 2, 4']],
  ['Via Roma dal 1 al 5 dispari / al 3 non citofonare', ['Via Roma: 1, 3*, 5']],
])('“%s” is read with no question', (message, streets) => {
  expect(streetsOf(paste(message))).toEqual(streets);
  expect([...openQuestions(paste(message)), ...unplacedIn(message)]).toEqual([]);
});

test.each([
  'Oak Road 1, 3 / Elm Street 2, 4 / DNC: Oak Road 3. Elm Street 4.',
  'Oak Rd 12 flats 1-3 / DNC 12',
  'Rua Azul 4, 5 / Casa 5 da rua Azul pediu para não ser visitada',
  'Oak Rd / 1 / 3 ❌',
  'Calle Luna 6, 8 / NV 8',
  'Oak Rd 1, 3, 5 / Don’t do 5',
])('the last line of “%s” is shown as unplaced', (message) => {
  expect(unplacedIn(message)).toMatchObject([{ text: message.split(' / ').at(-1) }]);
});

test.each(['DNC 3/5', 'DNC 3-5-7'])('“%s” may be several listed doors, and is asked about', (line) => {
  const preview = paste(`Oak Rd 1, 3, 5, 7 / ${line}`);
  expect(streetsOf(answering(empty, preview, 'each'))[0]).toMatch(/^Oak Rd: 1, 3\*, 5\*, 7\*?$/);
  expect(streetsOf(answering(empty, preview, 'one'))).toEqual([`Oak Rd: 1, 3, 5, 7, ${line.slice(4)}*`]);
});

test.each([
  ['1/3/5', '1, 3, 5'],
  ['2a-2c', '2a, 2b, 2c'],
])('“%s” may be several new doors, and is asked about', (typed, doors) => {
  const preview = paste(`Oak Rd ${typed}`);
  expect(streetsOf(answering(empty, preview, 'each'))).toEqual([`Oak Rd: ${doors}`]);
  expect(streetsOf(answering(empty, preview, 'one'))).toEqual([`Oak Rd: ${typed}`]);
});

test('a do-not-call finds a stored house however its letter is joined', async () => {
  const own = elmStreet(1);
  own.houses[0].number = '4a';
  const repository = await repositoryWith(own);
  await importList(repository, previewOf(repository.records, { text: 'DNC 4-A', territoryId: 'north' }));
  expect(repository.records.list('houses').map(doorText)).toEqual(['4a*']);
});
