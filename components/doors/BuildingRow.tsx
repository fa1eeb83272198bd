import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { VisitedBar } from '@/components/progress/VisitedBar';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useBuildingProgress } from '@/hooks/doors/useBuilding';
import { useHouseNoteMark } from '@/hooks/drafts/useLooseNotes';
import { goTo } from '@/hooks/navigation/go';
import type { Building } from '@/lib/doors/buildings';
import { isFinished } from '@/lib/doors/progress';
import { doorsAndLeft } from '@/lib/format/doorWords';
import { formatCount } from '@/lib/format/words';

import type { RowProps } from './DoorRow';
import { fitsOnTile, NumberTile } from './NumberTile';
import { RowFrame } from './RowFrame';
import { Tick } from './Tick';

export const BuildingRow = memo(function BuildingRow({
  building,
  shape,
  isSelected,
  onSelect,
}: RowProps & { building: Building }): ReactNode {
  const { streetId, number, houses } = building;
  const progress = useBuildingProgress(building);
  const mark = useHouseNoteMark(houses.map(({ id }) => id));
  const { notAtHome, doNotCall } = progress;
  const counts = doorsAndLeft(progress);
  const others = [
    notAtHome > 0 && `${formatCount(notAtHome)}\u00a0not at home`,
    doNotCall > 0 && `${formatCount(doNotCall)}\u00a0do not call`,
    mark,
  ];
  const [title, ...details] = [!fitsOnTile(number) && number, counts, ...others].filter(Boolean);
  const select = (): void => onSelect(houses);
  const behaviour =
    isSelected === undefined
      ? { onPress: () => goTo('/street/[id]/building', { id: streetId, number }), onLongPress: select }
      : ({ role: 'checkbox', 'aria-checked': isSelected, onPress: select } as const);

  return (
    <RowFrame testID={`building-${number}`} shape={shape}>
      <Touchable
        aria-label={`${number}: ${counts}`}
        accessibilityHint={others.filter(Boolean).join(', ')}
        style={styles.building}
        {...behaviour}
      >
        <NumberTile number={number} glyph="flats" tone={isFinished(progress) ? 'success' : 'neutral'} />
        <Column fill gap="xs">
          <Column>
            <Text size="small" weight="semibold">
              {title}
            </Text>
            {details.length > 0 && (
              <Text size="caption" color="secondary">
                {details.join(' · ')}
              </Text>
            )}
          </Column>
          <VisitedBar progress={progress} />
        </Column>
        {isSelected === undefined ? (
          <Icon glyph="next" size={26} color="quiet" />
        ) : (
          <Tick isOn={isSelected} />
        )}
      </Touchable>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  building: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
