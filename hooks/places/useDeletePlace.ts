import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { deletePlace, type PlaceCollection } from '@/lib/actions/deletePlace';
import { deletionMessage } from '@/lib/drafts/deletionMessage';
import { countedRecords } from '@/lib/format/words';
import { useUnstoredDrafts } from '@/lib/stores/drafts.store';
import { confirm } from '@/lib/stores/overlay.store';

const DONE: Record<PlaceCollection, string> = {
  territories: 'Territory deleted',
  streets: 'Street deleted',
  houses: 'House deleted',
};

type DeletePlace = (
  collection: PlaceCollection,
  idOrIds: string | readonly string[],
  name: string,
  leave: () => void,
) => Promise<void>;

/** Shows what a deletion would take, and on a yes leaves the screen and deletes. */
export function useDeletePlace(): DeletePlace {
  const { records } = useRepository();
  const save = useSave();

  return async (collection, idOrIds, name, leave) => {
    const ids = [idOrIds].flat();
    const isOne = ids.length === 1;
    const message =
      deletionMessage(records, collection, ids, useUnstoredDrafts.getState().drafts) ||
      `${isOne ? 'It holds' : 'They hold'} no other records.`;
    if (!(await confirm({ title: `Delete ${name}?`, message, label: 'Delete', destructive: true }))) return;
    leave();
    await save(deletePlace(collection, ...ids), {
      subject: `Deleting ${name}`,
      done: isOne ? DONE[collection] : `${countedRecords(ids.length, collection)} deleted`,
    });
  };
}
