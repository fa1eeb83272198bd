import { memo, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { readable } from '@/components/layout/readable';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { TOAST_LINES, TOAST_MARGIN, useToastRoom } from '@/hooks/layout/useToastRoom';
import { useServices } from '@/hooks/phone/useServices';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';
import { hideToast, takeToastAction, useToastStore, type ToastAction } from '@/lib/stores/toast.store';
import { themedStyles } from '@/lib/theme/themedStyles';

/** Long enough to notice a slip on the way to the next door. */
const SHOWN_FOR_MS = 10_000;
const CONFIG: ToastConfig = { success: () => <ToastCard /> };

function ToastCard(): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const height = useToastRoom() - TOAST_MARGIN * 2;
  if (!toast) return null;

  const take = (action: ToastAction): void => {
    // The step before may appear in its place, with an Undo of its own.
    ignoreSecondTap();
    takeToastAction(action);
  };
  return (
    <View style={readable}>
      <View testID="toast" style={[styles.card, { height }]}>
        <Text size="small" color="onInverse" numberOfLines={TOAST_LINES} isChrome style={styles.message}>
          {toast.message}
        </Text>
        {toast.actions.map((action) => (
          // Otherwise the toast's swipe takes over a thumb that moves two points.
          <Touchable cancelable={false} key={action.label} onPress={() => take(action)} style={styles.action}>
            <Text size="small" weight="semibold" color="onInverse" isChrome>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export const ToastHost = memo(function ToastHost(): ReactNode {
  const { announce } = useServices();
  const insets = useSafeAreaInsets();
  const bottom = useToastStore(
    ({ bars }) => bars.reduce((sum, { height }) => sum + height, 0) || insets.bottom,
  );
  const left = useToastStore(({ pane }) => insets.left + (pane?.left ?? 0));

  useEffect(
    () =>
      useToastStore.subscribe(({ toast }, before) => {
        if (toast === before.toast) return;
        if (!toast) return Toast.hide();
        announce(toast.message);
        Toast.show({ autoHide: !toast.stays, onHide: () => hideToast(toast) });
      }),
    [announce],
  );

  return (
    <View style={[useStyles().layer, { bottom, left, right: insets.right }]}>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={TOAST_MARGIN}
        avoidKeyboard={false}
        visibilityTime={SHOWN_FOR_MS}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  // Clipped, so that a toast sliding in never passes over the bar's buttons.
  layer: { position: 'absolute', top: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1 },
  action: { paddingHorizontal: SPACE.sm },
}));
