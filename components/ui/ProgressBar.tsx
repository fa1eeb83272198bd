import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import type { ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

const HEIGHT = 8;
/** Tells the parts apart for those who cannot tell their colours apart. */
const GAP = 2;

interface Part {
  /** A part with no tone is left empty. */
  tone?: ToneName;
  count: number;
}

interface ProgressBarProps {
  label: string;
  percent: number;
  /** Shares out the whole bar in proportion to the counts. */
  parts?: readonly Part[];
  /** Says in words what the parts show. */
  description?: string;
}

const sumOf = (parts: readonly Part[]): number => parts.reduce((sum, { count }) => sum + count, 0);

export function ProgressBar({
  label,
  percent,
  parts = [{ tone: 'brand', count: percent }, { count: 100 - percent }],
  description,
}: ProgressBarProps): ReactNode {
  const { colors } = useLook();
  const present = parts.filter(({ count }) => count > 0);
  const lengthOf = (some: readonly Part[]): string => `${(100 * sumOf(some)) / sumOf(present)}%`;
  const drawn = present.map((part, index) => ({
    x: lengthOf(present.slice(0, index)),
    width: lengthOf([part]),
    fill: part.tone && colors.tones[part.tone].solid,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={description && `${percent}%: ${description}`}
      style={styles.track}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} fill={colors.border} />
        {drawn.map((part, index) => part.fill && <Rect key={index} {...part} height={HEIGHT} />)}
        {drawn.slice(1).map(({ x }, index) => (
          <Rect key={index} x={x} width={GAP} height={HEIGHT} fill={colors.surface} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: HEIGHT / 2, overflow: 'hidden' } });
