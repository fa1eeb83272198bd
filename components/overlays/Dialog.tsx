import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Question } from '@/lib/stores/overlay.store';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

import { ModalLayer } from './ModalLayer';

function Dialog({
  title,
  onDismiss,
  children,
}: {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalLayer title={title} onDismiss={onDismiss} style={styles.centre}>
      <ScrollView
        style={[styles.card, { marginTop: top, marginBottom: bottom }]}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" size="heading" weight="semibold" isChrome>
          {title}
        </Text>
        {children}
      </ScrollView>
    </ModalLayer>
  );
}

interface QuestionDialogProps {
  question: Question<unknown>;
  onAnswer: (value: unknown) => void;
}

export function QuestionDialog({ question, onAnswer }: QuestionDialogProps): ReactNode {
  const { title, message, answers, dismissLabel = 'Cancel' } = question;
  const dismiss = (): void => onAnswer(undefined);
  return (
    <Dialog title={title} onDismiss={dismiss}>
      <Text size="small" color="secondary">
        {message}
      </Text>
      <Column gap="sm">
        {answers.map(({ label, value, destructive }, index) => (
          <Button
            key={label}
            label={label}
            variant={index === 0 ? 'filled' : 'outlined'}
            destructive={destructive}
            onPress={() => onAnswer(value)}
          />
        ))}
        <Button label={dismissLabel} variant={answers.length > 0 ? 'bare' : 'filled'} onPress={dismiss} />
      </Column>
    </Dialog>
  );
}

export function ProgressDialog({ label, done }: { label: string; done: number }): ReactNode {
  const { colors } = useLook();
  return (
    <Dialog title={label} onDismiss={() => undefined}>
      <ProgressBar label={label} percent={Math.round(done * 100)} />
      {/* The phone turns this itself, even through a step that cannot pause. */}
      <ActivityIndicator aria-hidden color={colors.brand} />
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  centre: { alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACE.md, padding: 20 },
}));
