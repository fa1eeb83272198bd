import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A small action at the end of a line, whose text lines up with the margin. */
export function TextLink({
  label,
  glyph,
  ...rest
}: TouchableProps & { label: string; glyph?: Glyph }): ReactNode {
  return (
    <Touchable meaning={label} style={styles.link} {...rest}>
      {glyph && <Icon glyph={glyph} size={16} color="brand" />}
      <Text size="small" weight="semibold" color="brand">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
