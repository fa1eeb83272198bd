import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { deletePlace, type PlaceCollection } from '@/lib/actions/deletePlace';
import { describeCounts } from '@/lib/format/words';
import { subtreeOf } from '@/lib/records/descendants';
import { confirm } from '@/lib/stores/overlay.store';

const DONE: Record<PlaceCollection, string> = {
  territories: 'Territory deleted',
  streets: 'Street deleted',
  houses: 'House deleted',
};

type DeletePlace = (
  collection: PlaceCollection,
  id: string,
  name: string,
  leave: () => void,
) => Promise<void>;

/** Shows what a deletion would take, and on a yes leaves the screen and deletes. */
export function useDeletePlace(): DeletePlace {
  const { records } = useRepository();
  const save = useSave();

  return async (collection, id, name, leave) => {
    const subtree = subtreeOf(records, collection, id);
    const beneath = describeCounts((level) => (level === collection ? 0 : subtree[level].length), '');
    const message = beneath ? `This also deletes ${beneath}.` : 'It holds no other records.';
    if (!(await confirm({ title: `Delete ${name}?`, message, label: 'Delete', destructive: true }))) return;
    leave();
    await save(deletePlace(collection, id), { subject: `Deleting ${name}`, done: DONE[collection] });
  };
}
