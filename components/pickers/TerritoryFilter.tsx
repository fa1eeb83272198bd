import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Territory } from '@/lib/records/types';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

import { ALL_TERRITORIES, TerritoryOptions } from './TerritoryOptions';

interface TerritoryFilterProps {
  territory: Territory | undefined;
  onChoose: (territoryId: string | undefined) => void;
}

export function TerritoryFilter({ territory, onChoose }: TerritoryFilterProps): ReactNode {
  const choose = (territoryId: string | undefined): void => {
    closeSheet();
    onChoose(territoryId);
  };
  const content = <TerritoryOptions chosenId={territory?.id} onChoose={choose} />;
  return (
    <Chip
      isChrome
      glyph="down"
      label={territory?.name ?? ALL_TERRITORIES}
      isOn={territory !== undefined}
      onPress={() => openSheet({ title: 'Filter by territory', content })}
    />
  );
}
