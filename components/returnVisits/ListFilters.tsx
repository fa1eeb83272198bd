import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TerritoryFilter } from '@/components/filters/TerritoryFilter';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import type { ReturnVisitList } from '@/hooks/returnVisits/useReturnVisitList';
import { narrowReturnVisits } from '@/lib/stores/returnVisits.store';

export function ListFilters({ list }: { list: ReturnVisitList }): ReactNode {
  const { onlyStudies, territory, offers } = list;
  return (
    <Row wrap style={styles.chips}>
      {offers.studies && (
        <Chip
          isChrome
          role="switch"
          aria-checked={onlyStudies}
          glyph="study"
          label="Studies"
          isOn={onlyStudies}
          onPress={() => narrowReturnVisits({ onlyStudies: !onlyStudies })}
        />
      )}
      {offers.territory && (
        <TerritoryFilter
          territory={territory}
          onChoose={(territoryId) => narrowReturnVisits({ territoryId })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
