import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { useFirstFew } from '@/hooks/layout/useFirstFew';
import { useServices } from '@/hooks/phone/useServices';
import type { MapCanvasProps } from '@/lib/services/map';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

type MapSurfaceProps = Pick<MapCanvasProps, 'pins' | 'frame' | 'onPressPin' | 'onPressMap'> & {
  /** Floats over the top of the map. */
  children?: ReactNode;
};

/** The map, or its pins on a blank ground when there are no tiles. */
export function MapSurface({ children, ...canvas }: MapSurfaceProps): ReactNode {
  const styles = useStyles();
  const { colors } = useLook();
  const { MapCanvas, useIsOnline } = useServices();
  const isOnline = useIsOnline();
  const pins = useFirstFew(canvas.pins);
  const [hasTiles, setHasTiles] = useState(true);

  return (
    <View style={styles.ground}>
      {MapCanvas && (
        <MapCanvas {...canvas} pins={pins} blank={!isOnline} dark={colors.isDark} onTiles={setHasTiles} />
      )}
      <View style={styles.floating}>
        {children}
        {!(isOnline && hasTiles) && <Notice tone="warning" title="Map unavailable offline" />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.sunken },
  floating: { alignItems: 'flex-start', gap: SPACE.xs, padding: SPACE.md, pointerEvents: 'box-none' },
}));
