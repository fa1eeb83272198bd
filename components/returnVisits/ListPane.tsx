import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TabTopBar } from '@/components/layout/TopBar';
import { SearchBox } from '@/components/search/SearchBox';
import { SearchResults } from '@/components/search/SearchResults';
import { Choices } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { goTo } from '@/hooks/navigation/go';
import { formatCount } from '@/lib/format/words';
import { searchReturnVisits, showSegment, useReturnVisitsStore } from '@/lib/stores/returnVisits.store';

import { PeopleList, type PeopleListProps } from './PeopleList';

export function ListPane(props: PeopleListProps): ReactNode {
  const query = useReturnVisitsStore((state) => state.query);
  const { segment, counts, onlyStudies, territory } = props.list;
  const segments = {
    due: `Due ${formatCount(counts.due)}`,
    upcoming: `Upcoming ${formatCount(counts.upcoming)}`,
    closed: `Closed ${formatCount(counts.closed)}`,
  };

  return (
    <>
      <TabTopBar
        title="Return Visits"
        action={
          <Row style={styles.actions}>
            {query === undefined && (
              <IconButton
                glyph="search"
                label="Search"
                color="secondary"
                onPress={() => searchReturnVisits('')}
              />
            )}
            <IconButton
              glyph="add"
              label="Add return visit"
              color="brand"
              onPress={() => goTo('/return-visit/new')}
            />
          </Row>
        }
      >
        {query === undefined ? (
          <Choices grow isChrome label="Show" options={segments} value={segment} onChange={showSegment} />
        ) : (
          <SearchBox
            label="Search return visits"
            query={query}
            onChange={searchReturnVisits}
            onClose={() => searchReturnVisits(undefined)}
          />
        )}
      </TabTopBar>
      {query?.trim() ? (
        <SearchResults query={query} first="people" onOpenPerson={props.onOpen} />
      ) : (
        <PeopleList key={[segment, onlyStudies, territory?.id].join()} {...props} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: 0 } });
