import type { ReactNode } from 'react';

import { TerritoryFilter } from '@/components/pickers/TerritoryFilter';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { ReturnVisitList } from '@/hooks/returnVisits/useReturnVisitList';
import { narrowReturnVisits } from '@/lib/stores/returnVisits.store';

export function ListFilters({ list }: { list: ReturnVisitList }): ReactNode {
  const { onlyStudies, territory, offers } = list;
  return (
    <ChipRow>
      {offers.studies && (
        <Chip
          isChrome
          role="switch"
          aria-checked={onlyStudies}
          glyph="study"
          label="Studies"
          isOn={onlyStudies}
          onPress={() => narrowReturnVisits({ onlyStudies: !onlyStudies })}
        />
      )}
      {offers.territory && (
        <TerritoryFilter
          territory={territory}
          onChoose={(territoryId) => narrowReturnVisits({ territoryId })}
        />
      )}
    </ChipRow>
  );
}
