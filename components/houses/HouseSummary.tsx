import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StatusChip } from '@/components/doors/StatusChip';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LongText } from '@/components/ui/LongText';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { houseSummary } from '@/lib/doors/status';
import { coordinatesOf } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';
import type { House } from '@/lib/records/types';

/** What to know before knocking: the status, and the house's own note. */
export function HouseSummary({ house }: { house: House }): ReactNode {
  const { id, notes } = house;
  const summary = useRecords((records) => houseSummary(records, id));
  const edit = (): void => goTo('/house/[id]/edit', { id });
  const editNote = (): void => goTo('/house/[id]/edit', { id, focus: 'notes' });
  return (
    <>
      <Row spread wrap>
        <StatusChip summary={summary} />
        <Row wrap style={styles.chips}>
          {coordinatesOf(house) && <Chip glyph="pin" label="Pinned" isChrome onPress={edit} />}
          <Chip glyph="note" label={notes ? 'Edit note' : 'Add a note'} isChrome onPress={editNote} />
        </Row>
      </Row>
      {!!notes && (
        <Card>
          <Text size="small" weight="semibold">
            {FIELDS.houses.notes.label}
          </Text>
          <LongText text={notes} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { maxWidth: '100%' } });
