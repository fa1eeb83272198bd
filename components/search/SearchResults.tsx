import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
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
import { useTopFirst } from '@/hooks/search/useTopFirst';
import { LONGEST_QUERY, type SearchOptions, type Section, type SectionKind } from '@/lib/search/search';

import { HitRow, type HitRowProps } from './HitRow';

const TITLES: Record<SectionKind, string> = {
  territories: 'Territories',
  streets: 'Streets',
  addresses: 'Addresses',
  people: 'People',
  notes: 'Notes',
  near: 'Near misses',
};

/** A row of a section. The one after its last hit offers more. */
interface Line extends Pick<HitRowProps, 'onOpenPerson'> {
  section: Section;
  index: number;
  showMore: (kind: SectionKind) => void;
}

function lengthOf({ found, hasMore }: Section): number {
  return found.length + (hasMore ? 1 : 0);
}

function Searching(): ReactNode {
  return (
    <Text centered color="quiet" style={styles.waiting}>
      Searching…
    </Text>
  );
}

function NoResults({ query }: { query: string }): ReactNode {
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

function ResultLine({ section, index, showMore, onOpenPerson }: Line): ReactNode {
  const { kind } = section;
  const found = section.found[index];
  return (
    <View style={readable}>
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
          <HitRow found={found} isNote={kind === 'notes'} onOpenPerson={onOpenPerson} />
        ) : (
          <Button
            variant="bare"
            label={`More ${TITLES[kind].toLowerCase()}`}
            onPress={() => showMore(kind)}
          />
        )}
      </CardSlice>
    </View>
  );
}

function renderLine({ item }: { item: Line }): ReactElement {
  return <ResultLine {...item} />;
}

interface SearchResultsProps extends Pick<SearchOptions, 'first'>, Pick<HitRowProps, 'onOpenPerson'> {
  query: string;
}

/** Takes the place of a tab's list while its search box has text. */
export function SearchResults({ query, first, onOpenPerson }: SearchResultsProps): ReactNode {
  const { sections, isPartial, showMore } = useSearch(query, first);
  const list = useRef<RecycledListRef<Line>>(null);
  const lines = useMemo(
    () =>
      sections.flatMap((section) =>
        Array.from({ length: lengthOf(section) }, (_, index) => ({ section, index, showMore, onOpenPerson })),
      ),
    [sections, showMore, onOpenPerson],
  );
  const shown = useTopFirst(lines);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <RecycledList
      ref={list}
      data={shown}
      // By place, so that each key redraws the rows in view and makes no new ones.
      keyExtractor={(_line, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      renderItem={renderLine}
      ListFooterComponent={
        <View style={readable}>
          {isPartial ? <Searching /> : lines.length === 0 && <NoResults query={query} />}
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
