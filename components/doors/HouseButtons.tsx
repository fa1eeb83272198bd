import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SPACE } from '@/constants/theme';
import { useQuickLog } from '@/hooks/doors/useQuickLog';
import { goTo } from '@/hooks/navigation/go';
import { useRepository } from '@/hooks/records/useRepository';
import { addressOf } from '@/lib/places/address';
import type { House } from '@/lib/records/types';

import { openAnsweredSheet } from './AnsweredSheet';
import { DoorButtons, useButtonsSize, type ButtonsLayout } from './DoorButtons';

interface HouseButtonsProps extends ButtonsLayout {
  house: House;
  /** Names the door for a screen reader. */
  door: string;
  isQuiet: boolean;
}

/** A listed door's buttons. A do-not-call gets a warning of the same size instead. */
export const HouseButtons = memo(function HouseButtons({ house, ...look }: HouseButtonsProps): ReactNode {
  const { records } = useRepository();
  const log = useQuickLog();
  const size = useButtonsSize(look);
  const houseId = house.id;

  if (house.doNotCall) {
    return (
      <View style={[styles.warning, look.shape === 'stacked' && styles.centered, size]}>
        <Icon glyph="doNotCall" size={24} color="danger" />
      </View>
    );
  }
  return (
    <DoorButtons
      {...look}
      onNotAtHome={() => log(houseId, 'not_at_home')}
      onAnswered={() =>
        openAnsweredSheet(addressOf(records, houseId), {
          houseId,
          onOutcome: (outcome) => log(houseId, outcome),
          onForm: () => goTo('/visit/new', { houseId }),
        })
      }
    />
  );
});

const styles = StyleSheet.create({
  warning: { alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: SPACE.xl },
  centered: { alignItems: 'center' },
});
