import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { FONTS, RADIUS, TOUCH_TARGET, TYPE } from '@/constants/theme';
import type { MapPin } from '@/lib/services/map';
import { themedStyles } from '@/lib/theme/themedStyles';

/** The same size at any text size, since that is what decides which pins are joined. */
export function PinFace({ pin: { color, text, variant } }: { pin: MapPin }): ReactNode {
  const styles = useStyles();
  const fill = { backgroundColor: color };
  return (
    <View collapsable={false} style={styles.frame}>
      {variant && <View style={[styles.halo, fill]} />}
      <View style={[styles.disc, variant === 'position' && styles.small, fill]}>
        {text !== undefined && (
          <Text allowFontScaling={false} style={styles.text}>
            {text}
          </Text>
        )}
        {text === undefined && variant !== 'position' && <View style={styles.eye} />}
      </View>
    </View>
  );
}

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  frame: { ...CENTRED, width: TOUCH_TARGET, height: TOUCH_TARGET, pointerEvents: 'none' },
  halo: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, opacity: 0.25 },
  disc: {
    ...CENTRED,
    minWidth: 34,
    height: 34,
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: colors.onBrand,
    boxShadow: `0 1px 3px ${colors.scrim}`,
  },
  small: { minWidth: 18, height: 18 },
  eye: { width: 9, height: 9, borderRadius: RADIUS.pill, backgroundColor: colors.onBrand },
  text: { ...TYPE.small, fontFamily: FONTS.bold, color: colors.onBrand },
}));
