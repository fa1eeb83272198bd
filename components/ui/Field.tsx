import { createContext, useContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';

import { Text } from './Text';

/** A form gives a new function each time that Save is refused. Fields at fault call it to be scrolled to. */
export const RevealContext = createContext<((field: View) => void) | undefined>(undefined);

export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <Text size="small" weight="medium" color="secondary">
      {children}
    </Text>
  );
}

interface FieldProps {
  /** Left out where the control shows its own. */
  label?: string;
  counter?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, counter, hint, error, children }: FieldProps): ReactNode {
  const styles = useFieldStyles();
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  const isAtFault = useEffectEvent(() => error !== undefined);
  useEffect(() => {
    if (view.current && isAtFault()) reveal?.(view.current);
  }, [reveal]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {label !== undefined && <FieldLabel>{label}</FieldLabel>}
      {children}
      {counter !== undefined && (
        <Text size="caption" color={error ? 'danger' : 'quiet'} style={styles.counter}>
          {counter}
        </Text>
      )}
      {error !== undefined && (
        <Text role="alert" size="small" color="danger">
          {error}
        </Text>
      )}
      {hint !== undefined && (
        <Text size="caption" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  field: { gap: SPACE.xs },
  counter: { alignSelf: 'flex-end' },
  box: {
    minHeight: TOUCH_TARGET,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
    outlineColor: colors.brand,
  },
  focused: { borderColor: colors.brand, backgroundColor: colors.surface },
  atFault: { borderColor: colors.danger, outlineColor: colors.danger },
}));
