import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/hooks/records/useRecords';
import { territoryTitle } from '@/lib/places/address';
import { orderedTerritories } from '@/lib/places/order';

export const ALL_TERRITORIES = 'All territories';
/** A sheet draws all of its rows before it opens, so a long list starts short. */
const SHOWN_AT_FIRST = 20;

interface TerritoryOptionsProps {
  /** Undefined stands for all of them. */
  chosenId: string | undefined;
  onChoose: (territoryId: string | undefined) => void;
}

export function TerritoryOptions({ chosenId, onChoose }: TerritoryOptionsProps): ReactNode {
  const territories = useRecords(orderedTerritories);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  return (
    <View>
      {[undefined, ...territories.slice(0, limit)].map((territory) => (
        <ListRow
          key={territory?.id ?? ''}
          glyph={territory ? 'map' : 'territories'}
          tone={territory?.id === chosenId ? 'brand' : 'neutral'}
          label={territory ? territoryTitle(territory) : ALL_TERRITORIES}
          detail={territory?.archived ? 'Archived' : undefined}
          trailing={territory?.id === chosenId ? 'check' : undefined}
          onPress={() => onChoose(territory?.id)}
        />
      ))}
      {territories.length > limit && (
        <Button
          variant="bare"
          label={`Show ${territories.length - limit} more`}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </View>
  );
}
