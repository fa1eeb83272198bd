import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { useAndroidBack } from '@/hooks/phone/useAndroidBack';
import { useServices } from '@/hooks/phone/useServices';
import { useLook } from '@/lib/theme/useLook';

interface ModalLayerProps extends ViewProps {
  title: string;
  onDismiss: () => void;
  ignoresTapOutside?: boolean;
}

/** Dims the app. A tap outside, Android's Back and VoiceOver's escape all dismiss what is on it. */
export function ModalLayer({
  title,
  onDismiss,
  ignoresTapOutside,
  style,
  children,
  ...rest
}: ModalLayerProps): ReactNode {
  const backgroundColor = useLook().colors.scrim;
  const { announce } = useServices();
  useAndroidBack(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    announce(title);
  }, [announce, title]);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      collapsable={false}
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, style]}
      {...rest}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={ignoresTapOutside ? undefined : onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor }]}
      />
      {children}
    </View>
  );
}
