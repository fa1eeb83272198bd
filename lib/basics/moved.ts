/** A copy with the item at `from` this many places further on, or as far as it can go. */
export function moved<T>(items: readonly T[], from: number, places: number): T[] {
  const copy = [...items];
  if (from >= 0) copy.splice(Math.max(0, from + places), 0, ...copy.splice(from, 1));
  return copy;
}
