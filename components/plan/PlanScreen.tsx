import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { readable } from '@/components/layout/readable';
import { RecycledList } from '@/components/layout/RecycledList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PositionNote } from '@/components/pins/MapNote';
import { EmptyState } from '@/components/ui/EmptyState';
import { Rule } from '@/components/ui/Rule';
import { Column } from '@/components/ui/Stack';
import { useToday } from '@/hooks/clock/useClock';
import { useHasOpened } from '@/hooks/layout/useHasOpened';
import { useIsSplit } from '@/hooks/layout/useIsSplit';
import { useServices } from '@/hooks/phone/useServices';
import { usePlan } from '@/hooks/plan/usePlan';
import { openPerson } from '@/hooks/returnVisits/open';
import { dayTitle } from '@/lib/plan/days';
import type { Stop } from '@/lib/plan/stops';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';
import { themedStyles } from '@/lib/theme/themedStyles';

import { MoveBar } from './MoveBar';
import { PlanMap } from './PlanMap';
import { PlanTopBar } from './PlanTopBar';
import { StopRow } from './StopRow';

const LIST_WIDTH = 380;
/** The rest, and the map, are drawn while the screen slides in. */
const FIRST_STOPS = 3;

export function PlanScreen({ day: askedDay }: { day: string | undefined }): ReactNode {
  const styles = useStyles();
  const { day, stops, order, start, positionStatus, chooseOrder } = usePlan(askedDay);
  const title = dayTitle(day, useToday());
  const hasOpened = useHasOpened();
  const isSplit = useIsSplit();
  const paddingBottom = useSafeAreaInsets().bottom;
  const hasMap = useServices().MapCanvas !== undefined && stops.some(({ pin }) => pin);
  /** Present while calls are being chosen to move. */
  const [chosen, setChosen] = useState<readonly string[]>();
  const allIds = stops.map(({ id }) => id);

  const toggleChoosing = (): void => {
    ignoreSecondTap();
    setChosen(chosen ? undefined : []);
  };

  const press = ({ id }: Stop): void => {
    if (!chosen) openPerson(id);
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
      <PlanTopBar
        title={title}
        stops={stops}
        order={order}
        isChoosing={chosen !== undefined}
        onOrder={chooseOrder}
        onToggleChoosing={toggleChoosing}
      />
      {!start && !chosen && <PositionNote status={positionStatus} />}
      <Column fill style={isSplit && styles.sideBySide}>
        {hasMap && (isSplit || !chosen) && (
          <View style={styles.map}>
            {hasOpened && <PlanMap stops={stops} start={start} onPressStop={press} />}
          </View>
        )}
        <View style={[styles.list, isSplit && hasMap ? styles.sidebar : styles.rest]}>
          <RecycledList
            key={order}
            data={hasOpened ? stops : stops.slice(0, FIRST_STOPS)}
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
  sideBySide: { flexDirection: 'row-reverse' },
  map: { flex: 2, backgroundColor: colors.sunken },
  list: { backgroundColor: colors.surface },
  sidebar: { width: LIST_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  rest: { flex: 3 },
}));
