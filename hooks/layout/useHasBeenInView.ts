import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** False for a screen that was opened beneath another, until it is uncovered. */
export function useHasBeenInView(): boolean {
  const isFocused = useIsFocused();
  const [hasBeen, setHasBeen] = useState(isFocused);
  if (isFocused && !hasBeen) setHasBeen(true);
  return hasBeen;
}
