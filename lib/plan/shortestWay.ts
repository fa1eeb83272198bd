import type { Coordinates } from '@/lib/records/types';

import { metresBetween } from './distance';

/** The work of the exact method more than doubles with each stop. */
const MOST_STOPS_SOLVED_EXACTLY = 9;
/** Bounds the work on a longer day, in pairs of legs compared. */
const MOST_COMPARISONS = 100_000;

/** Between two stops, by their indexes. The index after the last stands for the start. */
type Distance = (from: number, to: number) => number;

function distancesOf(stops: readonly Coordinates[], start: Coordinates | undefined): Distance {
  const side = stops.length + 1;
  const table = new Float64Array(side * side);
  [...stops, start].forEach((place, from) => {
    for (let to = 0; place && to < from; to++)
      table[from * side + to] = table[to * side + from] = metresBetween(place, stops[to] as Coordinates);
  });
  return (from, to) => table[from * side + to] as number;
}

/** Held and Karp's method: the best way on from a stop depends only on which stops are left. */
function exactOrder(count: number, distance: Distance): number[] {
  const known = new Map<number, { length: number; order: number[] }>();
  const bestFrom = (here: number, left: number): { length: number; order: number[] } => {
    if (left === 0) return { length: 0, order: [] };
    const key = left * (count + 1) + here;
    let best = known.get(key);
    if (best) return best;
    best = { length: Infinity, order: [] };
    for (let next = 0; next < count; next++) {
      if ((left & (1 << next)) === 0) continue;
      const rest = bestFrom(next, left ^ (1 << next));
      const length = distance(here, next) + rest.length;
      if (length < best.length) best = { length, order: [next, ...rest.order] };
    }
    known.set(key, best);
    return best;
  };
  return bestFrom(count, (1 << count) - 1).order;
}

function nearestNext(first: number, count: number, distance: Distance): number[] {
  const order = [first];
  const left = Array.from({ length: count }, (_, stop) => stop).filter((stop) => stop !== first);
  for (let here = first; left.length > 0; order.push(here)) {
    const gaps = left.map((stop) => distance(here, stop));
    [here] = left.splice(gaps.indexOf(Math.min(...gaps)), 1) as [number];
  }
  return order;
}

/** One round of 2-opt: reverses each stretch that is shorter walked backwards. Says whether any was. */
function untangle(order: number[], distance: Distance): boolean {
  let hasImproved = false;
  for (let first = 0; first < order.length; first++) {
    const before = order[first - 1] ?? order.length;
    for (let last = first + 1; last < order.length; last++) {
      const head = order[first] as number;
      const tail = order[last] as number;
      const after = order[last + 1];
      const gainOut = after === undefined ? 0 : distance(tail, after) - distance(head, after);
      if (distance(before, head) - distance(before, tail) + gainOut < 0.001) continue;
      order.splice(first, last - first + 1, ...order.slice(first, last + 1).reverse());
      hasImproved = true;
    }
  }
  return hasImproved;
}

/** Goes on to the nearest stop each time and then untangles the way, from as many first stops as there is time for. */
function goodOrder(count: number, distance: Distance): number[] {
  const firsts = Array.from({ length: count }, (_, stop) => stop).sort(
    (a, b) => distance(count, a) - distance(count, b),
  );
  let rounds = Math.ceil((2 * MOST_COMPARISONS) / count ** 2);
  let best = { length: Infinity, order: firsts };
  for (const first of firsts) {
    if (rounds <= 0) break;
    const order = nearestNext(first, count, distance);
    for (let isTangled = true; isTangled && rounds > 0; rounds--) isTangled = untangle(order, distance);
    const length = order.reduce((sum, stop, index) => sum + distance(order[index - 1] ?? count, stop), 0);
    if (length < best.length) best = { length, order };
  }
  return best.order;
}

/** The stops in the order that is shortest in straight lines, ending anywhere. With no `start`, it begins anywhere too. */
export function shortestWay<T extends Coordinates>(stops: readonly T[], start?: Coordinates): T[] {
  const solve = stops.length <= MOST_STOPS_SOLVED_EXACTLY ? exactOrder : goodOrder;
  return solve(stops.length, distancesOf(stops, start)).map((index) => stops[index] as T);
}
