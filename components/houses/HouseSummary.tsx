import type { ReactNode } from 'react';

import { StatusChip } from '@/components/doors/StatusChip';
import { Badge } from '@/components/ui/Badge';
import { LongText } from '@/components/ui/LongText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { useSummary } from '@/hooks/doors/useDoor';
import { coordinatesOf } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';
import type { House } from '@/lib/records/types';

import { DoNotCallSince } from './DoNotCallSince';

/** What to know before knocking: the status, and the house's own note. */
export function HouseSummary({ house, address }: { house: House; address: string }): ReactNode {
  const { id, notes, doNotCall } = house;
  const summary = useSummary(id);
  return (
    <>
      {doNotCall ? (
        <DoNotCallSince house={house} address={address} />
      ) : (
        <Row wrap>
          {summary && <StatusChip summary={summary} />}
          {coordinatesOf(house) && <Badge label="Pinned" />}
        </Row>
      )}
      {!!notes && (
        <Column gap="xs">
          <SectionTitle>{FIELDS.houses.notes.label}</SectionTitle>
          <LongText text={notes} />
        </Column>
      )}
    </>
  );
}
