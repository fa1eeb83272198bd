import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';

import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  /** Empty for an icon alone, which then needs an `aria-label`. */
  label: string;
  glyph?: Glyph;
  isOn?: boolean;
  isChrome?: boolean;
}

export function Chip({ label, glyph, isOn, isChrome, style, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isOn ? 'brand' : 'secondary';
  return (
    <Touchable meaning={label} style={[styles.target, style]} {...rest}>
      <Row gap="xs" style={[styles.pill, isOn && styles.on]}>
        {glyph && <Icon glyph={glyph} size={16} color={color} />}
        {label !== '' && (
          <Text size="small" weight="medium" color={color} isChrome={isChrome} numberOfLines={1}>
            {label}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

/** Its lines need no gap, since each chip brings its own room above and below. */
export function ChipRow(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View style={useStyles().row} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, maxWidth: '100%' },
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.brand, backgroundColor: colors.tint },
}));
