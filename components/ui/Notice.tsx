import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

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

  // Where they fit, a few words and one action make a single row, so that what they speak of stays in view.
  const [link] = message === undefined && actions?.length === 1 && fontScale <= 1 ? actions : [];
  if (link) {
    return (
      <Row style={[box, styles.brief]}>
        <Text size="small" tone={tone} style={styles.briefTitle}>
          {title}
        </Text>
        <TextLink label={link.label} onPress={link.onPress} />
      </Row>
    );
  }
  return (
    <Row wrap spread style={box}>
      <View style={styles.words}>
        <Text size="small" weight="semibold" tone={tone}>
          {title}
        </Text>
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
  brief: { paddingVertical: 0 },
  briefTitle: { flex: 1, paddingVertical: SPACE.sm },
  words: { maxWidth: '100%' },
});
