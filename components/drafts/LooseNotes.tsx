import type { ReactNode } from 'react';

import { Menu } from '@/components/overlays/Menu';
import type { ListRowProps } from '@/components/ui/ListRow';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { formOfDraft } from '@/hooks/drafts/formOfDraft';
import { useLooseNotes } from '@/hooks/drafts/useLooseNotes';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { currentInstant } from '@/lib/basics/instants';
import { describeLooseNotes, markOf } from '@/lib/drafts/looseNotes';
import { formatDateTime } from '@/lib/format/dates';
import type { Records } from '@/lib/records/records';
import type { Draft } from '@/lib/records/types';
import { openSheet } from '@/lib/stores/overlay.store';

/** The older ones come up as these are dealt with. */
const MOST_LISTED = 30;

function rowFor(records: Records, note: Draft): ListRowProps {
  const { place, destination } = formOfDraft(records, note);
  return {
    glyph: 'note',
    tone: 'warning',
    label: place,
    detail: `${markOf(note)} · ${formatDateTime(note.savedAt, currentInstant())}`,
    onPress: () => goTo(...destination),
  };
}

/** Leads to the forms that hold unsaved notes or earlier versions: of these records or, given none, of all. */
export function LooseNotes({ ownerIds }: { ownerIds?: readonly string[] }): ReactNode {
  const { records } = useRepository();
  const notes = useLooseNotes(ownerIds);
  const only = notes.length === 1 ? notes[0] : undefined;
  const place = useRecords(() => (only && !ownerIds ? formOfDraft(records, only).place : undefined));
  if (notes.length === 0) return null;

  const title = only ? markOf(only) : describeLooseNotes(notes);
  const open = (): void => {
    if (only) return goTo(...formOfDraft(records, only).destination);
    const items = notes.slice(0, MOST_LISTED).map((note) => rowFor(records, note));
    openSheet({ title: 'Notes to look over', content: <Menu items={items} /> });
  };

  return <NoticeButton tone="warning" glyph="note" title={title} detail={place} onPress={open} />;
}
