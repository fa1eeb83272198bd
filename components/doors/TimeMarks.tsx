import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { TIMES_OF_WEEK, type TimeOfWeek } from '@/lib/doors/tries';
import { themedStyles } from '@/lib/theme/themedStyles';

const MARKS: Record<TimeOfWeek, string> = { weekday_daytime: 'Day', weekday_evening: 'Eve', weekend: 'Wknd' };

/** The three times of the week, filled and bold where the door was tried. */
export function TimeMarks({ tried }: { tried: readonly TimeOfWeek[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.marks}>
      {TIMES_OF_WEEK.map((time) =>
        tried.includes(time) ? (
          <View key={time} testID="tried" style={[styles.mark, styles.tried]}>
            <Text size="caption" weight="semibold" tone="warning">
              {MARKS[time]}
            </Text>
          </View>
        ) : (
          <View key={time} style={styles.mark}>
            <Text size="caption" color="quiet">
              {MARKS[time]}
            </Text>
          </View>
        ),
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ border, tones }) => ({
  marks: { gap: 3 },
  mark: { paddingHorizontal: SPACE.xs, borderWidth: 1, borderColor: border, borderRadius: RADIUS.pill },
  tried: { borderColor: tones.warning.fill, backgroundColor: tones.warning.fill },
}));
