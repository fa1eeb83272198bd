import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { IconTile, type IconTileProps } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps extends Pick<IconTileProps, 'glyph' | 'tone'> {
  title: string;
  message: string;
  /** The first is the main one. */
  actions?: readonly ButtonProps[];
}

export function EmptyState({ glyph, tone, title, message, actions = [] }: EmptyStateProps): ReactNode {
  return (
    <Column gap="sm" style={styles.frame}>
      <IconTile glyph={glyph} tone={tone} size={64} />
      <Text role="heading" centered size="heading" weight="semibold" style={styles.title}>
        {title}
      </Text>
      <Text centered size="small" color="secondary">
        {message}
      </Text>
      <Column gap="sm" style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'filled' : 'bare'} {...action} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    paddingVertical: SPACE.xl,
  },
  title: { marginTop: SPACE.sm },
  actions: { alignSelf: 'stretch', marginTop: SPACE.sm },
});
