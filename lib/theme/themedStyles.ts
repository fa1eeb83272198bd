import { StyleSheet } from 'react-native';

import type { Palette } from '@/constants/theme';
import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';

import { useLook } from './useLook';

/** Makes the hook for a component's styles, which are built once for each palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const stylesFor = cachedByIdentity((colors: Palette) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return stylesFor(useLook().colors);
  };
}
