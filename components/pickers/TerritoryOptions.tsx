import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShowMore } from '@/components/layout/ShowMore';
import { ListRow } from '@/components/ui/ListRow';
import { useTerritories } from '@/hooks/territories/useTerritories';
import { RECORD_NOUNS } from '@/lib/format/words';
import { territoryTitle } from '@/lib/places/address';
import type { Territory } from '@/lib/records/types';

export const ALL_TERRITORIES = 'All territories';
/** A sheet draws all of its rows before it opens, so a long list starts short. */
const SHOWN_AT_FIRST = 20;

interface TerritoryOptionsProps {
  /** Undefined stands for all of them. */
  chosenId: string | undefined;
  onChoose: (territoryId: string | undefined) => void;
}

export function TerritoryOptions({ chosenId, onChoose }: TerritoryOptionsProps): ReactNode {
  const territories = useTerritories();
  const option = (territory?: Territory): ReactNode => (
    <ListRow
      glyph={territory ? 'map' : 'territories'}
      tone={territory?.id === chosenId ? 'brand' : 'neutral'}
      label={territory ? territoryTitle(territory) : ALL_TERRITORIES}
      detail={territory?.archived ? 'Archived' : undefined}
      trailing={territory?.id === chosenId ? 'check' : undefined}
      onPress={() => onChoose(territory?.id)}
    />
  );
  return (
    <View>
      {option()}
      <ShowMore items={territories} atFirst={SHOWN_AT_FIRST} noun={RECORD_NOUNS.territories}>
        {option}
      </ShowMore>
    </View>
  );
}
