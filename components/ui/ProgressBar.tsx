import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { useLook } from '@/lib/theme/useLook';

const HEIGHT = 6;

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const { colors } = useLook();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.border} />
        <Rect width={`${percent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors.brand} />
      </Svg>
    </View>
  );
}
