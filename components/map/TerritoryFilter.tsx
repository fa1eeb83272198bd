import type { ReactNode } from 'react';

import { ALL_TERRITORIES, TerritoryOptions } from '@/components/shared/TerritoryOptions';
import { Chip } from '@/components/ui/Chip';
import type { Territory } from '@/lib/records/types';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';
import { useScreensStore } from '@/lib/stores/screens.store';

function choose(mapTerritoryId: string | undefined): void {
  closeSheet();
  useScreensStore.setState({ mapTerritoryId });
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
