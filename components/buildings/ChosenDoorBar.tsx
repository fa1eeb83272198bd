import type { ReactNode } from 'react';

import { DoorBar } from '@/components/doors/DoorBar';
import { HouseButtons } from '@/components/doors/HouseButtons';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDoor } from '@/hooks/doors/useDoor';
import { goTo } from '@/hooks/navigation/go';
import { isToDo } from '@/lib/doors/status';
import { unitLabel } from '@/lib/format/doorWords';
import { statusLabel } from '@/lib/format/words';
import type { House } from '@/lib/records/types';

export function ChosenDoorBar({ house, width }: { house: House; width: number }): ReactNode {
  const door = useDoor(house);
  if (!door) return null;
  const { summary, mark, hint } = door;

  return (
    <DoorBar
      width={width}
      door={
        <Touchable accessibilityHint={hint} onPress={() => goTo('/house/[id]', { id: house.id })}>
          <Row>
            <Text size="title" weight="bold" numberOfLines={1} isChrome>
              {unitLabel(house)}
            </Text>
            {mark && (
              <Text size="caption" weight="semibold" color="brand" isChrome>
                {mark}
              </Text>
            )}
          </Row>

          <Text size="caption" color={house.doNotCall ? 'danger' : 'secondary'} isChrome>
            {statusLabel(summary)} · History ›
          </Text>
        </Touchable>
      }
      buttons={(layout) => (
        <HouseButtons {...layout} house={house} door={unitLabel(house)} isQuiet={!isToDo(summary.status)} />
      )}
    />
  );
}
