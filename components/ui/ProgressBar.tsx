import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import type { ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

const HEIGHT = 6;
/** Tells the parts apart for those who cannot tell their colours apart. */
const GAP = 2;

interface ProgressBarProps {
  label: string;
  percent: number;
  /** Divides the filled length in proportion to the counts. */
  parts?: readonly { tone: ToneName; count: number }[];
  /** Says in words what the parts show. */
  description?: string;
}

const ONE_PART = [{ tone: 'brand', count: 1 }] as const;

export function ProgressBar({ label, percent, parts = ONE_PART, description }: ProgressBarProps): ReactNode {
  const { colors } = useLook();
  const present = parts.filter(({ count }) => count > 0);
  const countBefore = (end: number): number =>
    present.slice(0, end).reduce((sum, { count }) => sum + count, 0);
  const lengthOf = (count: number): string => `${(percent * count) / countBefore(present.length)}%`;
  const drawn = present.map(({ tone, count }, index) => ({
    tone,
    x: lengthOf(countBefore(index)),
    width: lengthOf(count),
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
        {drawn.map(({ tone, x, width }) => (
          <Rect key={tone} x={x} width={width} height={HEIGHT} fill={colors.tones[tone].solid} />
        ))}
        {drawn.slice(1).map(({ tone, x }) => (
          <Rect key={tone} x={x} width={GAP} height={HEIGHT} fill={colors.surface} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: HEIGHT / 2, overflow: 'hidden' } });
