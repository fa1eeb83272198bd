import { useEffect, useState } from 'react';

const TOP_ROWS = 2;
const FRAME_MS = 16;

/**
 * A changed list's top rows at once and the rest a frame later, so that a key waits for little drawing.
 * `useDeferredValue` will not do: FlashList keeps the data of a render that was interrupted.
 */
export function useTopFirst<T>(rows: readonly T[]): readonly T[] {
  const [settled, setSettled] = useState<readonly T[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(rows), FRAME_MS);
    return () => clearTimeout(timer);
  }, [rows]);
  return settled === rows ? rows : [...rows.slice(0, TOP_ROWS), ...settled.slice(TOP_ROWS, rows.length)];
}
