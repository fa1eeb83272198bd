import type { ReactNode } from 'react';

import { BottomBar } from '@/components/layout/BottomBar';
import { readable } from '@/components/layout/readable';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';

import { STEPS } from './steps';

interface StepBarProps {
  /** Of the chosen row. */
  name: string | undefined;
  canMove: (places: number) => boolean;
  onStep: (places: number) => void;
}

export function StepBar({ name, canMove, onStep }: StepBarProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomBar>
      <Column gap="sm" style={[readable, styles.bar]}>
        <Text centered size="caption" color="quiet" isChrome>
          Drag a row, or tap it and move it here.
        </Text>
        <Row>
          {STEPS.map(({ label, glyph, places }) => (
            <Touchable
              key={label}
              aria-label={name === undefined ? label : `${label}, ${name}`}
              disabled={!canMove(places)}
              onPress={() => onStep(places)}
              style={styles.button}
            >
              <Icon glyph={glyph} size={18} color="brand" />
              <Text size="small" weight="semibold" color="brand" isChrome>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Column>
    </BottomBar>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingVertical: SPACE.md },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
}));
