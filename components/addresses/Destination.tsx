import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Rule } from '@/components/ui/Rule';
import { TextField } from '@/components/ui/TextField';
import type { ListImport } from '@/hooks/addresses/useListImport';
import { useTerritories } from '@/hooks/territories/useTerritories';
import type { PlannedTerritory } from '@/lib/addresses/adding/planTerritory';
import { NEW_TERRITORY } from '@/lib/addresses/choices';
import { doorsIn } from '@/lib/addresses/previewWords';
import { counted } from '@/lib/format/words';
import { territoryTitle } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';
import type { Territory } from '@/lib/records/types';

import { PickerRow } from './PickerRow';
import { Refused, SectionRow } from './Section';

const NEW_LABEL = 'A new territory';

interface DestinationProps {
  planned: PlannedTerritory;
  list: ListImport;
}

function optionLabel(territory: Territory): string {
  return territoryTitle(territory) + (territory.archived ? ' (archived)' : '');
}

export function TargetRow({ planned, list: { choices, choose } }: DestinationProps): ReactNode {
  const territories = useTerritories();
  const { key, target } = planned;
  return (
    <PickerRow
      label="Add to"
      shown={target ? optionLabel(target) : NEW_LABEL}
      shownDetail={target && counted(doorsIn([planned]).filter(({ isNew }) => isNew).length, 'new house')}
      title="Add to"
      options={[[NEW_TERRITORY, NEW_LABEL], ...territories.map((own) => [own.id, optionLabel(own)] as const)]}
      value={target?.id ?? NEW_TERRITORY}
      onPick={(id) => choose({ targets: { ...choices.targets, [key]: id } })}
    />
  );
}

/** Where a list's only territory goes, and what it is called if it is new. */
export function Destination({ planned, list }: DestinationProps): ReactNode {
  const hasTerritories = useTerritories().length > 0;
  return (
    <Card variant="rows">
      {hasTerritories && <TargetRow planned={planned} list={list} />}
      {hasTerritories && !planned.target && <Rule />}
      {!planned.target && (
        <SectionRow>
          <TextField
            rule={{ ...FIELDS.territories.name, label: 'Territory name' }}
            autoCapitalize="words"
            value={list.choices.name ?? planned.territory.name}
            onChange={(name) => list.choose({ name })}
          />
          <Refused reason={list.problems.name} refusals={list.refusals} />
        </SectionRow>
      )}
    </Card>
  );
}
