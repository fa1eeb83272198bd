import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/hooks/phone/useServices';
import { themedStyles } from '@/lib/theme/themedStyles';

import { STEPS } from './steps';

export const ROW_GAP = SPACE.sm;

const SCREEN_READER_ACTIONS = STEPS.map(({ label }) => ({ name: label, label }));

interface OrderRowProps {
  name: string;
  /** From 1. */
  place: number;
  height: number;
  isChosen: boolean;
  onChoose: () => void;
  onStep: (places: number) => void;
}

export function OrderRow({ name, place, height, isChosen, onChoose, onStep }: OrderRowProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const drag = useReorderableDrag();
  // It only picks the row up. The list follows the finger from there.
  const grip = Gesture.Manual()
    .runOnJS(true)
    .onTouchesDown(() => {
      haptics.tick();
      drag();
    });

  return (
    <View style={[styles.row, { height }, isChosen && styles.chosen]}>
      <Touchable
        role="radio"
        aria-checked={isChosen}
        aria-label={name}
        accessibilityHint={`Number ${place} in the order`}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = STEPS.find(({ label }) => label === nativeEvent.actionName);
          if (step) onStep(step.places);
        }}
        onPress={onChoose}
        style={styles.name}
      >
        <Text weight="semibold" color={isChosen ? 'brand' : 'text'} numberOfLines={2}>
          {name}
        </Text>
      </Touchable>
      <GestureDetector gesture={grip}>
        <View testID={`drag-${name}`} style={styles.handle}>
          <Icon glyph="drag" color="quiet" />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    marginBottom: ROW_GAP,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.tint },
  name: { flex: 1, paddingLeft: SPACE.lg },
  handle: { width: TOUCH_TARGET + SPACE.sm, alignItems: 'center', justifyContent: 'center' },
}));
