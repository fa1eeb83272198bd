import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TYPE, type ColorName } from '@/constants/theme';
import { useQuickLog } from '@/hooks/doors/useQuickLog';
import { useRepository } from '@/hooks/records/useRepository';
import { addressOf, houseLabel } from '@/lib/places/address';
import type { WalkingOrder } from '@/lib/records/preferences';
import type { House } from '@/lib/records/types';
import { openSheet } from '@/lib/stores/overlay.store';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

import { AnsweredSheet } from './AnsweredSheet';

interface DoorButtonsProps {
  house: House;
  order: WalkingOrder | undefined;
  /** On a line of their own. */
  isStacked: boolean;
}

const PAIR_WIDTH = 172;
const HEIGHT_WITHOUT_LABEL = 40;

/** A row's two ways to log a visit. A do-not-call gets a warning of the same size instead. */
export const DoorButtons = memo(function DoorButtons({
  house,
  order,
  isStacked,
}: DoorButtonsProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useLook();
  const { records } = useRepository();
  const log = useQuickLog();
  const size = {
    width: isStacked ? undefined : PAIR_WIDTH * Math.max(1, fontScale),
    height: HEIGHT_WITHOUT_LABEL + TYPE.caption.lineHeight * fontScale,
  };

  if (house.doNotCall) {
    return (
      <View style={[styles.warning, size]}>
        <Icon glyph="doNotCall" size={24} color="danger" />
      </View>
    );
  }

  const button = (label: string, glyph: Glyph, color: ColorName, onPress: () => unknown): ReactNode => (
    <Touchable aria-label={`${label}, ${houseLabel(house)}`} onPress={onPress} style={styles.button}>
      <Icon glyph={glyph} color={color} />
      <Text size="caption" weight="semibold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.pair, size]}>
      {button('Not at home', 'notAtHome', 'text', () => log(house.id, 'not_at_home', { order }))}
      {button('Answered', 'answered', 'brand', () =>
        openSheet({
          title: addressOf(records, house.id),
          content: <AnsweredSheet houseId={house.id} order={order} />,
        }),
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  pair: { flexDirection: 'row', gap: SPACE.sm },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 74,
    alignItems: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  warning: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.tones.danger.fill,
  },
}));
