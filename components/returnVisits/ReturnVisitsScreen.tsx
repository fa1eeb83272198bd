import { useState, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { useIsSplit } from '@/hooks/layout/useIsSplit';
import { useRecords } from '@/hooks/records/useRecords';
import { useReturnVisitList } from '@/hooks/returnVisits/useReturnVisitList';

import { ListPane } from './ListPane';
import { PersonPane } from './PersonPane';

export function ReturnVisitsScreen(): ReactNode {
  const isSplit = useIsSplit();
  const list = useReturnVisitList();
  const [chosenId, setChosenId] = useState('');
  const chosen = useRecords((records) => records.get('returnVisits', chosenId));
  const unchoose = (): void => setChosenId('');
  // The tab bar below already keeps clear of the home bar.
  const insets = { ...useSafeAreaInsets(), bottom: 0 };

  return (
    <Screen>
      <SplitView
        list={<ListPane list={list} chosenId={chosenId} onOpen={isSplit ? setChosenId : undefined} />}
        detail={
          chosen &&
          (() => (
            <SafeAreaInsetsContext value={insets}>
              <PersonPane key={chosen.id} person={chosen} hidesBack={isSplit} onLeave={unchoose} />
            </SafeAreaInsetsContext>
          ))
        }
        placeholder={{
          glyph: 'person',
          title: list.rows.length > 0 ? 'Choose a person' : 'Nobody chosen',
          message: 'A person’s next visit and their calls show here.',
        }}
        onClose={unchoose}
      />
    </Screen>
  );
}
