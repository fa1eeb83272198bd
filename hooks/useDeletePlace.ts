import { deletePlace, type PlaceCollection } from '@/lib/actions/deletePlace';
import { countedRecords, listed } from '@/lib/format/words';
import { subtreeOf } from '@/lib/records/descendants';
import { TREE_COLLECTIONS } from '@/lib/records/tree';
import { confirm } from '@/lib/stores/overlay.store';

import { useRepository } from './useRepository';
import { useSave } from './useSave';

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
    const beneath = TREE_COLLECTIONS.slice(TREE_COLLECTIONS.indexOf(collection) + 1);
    const message = `This also deletes ${listed(beneath.map((level) => countedRecords(subtree[level].length, level)))}.`;
    if (!(await confirm({ title: `Delete ${name}?`, message, label: 'Delete', destructive: true }))) return;
    leave();
    await save(deletePlace(collection, id), { subject: `Deleting ${name}`, done: DONE[collection] });
  };
}
