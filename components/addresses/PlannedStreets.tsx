import type { ReactNode } from 'react';

import { ShowMore } from '@/components/layout/ShowMore';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ToneName } from '@/constants/theme';
import type { PlannedDoor, PlannedStreet } from '@/lib/addresses/adding/planStreets';
import type { PlannedTerritory } from '@/lib/addresses/adding/planTerritory';
import { shortened } from '@/lib/format/shortened';
import { countedRecords, OUTCOME_LABELS, RECORD_NOUNS } from '@/lib/format/words';
import { houseLabel } from '@/lib/places/address';
import { OUTCOMES } from '@/lib/records/types';

import { DoorPills } from './DoorPills';
import { SectionRow } from './Section';

const SHOWN_AT_FIRST = 10;

type Fact = [label: string, tone: ToneName, holds: (door: PlannedDoor) => boolean];

/** The first that holds for a door also gives it its colour. */
const FACTS: Fact[] = [
  [OUTCOME_LABELS.do_not_call, 'danger', ({ house }) => house.doNotCall],
  ...OUTCOMES.filter((outcome) => outcome !== 'do_not_call').map((outcome): Fact => [
    OUTCOME_LABELS[outcome],
    outcome === 'not_at_home' ? 'warning' : 'success',
    ({ visits }) => visits.some((visit) => visit.outcome === outcome),
  ]),
  ['Skipped, as repeats of that day', 'neutral', ({ repeats }) => repeats.length > 0],
];
const NEW_DOORS: Fact = ['Not yet listed, so added', 'brand', ({ isNew }) => isNew];

interface StreetProps extends PlannedStreet {
  /** Its territory, where several are shown. */
  where: string | undefined;
  isInKnownTerritory: boolean;
}

function StreetDoors({ street, isNew, doors, where, isInKnownTerritory }: StreetProps): ReactNode {
  const facts = isNew ? FACTS : [...FACTS, NEW_DOORS];
  const details = [
    where,
    isNew && isInKnownTerritory && 'New street',
    countedRecords(doors.length, 'houses'),
  ];
  return (
    <SectionRow>
      <Row wrap spread gap="xs">
        <Text weight="semibold">{street.name}</Text>
        <Text size="caption" color="quiet">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <DoorPills
        doors={doors.map((door) => ({
          label: houseLabel(door.house),
          tone: facts.find(([, , holds]) => holds(door))?.[1],
        }))}
      />
      {facts.map(([label, tone, holds]) => {
        const labels = doors.filter(holds).map(({ house }) => houseLabel(house));
        return (
          labels.length > 0 && (
            <Text key={label} size="caption" weight="medium" tone={tone}>
              {shortened(`${label}: ${labels.join(', ')}`)}
            </Text>
          )
        );
      })}
    </SectionRow>
  );
}

export function PlannedStreets({ territories }: { territories: readonly PlannedTerritory[] }): ReactNode {
  const streets = territories.flatMap(({ label, target, streets }) =>
    streets.map((street) => ({
      ...street,
      where: territories.length > 1 ? label : undefined,
      isInKnownTerritory: target !== undefined,
    })),
  );
  return (
    <ShowMore isRuled items={streets} atFirst={SHOWN_AT_FIRST} noun={RECORD_NOUNS.streets}>
      {(street) => <StreetDoors {...street} />}
    </ShowMore>
  );
}
