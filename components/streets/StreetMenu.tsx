import type { ReactNode } from 'react';

import { MenuButton } from '@/components/overlays/Menu';
import { openNotAtHomeMessage } from '@/components/sharing/MessageSheets';
import { useHasHousesToSort } from '@/hooks/doors/useStreets';
import type { StreetWalk } from '@/hooks/doors/useStreetWalk';
import { goTo } from '@/hooks/navigation/go';
import { useDeletePlace } from '@/hooks/places/useDeletePlace';
import type { Street } from '@/lib/records/types';

import { waysToAdd } from './waysToAdd';

interface StreetMenuProps {
  street: Street;
  walk: StreetWalk;
  onSelect: () => void;
  onLeave: () => void;
}

export function StreetMenu({ street, walk, onSelect, onLeave }: StreetMenuProps): ReactNode {
  const { id, name, territoryId } = street;
  const remove = useDeletePlace();
  const canSort = useHasHousesToSort(id) && walk.hasAddresses;
  const edit = (focus?: 'notes'): void => goTo('/street/[id]/edit', { id, focus });
  return (
    <MenuButton
      label="Street options"
      title={name}
      items={[
        walk.hasHouses && { glyph: 'select', label: 'Select', onPress: onSelect },
        ...waysToAdd(id, walk),
        walk.hasAddresses && {
          glyph: 'share',
          label: 'Share not-at-homes',
          onPress: () => openNotAtHomeMessage(territoryId, id),
        },
        canSort && {
          glyph: 'order',
          label: 'Sort named houses',
          onPress: () => goTo('/street/[id]/order', { id }),
        },
        { glyph: 'note', label: street.notes ? 'Edit note' : 'Add a note', onPress: () => edit('notes') },
        walk.hasAddresses && { glyph: 'edit', label: 'Rename street', onPress: edit },
        {
          glyph: 'delete',
          tone: 'danger',
          label: 'Delete street',
          onPress: () => remove('streets', id, name, onLeave),
        },
      ]}
    />
  );
}
