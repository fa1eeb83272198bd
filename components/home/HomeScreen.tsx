import { useState, type ReactNode } from 'react';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { LooseNotes } from '@/components/drafts/LooseNotes';
import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TabTopBar } from '@/components/layout/TopBar';
import { SearchBox } from '@/components/search/SearchBox';
import { SearchResults } from '@/components/search/SearchResults';
import { TerritoryCard } from '@/components/territories/TerritoryCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useTerritoriesInUse } from '@/hooks/home/useTerritoriesInUse';
import { useImport } from '@/hooks/importing/useImport';
import { goTo } from '@/hooks/navigation/go';

import { ContinueCard } from './ContinueCard';
import { DueCount } from './DueCount';
import { TodayCard } from './TodayCard';
import { Welcome } from './Welcome';

export function HomeScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const { inUse, archivedCount } = useTerritoriesInUse();
  const { pickFile } = useImport();

  if (inUse.length + archivedCount === 0 && query === '') {
    return (
      <Welcome>
        <LooseNotes />
        <DueCount />
      </Welcome>
    );
  }

  const createTerritory = (): void => {
    // A search left in place would hide the new territory.
    setQuery('');
    goTo('/territory/new');
  };

  const territories = (
    <PageList
      revealsAdded
      items={inUse}
      renderItem={(territory) => <TerritoryCard territory={territory} />}
      header={
        <>
          <ContinueCard />
          <LooseNotes />
          <TodayCard />
          <BackupReminder />
        </>
      }
      empty={
        <EmptyState
          glyph="map"
          title="No territories in use"
          message="Create one, then add its streets and houses. Everything stays on this phone."
          actions={[
            { label: 'Create territory', onPress: createTerritory },
            { label: 'Paste addresses', onPress: () => goTo('/paste') },
            { label: 'Import', onPress: pickFile },
          ]}
        />
      }
      footer={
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
  );

  return (
    <Screen>
      <TabTopBar
        title="Territories"
        action={<IconButton glyph="add" label="New territory" color="brand" onPress={createTerritory} />}
      >
        <SearchBox query={query} onChange={setQuery} />
      </TabTopBar>
      {query.trim() ? <SearchResults query={query} /> : territories}
    </Screen>
  );
}
