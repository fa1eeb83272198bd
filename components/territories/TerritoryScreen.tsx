import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { StreetPane } from '@/components/streets/StreetPane';
import { useStreetsOf } from '@/hooks/doors/useStreets';
import { useIsSplit } from '@/hooks/layout/useIsSplit';
import { changeParams, goTo } from '@/hooks/navigation/go';
import type { Territory } from '@/lib/records/types';

import { StreetList } from './StreetList';

interface TerritoryScreenProps {
  territory: Territory;
  /** The street that is open beside the list. */
  streetId?: string;
  resumeAtId?: string;
}

export function TerritoryScreen({ territory, streetId, resumeAtId }: TerritoryScreenProps): ReactNode {
  const isSplit = useIsSplit();
  const streets = useStreetsOf(territory.id);
  const chosen = streets.find(({ id }) => id === streetId);
  const show = (id?: string): void => changeParams<'/territory/[id]'>({ streetId: id, resumeAt: undefined });
  const close = (): void => show(undefined);

  return (
    <Screen>
      <SplitView
        list={
          <StreetList
            territory={territory}
            streets={streets}
            chosenId={streetId}
            onChoose={isSplit ? show : (id) => goTo('/street/[id]', { id })}
          />
        }
        detail={
          chosen &&
          ((width) => (
            <StreetPane
              key={chosen.id}
              street={chosen}
              resumeAtId={resumeAtId}
              width={width}
              showsBack={!isSplit}
              onLeave={close}
            />
          ))
        }
        placeholder={{
          glyph: 'notAtHome',
          title: streets.length > 0 ? 'Choose a street' : 'Start with a street',
          message: 'Its doors will show here.',
        }}
        onClose={close}
      />
    </Screen>
  );
}
