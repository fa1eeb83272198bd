import { useRecords } from '@/hooks/records/useRecords';
import { allLooseNotes, houseNoteMark, looseNotesOf, type NoteMark } from '@/lib/drafts/looseNotes';
import type { Draft } from '@/lib/records/types';
import { useUnstoredDrafts } from '@/lib/stores/drafts.store';

/** The unsaved notes and earlier versions of these records or, given none, of all. */
export function useLooseNotes(ownerIds?: readonly string[]): Draft[] {
  const { drafts } = useUnstoredDrafts();
  return useRecords((records) =>
    ownerIds ? looseNotesOf(records, ownerIds, drafts) : allLooseNotes(records, drafts),
  );
}

/** For the row of a door, or of a building's doors. */
export function useHouseNoteMark(houseIds: readonly string[]): NoteMark | undefined {
  const { drafts } = useUnstoredDrafts();
  return useRecords((records) => houseNoteMark(records, houseIds, drafts));
}
