import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { readable } from '@/components/layout/readable';
import { RecycledList } from '@/components/layout/RecycledList';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { READABLE_WIDTH, SPACE } from '@/constants/theme';
import type { House, Street } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

import { DoorRow, type DoorRowProps } from './DoorRow';

interface DoorListProps extends Pick<DoorRowProps, 'order' | 'showsTries'> {
  /** A street among the houses becomes a heading. */
  items: readonly (House | Street)[];
  width: number;
  startAtId?: string;
  footer?: ReactNode;
}

const isStreet = (item: House | Street): item is Street => 'territoryId' in item;

export function DoorList({ items, width, startAtId, footer, order, showsTries }: DoorListProps): ReactNode {
  const styles = useStyles();
  const room = Math.min(width, READABLE_WIDTH) / Math.max(1, useLook().fontScale);
  const [startIndex] = useState(() => items.findIndex(({ id }) => id === startAtId));

  return (
    <View style={styles.list}>
      <RecycledList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={(item) => (isStreet(item) ? 'street' : 'house')}
        initialScrollIndex={startIndex > 0 ? startIndex : undefined}
        renderItem={({ item }) =>
          isStreet(item) ? (
            <View style={styles.heading}>
              <Text role="heading" size="small" weight="semibold" color="secondary" style={readable}>
                {item.name}
              </Text>
            </View>
          ) : (
            <DoorRow house={item} room={room} order={order} showsTries={showsTries} />
          )
        }
        ListFooterComponent={
          <Row wrap style={[readable, styles.footer]}>
            {footer}
          </Row>
        }
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flex: 1, backgroundColor: colors.surface },
  heading: { paddingVertical: SPACE.sm, backgroundColor: colors.sunken },
  footer: { justifyContent: 'center', paddingVertical: SPACE.lg },
}));
