import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoorList } from '@/components/doors/DoorList';
import { SelectBar } from '@/components/doors/SelectBar';
import { BarWord } from '@/components/layout/BarWord';
import { Page } from '@/components/layout/Page';
import { readable } from '@/components/layout/readable';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useSelection } from '@/hooks/doors/useSelection';
import { useStreetWalk } from '@/hooks/doors/useStreetWalk';
import { useHasBeenInView } from '@/hooks/layout/useHasBeenInView';
import { isOtherCalls } from '@/lib/places/otherCalls';
import type { Street } from '@/lib/records/types';

import { NextDoorBar } from './NextDoorBar';
import { NoDoorsShown } from './NoDoorsShown';
import { StreetMenu } from './StreetMenu';
import { StreetNote } from './StreetNote';
import { StreetTotals } from './StreetTotals';
import { WalkControls } from './WalkControls';
import { waysToAdd } from './waysToAdd';

interface StreetPaneProps {
  street: Street;
  width: number;
  /** The house to open at, in place of wherever the street was left. */
  resumeAtId?: string;
  showsBack?: boolean;
  onLeave: () => void;
}

/** A street's doors: a whole screen on a phone, and one side of the territory on a tablet. */
export function StreetPane({
  street,
  width,
  resumeAtId,
  showsBack = true,
  onLeave,
}: StreetPaneProps): ReactNode {
  const walk = useStreetWalk(street, resumeAtId);
  const { territory, rows, hasHouses, hasAddresses, addsAsIWalk } = walk;
  const [selection, select] = useSelection(walk.shown);
  // Continue opens a building over its street, whose rows can wait.
  const hasBeenInView = useHasBeenInView();
  const adding = waysToAdd(street.id, walk);

  const action = selection ? (
    <BarWord label="Cancel" onPress={selection.end} />
  ) : (
    <StreetMenu street={street} walk={walk} onSelect={select} onLeave={onLeave} />
  );
  // While the bar adds the doors, the other ways to add them wait in the menu.
  const footer = (
    <Row wrap style={[readable, styles.footer]}>
      {adding.slice(0, addsAsIWalk ? 1 : undefined).map((button) => (
        <Button key={button.label} grow variant="quiet" {...button} />
      ))}
    </Row>
  );

  let bar: ReactNode;
  if (selection) bar = <SelectBar selection={selection} />;
  else if (hasAddresses && (addsAsIWalk || !hasHouses))
    bar = <NextDoorBar street={street} walk={walk} width={width} />;
  else bar = <StreetTotals streetId={street.id} showsProgress={!territory || !isOtherCalls(territory)} />;

  return (
    <Column fill>
      <TopBar
        title={street.name}
        subtitle={territory?.name}
        onBack={showsBack ? onLeave : null}
        action={action}
      >
        {hasHouses && hasAddresses && <WalkControls hasSides order={walk.order} onChoose={walk.choose} />}
      </TopBar>
      {rows.length > 0 && !hasBeenInView && <View style={styles.blank} />}
      {rows.length > 0 && hasBeenInView && (
        <DoorList
          key={walk.layoutKey}
          items={rows}
          width={width}
          walk={walk}
          selectedIds={selection?.ids}
          onSelect={select}
          header={<StreetNote street={street} />}
          footer={selection ? undefined : footer}
        />
      )}
      {rows.length === 0 && <StreetNote street={street} />}
      {rows.length === 0 && hasHouses && <NoDoorsShown walk={walk} />}
      {!hasHouses && (
        <Page>
          <EmptyState
            glyph="house"
            title="No houses yet"
            message={
              hasAddresses
                ? 'Add the numbers now, or just start walking: the bar below adds each door as you log it.'
                : 'Return visits that have no address are kept here.'
            }
            actions={adding}
          />
        </Page>
      )}
      {bar}
    </Column>
  );
}

const styles = StyleSheet.create({ blank: { flex: 1 }, footer: { paddingVertical: SPACE.lg } });
