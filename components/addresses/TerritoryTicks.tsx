import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ShowMore } from '@/components/layout/ShowMore';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import type { ListImport } from '@/hooks/addresses/useListImport';
import type { PlannedTerritory } from '@/lib/addresses/adding/planTerritory';
import { effectOf } from '@/lib/addresses/previewWords';
import { RECORD_NOUNS } from '@/lib/format/words';
import { openSheet } from '@/lib/stores/overlay.store';

import { TargetRow } from './Destination';
import { PlannedStreets } from './PlannedStreets';
import { Refused } from './Section';

const SHOWN_AT_FIRST = 30;

function TerritoryTick({ planned, list }: { planned: PlannedTerritory; list: ListImport }): ReactNode {
  const { key, label } = planned;
  const { ticked = [] } = list.choices;
  const isTicked = ticked.includes(key);
  const effect = effectOf(planned);
  const open = (): void => {
    const content = (
      <Column>
        <TargetRow planned={planned} list={list} />
        <PlannedStreets territories={[planned]} />
      </Column>
    );
    openSheet({ title: label, content });
  };
  return (
    <Row style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={label}
        accessibilityHint={effect}
        onPress={() =>
          list.choose({ ticked: isTicked ? ticked.filter((other) => other !== key) : [...ticked, key] })
        }
        style={styles.tick}
      >
        <Icon glyph={isTicked ? 'ticked' : 'unticked'} size={24} color={isTicked ? 'brand' : 'quiet'} />
        <Column fill>
          <Text weight="semibold">{label}</Text>
          <Text size="small" color="secondary">
            {effect}
          </Text>
        </Column>
      </Touchable>
      <IconButton glyph="next" color="quiet" label={`Doors of ${label}`} onPress={open} />
    </Row>
  );
}

export function TerritoryTicks({
  territories,
  list,
}: {
  territories: readonly PlannedTerritory[];
  list: ListImport;
}): ReactNode {
  const ticked = new Set(list.choices.ticked);
  const keys = territories.map(({ key }) => key);
  const hasAll = keys.every((key) => ticked.has(key));
  return (
    <Column>
      <Row wrap spread style={styles.heading}>
        <SectionTitle>Territories in the file</SectionTitle>
        <Button
          variant="bare"
          label={hasAll ? 'Select none' : 'Select all'}
          onPress={() => list.choose({ ticked: hasAll ? [] : keys })}
        />
      </Row>
      <Card variant="rows">
        <Refused reason={list.problems.ticks} refusals={list.refusals} />
        <ShowMore isRuled items={territories} atFirst={SHOWN_AT_FIRST} noun={RECORD_NOUNS.territories}>
          {(planned) => <TerritoryTick planned={planned} list={list} />}
        </ShowMore>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0, marginTop: -SPACE.sm },
  row: { marginRight: -SPACE.md },
  tick: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
});
