import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShowMore } from '@/components/layout/ShowMore';
import { TerritoryFilter } from '@/components/pickers/TerritoryFilter';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { useNow } from '@/hooks/clock/useClock';
import type { MapPeople } from '@/hooks/map/useMapPeople';
import { counted } from '@/lib/format/words';
import { callsByDay, dayTitle } from '@/lib/plan/days';
import { filterMap } from '@/lib/stores/map.store';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

const ANY_DAY = 'Any day';
const DAYS_AT_FIRST = 14;

function chooseDay(day: string | undefined): void {
  closeSheet();
  filterMap({ day });
}

function DayOptions({ groups, day: chosen }: Pick<MapPeople, 'groups' | 'day'>): ReactNode {
  const now = useNow();
  const days = [...callsByDay(groups, now)];
  const option = (day: string | undefined, label: string, detail?: string): ReactNode => (
    <ListRow
      glyph="calendar"
      tone={day === chosen ? 'brand' : 'neutral'}
      label={label}
      detail={detail}
      trailing={day === chosen ? 'check' : undefined}
      onPress={() => chooseDay(day)}
    />
  );
  return (
    <View>
      {option(undefined, ANY_DAY, days.length === 0 ? 'No call has a date yet' : undefined)}
      <ShowMore items={days} atFirst={DAYS_AT_FIRST} noun={['day']}>
        {([day, calls]) => option(day, dayTitle(day, now), counted(calls.length, 'call'))}
      </ShowMore>
    </View>
  );
}

export function MapFilters({
  territory,
  day,
  groups,
}: Pick<MapPeople, 'territory' | 'day' | 'groups'>): ReactNode {
  const now = useNow();
  return (
    <Row>
      <Chip
        isChrome
        glyph="down"
        label={day ? dayTitle(day, now) : ANY_DAY}
        isOn={day !== undefined}
        onPress={() =>
          openSheet({ title: 'Filter by day', content: <DayOptions groups={groups} day={day} /> })
        }
      />
      <View style={styles.shrinking}>
        <TerritoryFilter territory={territory} onChoose={(territoryId) => filterMap({ territoryId })} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
