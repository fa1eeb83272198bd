import { useState, type ReactNode } from 'react';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TabTopBar } from '@/components/layout/TopBar';
import { SearchBox } from '@/components/search/SearchBox';
import { TerritoryCard } from '@/components/territories/TerritoryCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useImport } from '@/hooks/importing/useImport';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { useTerritorySearch } from '@/hooks/search/useTerritorySearch';
import { orderedTerritories } from '@/lib/places/order';

import { ContinueCard } from './ContinueCard';
import { DueBanner } from './DueBanner';

export function HomeScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const shown = useTerritorySearch(query);
  const all = useRecords(orderedTerritories);
  const { pickFile } = useImport();
  const isSearching = query.trim() !== '';
  const archivedCount = all.filter(({ archived }) => archived).length;

  const createTerritory = (): void => {
    // A search left in place would hide the new territory.
    setQuery('');
    goTo('/territory/new');
  };

  const nothingYet = (
    <EmptyState
      glyph="map"
      title={archivedCount > 0 ? 'No territories in use' : 'No territories yet'}
      message="Create one, then add its streets and houses. Everything stays on this phone."
      actions={[
        { label: 'Create territory', onPress: createTerritory },
        { label: 'Import', onPress: pickFile },
      ]}
    />
  );
  const noMatch = (
    <EmptyState glyph="search" title="Nothing found" message="Try part of a name, a number or a street." />
  );

  return (
    <Screen>
      <TabTopBar
        title="Territories"
        action={<IconButton glyph="add" label="New territory" color="brand" onPress={createTerritory} />}
      >
        {(all.length > 0 || isSearching) && <SearchBox query={query} onChange={setQuery} />}
      </TabTopBar>
      <PageList
        items={shown}
        renderItem={(territory) => <TerritoryCard territory={territory} />}
        header={
          !isSearching && (
            <>
              <ContinueCard />
              <DueBanner />
              <BackupReminder />
            </>
          )
        }
        empty={isSearching ? noMatch : nothingYet}
        footer={
          !isSearching &&
          archivedCount > 0 && (
            <Button
              variant="bare"
              glyph="archive"
              label={`Archived (${archivedCount})`}
              onPress={() => goTo('/territory/archived')}
            />
          )
        }
      />
    </Screen>
  );
}
