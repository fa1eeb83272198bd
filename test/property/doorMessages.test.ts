import * as fc from 'fast-check';

import { finish } from '@/lib/basics/steps';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { readList } from '@/lib/addresses/readList';
import { doorsMessage, notAtHomeMessage, partnerMessage } from '@/lib/exchange/export/messages';
import type { Records } from '@/lib/records/records';
import type { House, HouseNumber } from '@/lib/records/types';
import { aVisit, elmStreet } from '@/test/support/fixtures';
import { runs } from '@/test/support/histories';

const STREETS = [
  'Elm Street',
  'Calle 5',
  '5th Avenue',
  'Block B: east',
  'The "Ridings"',
  'Οδός Ερμού',
  'Av. 9 de Julio, Sur',
];
const ODD_NUMBERS = [
  '12a',
  '413-419',
  '421 1/2',
  '007',
  'Rose Cottage',
  'S/N 2',
  'Barn, left',
  'The "Old" Mill',
  'Mill Road Farm',
  '3丁目',
  '12h',
  '2x',
  '0',
  'No number 2',
];
const UNITS = ['B', '2a', 'G1', '2, left', '1-2'];

const anyRun = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1, max: 60 }), fc.constantFrom(101, 997, 2024, 9997, 15302, 99998)),
    fc.integer({ min: 1, max: 8 }),
    fc.constantFrom(1, 2),
  )
  .map(([from, length, step]) => Array.from({ length }, (_, index) => String(from + index * step)));
const anyNumber = fc.oneof(fc.constantFrom(...ODD_NUMBERS), fc.integer({ min: 1, max: 99 }).map(String));
const anyDoors: fc.Arbitrary<HouseNumber[]> = fc.oneof(
  anyRun.map((numbers) => numbers.map((number) => ({ number }))),
  anyNumber.map((number) => [{ number }]),
  fc
    .tuple(anyNumber, fc.oneof(anyRun, fc.subarray(UNITS, { minLength: 1 })))
    .map(([number, units]) => units.map((unit) => ({ number, unit }))),
);

/** Nobody was at home at any door, and every seventh is a do-not-call. */
const anyTerritory = fc
  .uniqueArray(fc.tuple(fc.constantFrom(...STREETS), fc.array(anyDoors, { minLength: 1, maxLength: 5 })), {
    minLength: 1,
    maxLength: 3,
    selector: ([name]) => name,
  })
  .map((streets) => {
    const {
      territories,
      streets: [street],
      houses: [house],
    } = elmStreet(1);
    const doors = streets.flatMap(([streetId, batches]) =>
      batches
        .flat()
        .map((door) => [`${streetId}|${door.number}|${door.unit ?? ''}`, { ...door, streetId }] as const),
    );
    const houses = [...new Map(doors)].map(([id, door], index) => ({
      ...house,
      ...door,
      id,
      doNotCall: index % 7 === 1,
    }));
    return new RecordIndex({
      territories,
      streets: streets.map(([name], sortIndex) => ({ ...street, id: name, name, sortIndex })),
      houses,
      visits: houses.flatMap(({ id }) => [
        aVisit(id, '2026-11-06T17:32:00.000Z'),
        aVisit(id, '2026-12-05T09:00:00.000Z'),
      ]),
    });
  });

function expectToRead(text: string, houses: readonly House[], holder: Records) {
  for (const [records, territoryId] of [[new RecordIndex()], [holder, 'north']] as const) {
    const { territories, questions, leftOut } = finish(readList({ text }, {}, records, territoryId));
    const doors = territories
      .flatMap(({ streets }) => streets)
      .flatMap(({ name, doors: listed }) =>
        listed.map(
          ({ number, unit = '', doNotCall, outcomes = [] }) =>
            `${name}|${number}|${unit} ${doNotCall}${outcomes}`,
        ),
      );
    expect({ text, questions, leftOut, doors: doors.sort() }).toEqual({
      text,
      questions: [],
      leftOut: [],
      doors: houses.map(({ id, doNotCall }) => `${id} ${doNotCall}`).sort(),
    });
  }
}

const forAnyTerritory = (check: (records: Records) => void) =>
  fc.assert(fc.property(anyTerritory, check), runs(80));

test('a partner’s message is read back as its doors and do-not-calls, on this phone or another', () =>
  forAnyTerritory((records) => {
    const text = partnerMessage(records, {
      territoryId: 'north',
      streetIds: STREETS,
      side: 'both',
      onlyToDo: false,
    });
    expectToRead(text, records.list('houses'), records);
  }));

test('a list of not-at-homes is read back likewise, and logs nothing', () =>
  forAnyTerritory((records) =>
    expectToRead(notAtHomeMessage(records, 'north'), records.list('houses'), records),
  ));

test('chosen addresses are read back likewise', () =>
  forAnyTerritory((records) => {
    const houses = records.list('houses').filter(({ doNotCall }) => !doNotCall);
    expectToRead(
      doorsMessage(
        records,
        houses.map(({ id }) => id),
      ),
      houses,
      records,
    );
  }));
