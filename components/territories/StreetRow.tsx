import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VisitedBar } from '@/components/progress/VisitedBar';
import { CardSlice } from '@/components/ui/CardSlice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useStreetProgress } from '@/hooks/doors/useStreets';
import { percentVisited } from '@/lib/doors/progress';
import { leftToDo } from '@/lib/format/doorWords';
import { countedRecords } from '@/lib/format/words';
import type { Street } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

/** Of "100%", so that every bar is the same length. */
const PERCENT_WIDTH = 36;

interface StreetRowProps {
  street: Street;
  showsProgress: boolean;
  isFirst: boolean;
  isLast: boolean;
  isChosen: boolean;
  onChoose: (streetId: string) => void;
}

/** One row of the card that lists a territory's streets. */
export function StreetRow({
  street,
  showsProgress,
  isFirst,
  isLast,
  isChosen,
  onChoose,
}: StreetRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useLook();
  const progress = useStreetProgress(street.id);
  return (
    <View style={isLast && styles.last}>
      <CardSlice isFirst={isFirst} isLast={isLast}>
        <Touchable onPress={() => onChoose(street.id)} style={[styles.content, isChosen && styles.chosen]}>
          <Row spread wrap style={styles.words}>
            <Text weight="semibold" color={isChosen ? 'brand' : 'text'}>
              {street.name}
            </Text>
            <Text size="caption" color="secondary">
              {countedRecords(progress.houses, 'houses')}
              {showsProgress && progress.houses > 0 && ` · ${leftToDo(progress)}`}
            </Text>
          </Row>
          {showsProgress && (
            <Row gap="xs">
              <Column fill>
                <VisitedBar progress={progress} />
              </Column>
              <Text
                size="caption"
                color="secondary"
                style={[styles.percent, { width: PERCENT_WIDTH * fontScale }]}
              >
                {percentVisited(progress)}%
              </Text>
            </Row>
          )}
        </Touchable>
      </CardSlice>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  last: { marginBottom: SPACE.md },
  chosen: { backgroundColor: colors.tint },
  content: {
    gap: SPACE.xs,
    padding: SPACE.md,
    marginHorizontal: -SPACE.md,
    borderRadius: RADIUS.card - SPACE.xs,
  },
  words: { rowGap: 0 },
  percent: { textAlign: 'right' },
}));
