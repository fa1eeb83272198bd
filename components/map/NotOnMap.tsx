import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PageList } from '@/components/layout/PageList';
import { readable } from '@/components/layout/readable';
import { ReturnVisitCard } from '@/components/returnVisits/ReturnVisitCard';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ReturnVisit } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';

export function NotOnMap({ people }: { people: readonly ReturnVisit[] }): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={[styles.panel, isOpen && styles.open]}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={readable}>
        <Row spread>
          <Text weight="semibold" isChrome>
            Not on map ({people.length})
          </Text>
          <Icon glyph={isOpen ? 'down' : 'up'} />
        </Row>
      </Touchable>
      {isOpen && <PageList items={people} renderItem={(person) => <ReturnVisitCard person={person} />} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  open: { flex: 1 },
}));
