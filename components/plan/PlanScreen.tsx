import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { readable } from '@/components/layout/readable';
import { RecycledList } from '@/components/layout/RecycledList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PositionNote } from '@/components/pins/MapNote';
import { Rule } from '@/components/ui/CardSlice';
import { Chip } from '@/components/ui/Chip';
import { Choices } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/clock/useClock';
import { useIsSplit } from '@/hooks/layout/useIsSplit';
import { goTo } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { usePlan } from '@/hooks/plan/usePlan';
import { counted } from '@/lib/format/words';
import { dayTitle } from '@/lib/plan/days';
import { formatDistance } from '@/lib/plan/distance';
import type { PlanOrder, Stop } from '@/lib/plan/stops';
import { themedStyles } from '@/lib/theme/themedStyles';

import { MoveBar } from './MoveBar';
import { PlanMap } from './PlanMap';
import { StopRow } from './StopRow';

const ORDERS: Record<PlanOrder, string> = { time: 'By time', shortest: 'Shortest way' };
const LIST_WIDTH = 380;

function summaryOf(stops: readonly Stop[]): string {
  const metres = stops.reduce((sum, stop) => sum + (stop.metres ?? 0), 0);
  return counted(stops.length, 'call') + (metres > 0 ? ` · ${formatDistance(metres)} in straight lines` : '');
}

export function PlanScreen({ day: askedDay }: { day: string | undefined }): ReactNode {
  const styles = useStyles();
  const { day, stops, order, start, positionStatus, chooseOrder } = usePlan(askedDay);
  const title = dayTitle(day, useToday());
  const isSplit = useIsSplit();
  const paddingBottom = useSafeAreaInsets().bottom;
  const hasMap = useServices().MapCanvas !== undefined && stops.some(({ pin }) => pin);
  /** Present while calls are being chosen to move. */
  const [chosen, setChosen] = useState<readonly string[]>();
  const allIds = stops.map(({ id }) => id);

  const press = ({ id }: Stop): void => {
    if (!chosen) goTo('/return-visit/[id]', { id });
    else setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  };

  if (stops.length === 0) {
    return (
      <Screen>
        <TopBar title={title} />
        <View style={readable}>
          <EmptyState
            glyph="route"
            title="No calls planned"
            message="Return visits with this date will show here."
          />
        </View>
      </Screen>
    );
  }

  return (
    <Screen>
      <TopBar title={title} subtitle={summaryOf(stops)}>
        <Row spread wrap style={styles.controls}>
          <Choices isChrome label="Order" options={ORDERS} value={order} onChange={chooseOrder} />
          <Chip
            isChrome
            glyph={chosen ? 'close' : 'returnVisits'}
            label={chosen ? 'Cancel' : 'Move'}
            onPress={() => setChosen(chosen ? undefined : [])}
          />
        </Row>
      </TopBar>
      {!start && !chosen && <PositionNote status={positionStatus} />}
      <Column fill style={isSplit && styles.sideBySide}>
        {hasMap && (isSplit || !chosen) && (
          <View style={styles.map}>
            <PlanMap stops={stops} start={start} onPressStop={press} />
          </View>
        )}
        <View style={[styles.list, isSplit && hasMap ? styles.sidebar : styles.rest]}>
          <RecycledList
            key={order}
            data={stops}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            renderItem={({ item, index }) => (
              <View style={readable}>
                {index > 0 && <Rule />}
                <StopRow stop={item} isChosen={chosen?.includes(item.id)} onPress={() => press(item)} />
              </View>
            )}
          />
        </View>
      </Column>
      {chosen && (
        <MoveBar
          day={day}
          allIds={allIds}
          chosenIds={allIds.filter((id) => chosen.includes(id))}
          onMoved={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: { gap: 0, paddingHorizontal: SPACE.lg },
  sideBySide: { flexDirection: 'row-reverse' },
  map: { flex: 2 },
  list: { backgroundColor: colors.surface },
  sidebar: { width: LIST_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  rest: { flex: 3 },
}));
