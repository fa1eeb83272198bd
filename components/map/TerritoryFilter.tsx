import type { ReactNode } from 'react';

import { ALL_TERRITORIES, TerritoryOptions } from '@/components/pickers/TerritoryOptions';
import { Chip } from '@/components/ui/Chip';
import type { Territory } from '@/lib/records/types';
import { filterMap } from '@/lib/stores/map.store';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

function choose(territoryId: string | undefined): void {
  closeSheet();
  filterMap(territoryId);
}

export function TerritoryFilter({ territory }: { territory: Territory | undefined }): ReactNode {
  return (
    <Chip
      isChrome
      glyph="down"
      label={territory?.name ?? ALL_TERRITORIES}
      isOn={territory !== undefined}
      onPress={() =>
        openSheet({
          title: 'Filter by territory',
          content: <TerritoryOptions chosenId={territory?.id} onChoose={choose} />,
        })
      }
    />
  );
}
