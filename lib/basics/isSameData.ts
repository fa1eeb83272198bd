/** Whether two values would be stored alike, apart from the order of their keys. */
export function isSameData(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  const ours = a as Record<string, unknown>;
  const theirs = b as Record<string, unknown>;
  for (const key in ours) if (ours[key] !== theirs[key] && !isSameData(ours[key], theirs[key])) return false;
  for (const key in theirs) if (ours[key] === undefined && theirs[key] !== undefined) return false;
  return true;
}
