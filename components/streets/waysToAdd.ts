import type { ButtonProps } from '@/components/ui/Button';
import type { ListRowProps } from '@/components/ui/ListRow';
import type { StreetWalk } from '@/hooks/doors/useStreetWalk';
import { goTo } from '@/hooks/navigation/go';

/** As buttons or as the rows of a menu. Adding as I walk is first, except on an empty street, which has it on. */
export function waysToAdd(streetId: string, walk: StreetWalk): (ButtonProps & ListRowProps)[] {
  const { hasHouses, hasAddresses, addsAsIWalk, setAddsAsIWalk } = walk;
  if (!hasAddresses) return [];
  const openForm = (method: string) => (): void => goTo('/street/[id]/add-houses', { id: streetId, method });
  const walking = {
    glyph: 'steps',
    label: addsAsIWalk ? 'Stop adding as I walk' : 'Add as I walk',
    onPress: () => setAddsAsIWalk(!addsAsIWalk),
  } as const;
  return [
    ...(hasHouses ? [walking] : []),
    { glyph: 'add', label: 'Add range', onPress: openForm('range') },
    { glyph: 'list', label: 'Add a list', onPress: openForm('list') },
    { glyph: 'flats', label: 'Add flats', onPress: openForm('flats') },
  ];
}
