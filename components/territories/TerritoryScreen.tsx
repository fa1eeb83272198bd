import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { StreetPane } from '@/components/streets/StreetPane';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPLIT_WIDTH } from '@/constants/theme';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { orderedStreets } from '@/lib/places/order';
import type { Territory } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';

import { StreetList } from './StreetList';

const STREET_LIST_WIDTH = 340;

/** On a wide screen the chosen street opens beside the list, and stays open if the screen is turned. */
export function TerritoryScreen({
  territory,
  resumeAtId,
}: {
  territory: Territory;
  resumeAtId?: string;
}): ReactNode {
  const styles = useStyles();
  const width = useSafeWidth();
  const isSplit = width >= SPLIT_WIDTH;
  const streets = useRecords((records) => orderedStreets(records, territory.id));
  const resumedStreetId = useRecords((records) => records.get('houses', resumeAtId ?? '')?.streetId);
  const [chosenId, setChosenId] = useState(resumedStreetId);
  const chosen = streets.find(({ id }) => id === chosenId);
  const unchoose = (): void => setChosenId(undefined);

  return (
    <Screen>
      <View style={styles.panes}>
        {(isSplit || !chosen) && (
          <View style={isSplit ? styles.sidebar : styles.whole}>
            <StreetList
              territory={territory}
              streets={streets}
              chosenId={chosenId}
              onChoose={isSplit ? setChosenId : (id) => goTo('/street/[id]', { id })}
            />
          </View>
        )}
        {chosen && (
          <StreetPane
            key={chosen.id}
            street={chosen}
            resumeAtId={chosen.id === resumedStreetId ? resumeAtId : undefined}
            width={isSplit ? width - STREET_LIST_WIDTH : width}
            showsBack={!isSplit}
            onLeave={unchoose}
          />
        )}
        {isSplit && !chosen && (
          <View style={styles.placeholder}>
            <EmptyState
              glyph="notAtHome"
              title={streets.length > 0 ? 'Choose a street' : 'Start with a street'}
              message="Its doors will show here."
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  sidebar: { width: STREET_LIST_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  placeholder: { flex: 1, justifyContent: 'center', backgroundColor: colors.surface },
}));
