import type { ReactNode } from 'react';

import { DoorList } from '@/components/doors/DoorList';
import { FilterBar } from '@/components/doors/FilterBar';
import { SelectBar } from '@/components/doors/SelectBar';
import { ToastDock } from '@/components/doors/ToastDock';
import { BarWord } from '@/components/layout/BarWord';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { openNotAtHomeMessage } from '@/components/sharing/MessageSheets';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNotAtHomes, useNotAtHomeTotal } from '@/hooks/doors/useNotAtHomes';
import { useSelection } from '@/hooks/doors/useSelection';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { MANY_TRIES, type TriesFilter } from '@/lib/doors/notAtHomes';
import type { Territory } from '@/lib/records/types';

const FILTERS: Record<TriesFilter, string> = {
  all: 'All',
  untried_now: 'Untried now',
  many_tries: `${MANY_TRIES} tries or more`,
};

const WHEN_EMPTY: Record<TriesFilter, string> = {
  all: 'Doors where nobody answered in this campaign will be listed here.',
  untried_now: 'Each one has been tried at this time of the week. Another time may find them in.',
  many_tries: `No door has had ${MANY_TRIES} tries yet. Those that do may be worth a letter.`,
};

function Total({ territoryId, filter }: { territoryId: string; filter: TriesFilter }): ReactNode {
  return (
    <ToastDock>
      <Row spread>
        <Text size="small" color="secondary" isChrome>
          {useNotAtHomeTotal(territoryId, filter)}
        </Text>
        <IconButton
          glyph="share"
          label="Share not-at-homes"
          onPress={() => openNotAtHomeMessage(territoryId)}
        />
      </Row>
    </ToastDock>
  );
}

export function NotAtHomeScreen({ territory }: { territory: Territory }): ReactNode {
  const { filter, choose, rows, shown, revealed } = useNotAtHomes(territory.id);
  const [selection, select] = useSelection(shown);
  const width = useSafeWidth();
  const hasAny = rows.length > 0 || filter !== 'all';
  const word = selection ? { label: 'Cancel', onPress: selection.end } : { label: 'Select', onPress: select };

  return (
    <Screen>
      <TopBar
        title="Not-at-homes"
        subtitle={territory.name}
        action={(selection || hasAny) && <BarWord {...word} />}
      >
        {hasAny && <FilterBar options={FILTERS} value={filter} onChoose={choose} />}
      </TopBar>
      {rows.length > 0 ? (
        <DoorList
          key={filter}
          items={rows}
          width={width}
          walk={{ revealed }}
          selectedIds={selection?.ids}
          onSelect={select}
          showsTries
        />
      ) : (
        <Page>
          <EmptyState
            glyph="notAtHome"
            title={hasAny ? 'No doors to show' : 'No not-at-homes'}
            message={WHEN_EMPTY[filter]}
          />
        </Page>
      )}
      {selection ? (
        <SelectBar selection={selection} />
      ) : (
        hasAny && <Total territoryId={territory.id} filter={filter} />
      )}
    </Screen>
  );
}
