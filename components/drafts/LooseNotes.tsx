import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Menu } from '@/components/overlays/Menu';
import { Icon } from '@/components/ui/Icon';
import type { ListRowProps } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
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
import { useLook } from '@/lib/theme/useLook';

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
  const backgroundColor = useLook().colors.tones.warning.fill;
  const notes = useLooseNotes(ownerIds);
  const only = notes.length === 1 ? notes[0] : undefined;
  const place = useRecords(() => only && !ownerIds && formOfDraft(records, only).place);
  if (notes.length === 0) return null;

  const title = only ? markOf(only) : describeLooseNotes(notes);
  const open = (): void => {
    if (only) return goTo(...formOfDraft(records, only).destination);
    const items = notes.slice(0, MOST_LISTED).map((note) => rowFor(records, note));
    openSheet({ title: 'Notes to look over', content: <Menu items={items} /> });
  };

  return (
    <Touchable onPress={open} style={[styles.notice, { backgroundColor }]}>
      <Icon glyph="note" tone="warning" />
      <Row fill wrap style={styles.words}>
        <Text size="small" weight="semibold" tone="warning">
          {title}
        </Text>
        {!!place && (
          <Text size="small" tone="warning" numberOfLines={1}>
            {place}
          </Text>
        )}
      </Row>
      <Icon glyph="next" tone="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
  },
  words: { rowGap: 0 },
});
