import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ glyph, label, color, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} {...rest}>
      <Icon glyph={glyph} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
