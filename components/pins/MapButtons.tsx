import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';

export type MapButton = ComponentProps<typeof IconButton>;

/** A stack of buttons that floats over the map. */
export function MapButtons({ buttons }: { buttons: readonly MapButton[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={buttons.length > 0 && styles.stack}>
      {buttons.map((button) => (
        <IconButton key={button.label} color="secondary" {...button} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: colors.cardShadow,
  },
}));
