import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { readable } from '@/components/layout/readable';
import { RecycledList, type RecycledListRef } from '@/components/layout/RecycledList';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/CardSlice';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useSearch } from '@/hooks/search/useSearch';
import { LONGEST_QUERY, type SearchOptions, type Section, type SectionKind } from '@/lib/search/search';

import { HitRow } from './HitRow';

const TITLES: Record<SectionKind, string> = {
  territories: 'Territories',
  streets: 'Streets',
  addresses: 'Addresses',
  people: 'People',
  notes: 'Notes',
  near: 'Near misses',
};

/** A row of a section. The one after its last hit offers more. */
interface Line {
  section: Section;
  index: number;
}

function lengthOf({ found, hasMore }: Section): number {
  return found.length + (hasMore ? 1 : 0);
}

function NoResults({ query, isWaiting }: { query: string; isWaiting: boolean }): ReactNode {
  if (isWaiting) {
    return (
      <Text centered color="quiet" style={styles.waiting}>
        Searching…
      </Text>
    );
  }
  return query.length > LONGEST_QUERY ? (
    <EmptyState
      glyph="search"
      title="Too long to search for"
      message={`Use up to ${LONGEST_QUERY} characters.`}
    />
  ) : (
    <EmptyState glyph="search" title="Nothing found" message="Try part of a name, an address or a note." />
  );
}

/** Takes the place of a tab's list while its search box has text. */
export function SearchResults({ query, first }: { query: string } & Pick<SearchOptions, 'first'>): ReactNode {
  const { sections, showMore } = useSearch(query, first);
  const list = useRef<RecycledListRef<Line>>(null);
  const lines = (sections ?? []).flatMap((section) =>
    Array.from({ length: lengthOf(section) }, (_, index) => ({ section, index })),
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const renderLine = ({ section, index }: Line): ReactNode => {
    const { kind } = section;
    const found = section.found[index];
    return (
      <>
        {index === 0 && (
          <Column gap="xs" style={styles.heading}>
            <SectionTitle>{TITLES[kind]}</SectionTitle>
            {kind === 'near' && (
              <Text size="small" color="secondary">
                No exact match. These are spelt nearly the same.
              </Text>
            )}
          </Column>
        )}
        <CardSlice isFirst={index === 0} isLast={index === lengthOf(section) - 1}>
          {found ? (
            <HitRow found={found} isNote={kind === 'notes'} />
          ) : (
            <Button
              variant="bare"
              label={`More ${TITLES[kind].toLowerCase()}`}
              onPress={() => showMore(kind)}
            />
          )}
        </CardSlice>
      </>
    );
  };

  return (
    <RecycledList
      ref={list}
      data={lines}
      // By place, so that each key redraws the rows in view and makes no new ones.
      keyExtractor={(_line, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <View style={readable}>{renderLine(item)}</View>}
      ListEmptyComponent={
        <View style={readable}>
          <NoResults query={query} isWaiting={!sections} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  waiting: { paddingVertical: SPACE.xxl },
});
