import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CHROME_SCALE, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** Makes it look like the `ListRow`s beside it. */
  glyph?: Glyph;
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, which the platform's own is too small to be. */
export function Toggle({ glyph, label, detail, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  // Between a tile and the switch, large text would get a word to a line.
  const hasRoom = useLook().fontScale <= MAX_CHROME_SCALE;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={[styles.row, glyph && styles.listRow]}
    >
      {glyph && hasRoom && <IconTile glyph={glyph} />}
      <View style={[styles.words, glyph && styles.listWords]}>
        <Text weight={glyph ? 'semibold' : 'medium'}>{label}</Text>
        {detail !== undefined && (
          <Text size={glyph ? 'small' : 'caption'} color="quiet">
            {detail}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    maxWidth: '100%',
  },
  listRow: { paddingVertical: SPACE.sm },
  words: { flexShrink: 1 },
  listWords: { flexGrow: 1, flexBasis: 0 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.quiet,
    backgroundColor: colors.sunken,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.brand, backgroundColor: colors.brandFill },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.onBrand },
}));
