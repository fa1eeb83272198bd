import * as fc from 'fast-check';

import { addLatePin } from '@/lib/actions/pins';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import {
  boundsOf,
  cameraAround,
  cameraShowing,
  keepingInView,
  pointOf,
  worldPoint,
  type Point,
  type Size,
} from '@/lib/map/camera';
import { joinPins } from '@/lib/map/joinPins';
import { lookupAddress } from '@/lib/map/lookupAddress';
import { mapsLink } from '@/lib/map/mapsLink';
import { NO_ADDRESS, placeholderNumber } from '@/lib/places/otherCalls';
import type { Coordinates } from '@/lib/records/types';
import { aPerson, elmStreet } from '@/test/support/fixtures';
import { runs } from '@/test/support/histories';
import { nextId } from '@/test/support/repository';

const place = fc
  .tuple(fc.nat(3000), fc.nat(3000))
  .map(([north, east]) => ({ lat: 59.9 + north / 1e5, lng: east / 1e5 - 0.01 }));
const places = fc.array(place, { minLength: 1, maxLength: 60, size: 'max' });
const zooms = fc.integer({ min: 80, max: 200 }).map((tenths) => tenths / 10);
const sizes = fc.record({
  width: fc.integer({ min: 280, max: 1200 }),
  height: fc.integer({ min: 60, max: 1200 }),
});

/** The whole pin is on the map, and left of its buttons. */
const isClear = ({ x, y }: Point, { width, height }: Size) =>
  x >= 24 && x <= width - 86 && y >= 24 && y <= height - 24;

test('no two pins overlap, only those that would are joined, and everyone is in one', () => {
  fc.assert(
    fc.property(places, zooms, (pins, zoom) => {
      const overlap = (a: Coordinates, b: Coordinates) => {
        const [p, q] = [worldPoint(a, zoom), worldPoint(b, zoom)];
        return Math.abs(p.x - q.x) < 48 && Math.abs(p.y - q.y) < 48;
      };
      const spots = joinPins(pins, zoom);
      expect([spots.flat().length, new Set(spots.flat()).size]).toEqual([pins.length, pins.length]);
      expect(spots.every((spot) => spot.every((pin) => overlap(pin, spot[0])))).toBe(true);
      expect(spots.some(([a]) => spots.some(([b]) => a !== b && overlap(a, b)))).toBe(false);
    }),
    runs(100),
  );
});

test('a map opens with every pin clear of its edges and buttons', () => {
  fc.assert(
    fc.property(places, sizes, (pins, size) => {
      const camera = cameraAround(pins, size);
      expect(pins.filter((pin) => !isClear(pointOf(pin, camera, size), size))).toEqual([]);
    }),
    runs(100),
  );
});

test('the chosen pin is kept clear however the map shrinks, and a view survives the trip through its bounds', () => {
  fc.assert(
    fc.property(place, place, zooms, sizes, (centre, pin, zoom, size) => {
      const camera = keepingInView({ ...centre, zoom }, pin, size);
      expect(isClear(pointOf(pin, camera, size), size)).toBe(true);
      expect(cameraShowing(boundsOf(camera, size), size)).toEqual({
        lat: expect.closeTo(camera.lat, 6),
        lng: expect.closeTo(camera.lng, 6),
        zoom: expect.closeTo(zoom, 6),
      });
    }),
    runs(100),
  );
});

test('the link to the maps app holds one pin or one address, as text', () => {
  expect(mapsLink({ lat: 51.5, lng: -1e-7 }, 'android')).toBe('geo:0,0?q=51.500000,-0.000000');
  expect(mapsLink('3 Rose & Crown #2', 'ios')).toBe('maps://?q=3%20Rose%20%26%20Crown%20%232');
});

test.each([
  [{ number: '3', unit: 'B' }, 'Elm Street', '3 Elm Street, Eastwick'],
  [{ number: '' }, 'Elm Street', 'Elm Street, Eastwick'],
  [{ number: '3' }, ' ', ''],
  [{ number: placeholderNumber(nextId()) }, NO_ADDRESS, ''],
])('%j on "%s" is looked up as "%s"', (house, name, address) => {
  expect(lookupAddress({ house, street: { name }, territory: { town: 'Eastwick' } })).toBe(address);
});

describe('a late pin', () => {
  const context = { now: '2027-01-07T10:00:00.000Z', newId: nextId };
  const PIN = { lat: 1, lng: 2 };
  const person = aPerson('h1');
  const [house] = elmStreet().houses;

  test.each([
    ['deleted', person, {}],
    ['pinned by hand', person, { returnVisits: [{ ...person, lat: 5, lng: 5 }] }],
    ['moved', person, { returnVisits: [{ ...person, houseId: 'h2' }] }],
    ['forgotten', house, { houses: [{ ...house, forgottenAt: context.now }] }],
  ])('is dropped if its record has since been %s', (_name, saved, since) => {
    expect(addLatePin(saved, PIN)(new RecordIndex({ ...elmStreet(), ...since }), context)).toEqual({});
  });

  test('leaves a later edit of the house in place', () => {
    const records = new RecordIndex({ ...elmStreet(), houses: [{ ...house, notes: 'Dog' }] });
    expect(addLatePin(house, PIN)(records, context).put?.houses).toMatchObject([{ notes: 'Dog', ...PIN }]);
  });
});
