import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  tone?: ToneName;
  title: string;
  message?: string;
  maxLines?: number;
  actions?: readonly ButtonProps[];
}

export function Notice({ tone = 'brand', title, message, maxLines, actions }: NoticeProps): ReactNode {
  const backgroundColor = useLook().colors.tones[tone].fill;
  return (
    <Row wrap spread style={[styles.box, { backgroundColor }]}>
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
  words: { maxWidth: '100%' },
});
