import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** With less room than this, at normal text size, a title takes a line of its own. */
const TITLE_WIDTH = 140;

interface NoticeProps {
  tone?: ToneName;
  title: string;
  message?: string;
  maxLines?: number;
  actions?: readonly ButtonProps[];
}

export function Notice({ tone = 'brand', title, message, maxLines, actions }: NoticeProps): ReactNode {
  const { colors, fontScale } = useLook();
  const box = [styles.box, { backgroundColor: colors.tones[tone].fill }];
  const heading = { size: 'small', weight: 'semibold', tone } as const;

  // A few words and one action make a single row, so that what they speak of stays in view.
  const [link] = message === undefined && actions?.length === 1 ? actions : [];
  if (link) {
    return (
      <Row wrap style={[box, styles.brief]}>
        <Text {...heading} style={[styles.briefTitle, { flexBasis: TITLE_WIDTH * fontScale }]}>
          {title}
        </Text>
        <TextLink label={link.label} onPress={link.onPress} />
      </Row>
    );
  }
  return (
    <Row wrap spread style={box}>
      <View style={styles.words}>
        <Text {...heading}>{title}</Text>
        {message !== undefined && (
          <Text size="small" tone={tone} numberOfLines={maxLines}>
            {message}
          </Text>
        )}
      </View>
      {actions && (
        <Row wrap style={styles.words}>
          {actions.map((action) => (
            <Button key={action.label} variant="quiet" {...action} />
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACE.md, borderRadius: RADIUS.control },
  brief: { paddingVertical: 0, rowGap: 0 },
  briefTitle: { flexGrow: 1, paddingVertical: SPACE.sm },
  words: { maxWidth: '100%' },
});
